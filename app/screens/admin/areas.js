import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import QueryList from '../../components/QueryList.js';
import Screen from '../../components/Screen.js';
import SearchField from '../../components/SearchField.js';
import { useAssignmentText } from '../../hooks/admin/useAssignmentText.js';
import { useAreas } from '../../hooks/useAreas.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { sumAreaCounts } from '../../utils/area-counts.js';
import { searchAreas } from '../../utils/area-search.js';
import AreaTiles from './components/AreaTiles.js';
import NoMatches from './components/NoMatches.js';
import NoUpazilas from './components/NoUpazilas.js';
import UpazilaActions from './components/UpazilaActions.js';

/** Browses the country, or the route's `areaId`, one level at a time. */
export default function AreasScreen({ navigation, route }) {
  const areaId = route.params?.areaId ?? null;
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const { formatArea } = useAssignmentText();
  const { query, areas, getArea, listChildren } = useAreas();
  const [searchText, setSearchText] = useState('');
  const area = getArea(areaId);
  const children = listChildren(areaId);
  const isSearching = searchText.trim() !== '';
  const listedAreas = isSearching ? searchAreas(areas, searchText) : children;

  function renderFooter() {
    if (area?.type === 'district') {
      const addUpazila = () => navigation.navigate('UpazilaForm', { districtId: areaId });
      return <Button icon="plus" label={t('admin.areas.add')} onPress={addUpazila} />;
    }
    if (area?.type !== 'upazila') return null;
    const renameUpazila = () => navigation.navigate('UpazilaForm', { upazila: area });
    return <Button icon="pencil-outline" label={t('admin.areas.rename')} onPress={renameUpazila} />;
  }

  function renderEmpty() {
    if (isSearching) return <NoMatches message={t('admin.search.checkSpelling')} />;
    return area?.type === 'district' ? <NoUpazilas /> : null;
  }

  function renderArea({ item }) {
    const { schoolCount, mmcCount } = sumAreaCounts([item]);
    return (
      <ListRow
        icon={item.type === 'upazila' ? 'map-marker-outline' : 'map-outline'}
        title={isSearching ? formatArea(item.id) : getName(item)}
        subtitle={`${t('admin.areas.schoolCount', { count: schoolCount })} · ${t('admin.areas.mmcCount', { count: mmcCount })}`}
        onPress={() => navigation.push('Areas', { areaId: item.id })}
      />
    );
  }

  const header = query.data && (
    <>
      {!area && (
        <SearchField label={t('admin.areas.search')} value={searchText} onChange={setSearchText} />
      )}
      {!isSearching && <AreaTiles areas={area ? [area] : children} areaId={areaId} />}
      {area?.type === 'upazila' && <UpazilaActions upazila={area} />}
    </>
  );

  return (
    <Screen
      title={area ? formatArea(areaId) : t('admin.areas.title')}
      subtitle={
        query.data &&
        t(`admin.areas.summary.${area?.type ?? 'country'}`, { count: children.length })
      }
      footer={renderFooter()}
      isScrollable={false}
    >
      <QueryList
        query={{ ...query, data: query.data && listedAreas }}
        header={header}
        empty={renderEmpty()}
        renderItem={renderArea}
      />
    </Screen>
  );
}
