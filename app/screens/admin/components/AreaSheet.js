import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import ListRow from '../../../components/ListRow.js';
import { useAssignmentText } from '../../../hooks/admin/useAssignmentText.js';
import { useAreas } from '../../../hooks/useAreas.js';
import { searchAreas } from '../../../utils/area-search.js';
import NoUpazilas from './NoUpazilas.js';
import SearchSheet from './SearchSheet.js';

/**
 * Picks an area by search, or by browsing down from the divisions. With `isUpazilaOnly`, larger
 * areas only open. With `allowsCountry`, the first row selects null.
 */
export default function AreaSheet({ title, isUpazilaOnly, allowsCountry, onSelect, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, areas, getArea, listChildren } = useAreas();
  const { formatArea } = useAssignmentText();
  const [searchText, setSearchText] = useState('');
  const [parentId, setParentId] = useState(null);
  const isSearching = searchText.trim() !== '';
  const listedAreas = isSearching ? searchAreas(areas, searchText) : listChildren(parentId);

  function selectArea(areaId) {
    onClose();
    onSelect(areaId);
  }

  function openArea(areaId) {
    setSearchText('');
    setParentId(areaId);
  }

  function addUpazila() {
    onClose();
    navigation.navigate('UpazilaForm', { districtId: parentId });
  }

  function renderArea({ item: area }) {
    const isSelectable = area.type === 'upazila' || (isSearching && !isUpazilaOnly);
    return (
      <ListRow
        icon={area.type === 'upazila' ? 'map-marker-outline' : 'map-outline'}
        title={formatArea(area.id)}
        showsChevron={!isSelectable}
        onPress={() => (isSelectable ? selectArea(area.id) : openArea(area.id))}
      />
    );
  }

  const canSelectParent = parentId ? !isUpazilaOnly : allowsCountry;
  const header = !isSearching && (parentId || allowsCountry) && (
    <>
      {parentId && (
        <ChipRow>
          <Chip
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => openArea(getArea(parentId).parentId)}
          />
        </ChipRow>
      )}
      {canSelectParent && (
        <ListRow
          icon="check-all"
          tone="success"
          title={
            parentId
              ? t('admin.areas.whole', { name: formatArea(parentId) })
              : t('admin.areas.wholeCountry')
          }
          showsChevron={false}
          onPress={() => selectArea(parentId)}
        />
      )}
    </>
  );

  return (
    <SearchSheet
      title={title}
      searchLabel={t('admin.areas.search')}
      searchText={searchText}
      onSearch={setSearchText}
      onClose={onClose}
      query={{ ...query, data: query.data && listedAreas }}
      listKey={parentId}
      header={header}
      renderItem={renderArea}
      empty={isSearching ? undefined : <NoUpazilas onAdd={addUpazila} />}
    />
  );
}
