import { listQueryTokens, ROLES } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import FilterChip from '../../../components/FilterChip.js';
import MenuGroup from '../../../components/MenuGroup.js';
import SearchField from '../../../components/SearchField.js';
import { useSchoolPages } from '../../../hooks/admin/useAdminLists.js';
import { useAssignmentText } from '../../../hooks/admin/useAssignmentText.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import SchoolSheet from './SchoolSheet.js';

const MAX_SUGGESTION_COUNT = 3;

/** The search field and filters of the user list. Schools that match `searchedText` are offered. */
export default function UserFilters({ filter, searchedText, onChange }) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const { formatArea, formatSchool } = useAssignmentText();
  const [isChoosingSchool, setIsChoosingSchool] = useState(false);
  const hasSearchWord = listQueryTokens(searchedText).some((token) => /\D/.test(token));
  const suggestsSchools = hasSearchWord && !filter.school;
  const matchingSchools = useSchoolPages({ text: searchedText }, { skip: !suggestsSchools });
  const suggestions =
    (suggestsSchools && matchingSchools.data?.slice(0, MAX_SUGGESTION_COUNT)) || [];
  const selectSchool = (school) => onChange({ school, text: '', role: null });

  return (
    <>
      <SearchField
        label={t('admin.users.search')}
        value={filter.text}
        onChange={(text) => onChange({ text })}
      />
      <ChipRow isScrollable>
        {filter.school && (
          <Chip
            isSelected
            aria-label={t('admin.search.remove', { name: getName(filter.school) })}
            label={getName(filter.school)}
            trailingIcon="close"
            onPress={() => onChange({ school: null })}
          />
        )}
        <FilterChip
          title={t('admin.field.role')}
          options={[
            { value: null, label: t('admin.users.allRoles') },
            ...ROLES.map((value) => ({ value, label: t(`role.${value}`) })),
          ]}
          value={filter.role}
          onChange={(role) => onChange({ role })}
        />
        {!filter.school && (
          <Chip
            label={t('admin.field.school')}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosingSchool(true)}
          />
        )}
        <FilterChip
          title={t('admin.field.status')}
          options={[
            { value: null, label: t('admin.search.anyStatus') },
            { value: true, label: t('admin.users.status.active') },
            { value: false, label: t('admin.users.status.deactivated') },
          ]}
          value={filter.active}
          onChange={(active) => onChange({ active })}
        />
      </ChipRow>
      {suggestions.length > 0 && (
        <MenuGroup
          title={t('admin.users.teachersOf')}
          rows={suggestions.map((school) => ({
            icon: 'school-outline',
            title: formatSchool(school),
            subtitle: formatArea(school.areaId),
            onPress: () => selectSchool(school),
          }))}
        />
      )}
      {isChoosingSchool && (
        <SchoolSheet onSelect={selectSchool} onClose={() => setIsChoosingSchool(false)} />
      )}
    </>
  );
}
