import { SCHOOL_LEVELS } from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import FilterChip from '../../../components/FilterChip.js';
import QueryList from '../../../components/QueryList.js';
import SearchField from '../../../components/SearchField.js';
import { useSchoolPages } from '../../../hooks/admin/useAdminLists.js';
import { useAssignmentText } from '../../../hooks/admin/useAssignmentText.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import AreaSheet from './AreaSheet.js';
import NoMatches from './NoMatches.js';
import NoSchools from './NoSchools.js';
import RegisteredSchoolRow from './RegisteredSchoolRow.js';

const STATUSES = ['open', 'withoutTeacher', 'withoutPosition', 'closed'];
const EMPTY_FILTER = { text: '', areaId: null, level: null, status: null };

/** The school list with its search and filters, for a screen that does not scroll by itself. */
export default function SchoolBrowser({ initialFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatArea } = useAssignmentText();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, ...initialFilter });
  const [isChoosingArea, setIsChoosingArea] = useState(false);
  const appliedFilter = { ...filter, text: useDebouncedValue(filter.text) };
  const query = useSchoolPages(appliedFilter);
  const updateFilter = (changes) => setFilter({ ...filter, ...changes });

  const areaLabel = filter.areaId ? formatArea(filter.areaId) : t('admin.areas.all');
  const header = (
    <>
      <SearchField
        label={t('admin.schools.search')}
        value={filter.text}
        onChange={(text) => updateFilter({ text })}
      />
      <ChipRow isScrollable>
        <FilterChip
          title={t('admin.field.status')}
          options={[
            { value: null, label: t('admin.search.anyStatus') },
            ...STATUSES.map((value) => ({ value, label: t(`admin.schools.status.${value}`) })),
          ]}
          value={filter.status}
          onChange={(status) => updateFilter({ status })}
        />
        <Chip
          aria-label={`${t('admin.field.area')}: ${areaLabel}`}
          label={areaLabel}
          trailingIcon="chevron-down"
          isSelected={filter.areaId !== null}
          onPress={() => setIsChoosingArea(true)}
        />
        <FilterChip
          title={t('admin.field.level')}
          options={[
            { value: null, label: t('admin.schools.allLevels') },
            ...SCHOOL_LEVELS.map((value) => ({ value, label: t(`level.${value}`) })),
          ]}
          value={filter.level}
          onChange={(level) => updateFilter({ level })}
        />
      </ChipRow>
    </>
  );

  const empty = Object.values(appliedFilter).some(Boolean) ? (
    <NoMatches onClear={() => setFilter(EMPTY_FILTER)} />
  ) : (
    <NoSchools />
  );

  return (
    <>
      <QueryList
        query={query}
        header={header}
        empty={empty}
        renderItem={({ item: school }) => (
          <RegisteredSchoolRow
            school={school}
            areaName={formatArea(school.areaId)}
            onPress={() => navigation.navigate('SchoolRecord', { schoolId: school.id })}
          />
        )}
      />
      {isChoosingArea && (
        <AreaSheet
          allowsCountry
          title={t('admin.areas.choose')}
          onSelect={(areaId) => updateFilter({ areaId })}
          onClose={() => setIsChoosingArea(false)}
        />
      )}
    </>
  );
}
