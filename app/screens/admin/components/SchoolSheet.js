import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchoolPages } from '../../../hooks/admin/useAdminLists.js';
import { useAreas } from '../../../hooks/useAreas.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import RegisteredSchoolRow from './RegisteredSchoolRow.js';
import SearchSheet from './SearchSheet.js';

/** Picks a school by its EIIN or name. `status` is a filter of the school list. */
export default function SchoolSheet({ status, onSelect, onClose }) {
  const { t } = useTranslation();
  const { describeArea } = useAreas();
  const [searchText, setSearchText] = useState('');
  const query = useSchoolPages({ text: useDebouncedValue(searchText), status });

  function selectSchool(school) {
    onClose();
    onSelect(school);
  }

  return (
    <SearchSheet
      title={t('admin.schools.choose')}
      searchLabel={t('admin.schools.search')}
      searchText={searchText}
      onSearch={setSearchText}
      onClose={onClose}
      query={query}
      renderItem={({ item: school }) => (
        <RegisteredSchoolRow
          school={school}
          areaName={describeArea(school.areaId)}
          onPress={() => selectSchool(school)}
        />
      )}
    />
  );
}
