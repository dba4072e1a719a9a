import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import StatTile from '../../../components/StatTile.js';
import TileGrid from '../../../components/TileGrid.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { sumAreaCounts } from '../../../utils/area-counts.js';

/** The schools and classrooms of `areas`. The first tile lists the schools of `areaId`. */
export default function AreaTiles({ areas, areaId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { schoolCount, mmcCount } = sumAreaCounts(areas);

  return (
    <TileGrid>
      <StatTile
        gradient="violet"
        icon="school-outline"
        value={formatNumber(schoolCount)}
        label={t('admin.home.schoolCount')}
        onPress={() => navigation.navigate('FilteredSchools', { areaId })}
      />
      <StatTile
        gradient="blue"
        icon="projector-screen-outline"
        value={formatNumber(mmcCount)}
        label={t('admin.home.mmcCount')}
      />
    </TileGrid>
  );
}
