import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../hooks/useTheme.js';
import { areAtOnePosition, calculateRegion, clusterPins } from '../utils/map-geometry.js';
import IconButton from './IconButton.js';
import MapMarker from './MapMarker.js';
import OptionSheet from './OptionSheet.js';

/** Fills its parent with a map of `pins`. A tap on a cluster zooms in, or lists its reports. */
export default function ClusteredMap({ pins }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const theme = useTheme();
  const [zoomedPinIds, setZoomedPinIds] = useState([]);
  const [visibleRegion, setVisibleRegion] = useState(null);
  const [listedPins, setListedPins] = useState([]);

  const zoomedPins = pins.filter(({ id }) => zoomedPinIds.includes(id));
  const isZoomed = zoomedPins.length > 0;
  const region = calculateRegion(isZoomed ? zoomedPins : pins);

  function openCluster(members) {
    if (areAtOnePosition(members)) setListedPins(members);
    else setZoomedPinIds(members.map(({ id }) => id));
  }

  function createReportMarker({ lat, lng, pins: members }) {
    const view = <MapMarker kind="report" pinCount={members.length} />;
    if (members.length === 1) return { ...members[0], view };

    const id = `${members[0].id}+${members.length}`;
    const label = t('map.cluster', { pinCount: members.length });
    return { id, lat, lng, label, view, onPress: () => openCluster(members) };
  }

  const schoolPins = pins.filter(({ kind }) => kind === 'school');
  const reportPins = pins.filter(({ kind }) => kind === 'report');
  const markers = [
    ...schoolPins.map((pin) => ({ ...pin, view: <MapMarker kind="school" /> })),
    ...clusterPins(reportPins, visibleRegion ?? region).map(createReportMarker),
  ];

  return (
    <>
      <MapView
        region={region}
        markers={markers}
        circles={pins.filter(({ accuracyM }) => accuracyM > 0)}
        line={schoolPins.length === 1 && reportPins.length === 1 ? pins : null}
        theme={theme}
        onRegionChange={(nextRegion) => setVisibleRegion(nextRegion)}
      />
      {isZoomed && (
        <IconButton
          icon="arrow-expand-all"
          fill="card"
          label={t('map.showAll')}
          onPress={() => setZoomedPinIds([])}
          style={styles.reset}
        />
      )}
      <OptionSheet
        isVisible={listedPins.length > 0}
        title={t('map.cluster', { pinCount: listedPins.length })}
        options={listedPins.map(({ label }, index) => ({
          value: index,
          label,
          icon: 'camera-outline',
        }))}
        onChange={(index) => listedPins[index].onPress()}
        onClose={() => setListedPins([])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reset: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
