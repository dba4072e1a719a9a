import { CONTENT_TYPES, RECEIVED_STATUSES, REPORT_KINDS } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import ChipRow from '../../../components/ChipRow.js';
import FilterChip from '../../../components/FilterChip.js';
import DateRangeChip from './DateRangeChip.js';

/** The chips that edit the archive's selection. An officer's own visits have only one type. */
export default function ArchiveFilters({ scope, value, onChange }) {
  const { t } = useTranslation();
  const updateValue = (changes) => onChange({ ...value, ...changes });
  const listOptions = (names, keyPrefix) =>
    names.map((name) => ({ value: name, label: t(`${keyPrefix}.${name}`) }));
  const typeOptions =
    scope === 'ownReports'
      ? listOptions(CONTENT_TYPES, 'reports.contentType')
      : listOptions(Object.keys(REPORT_KINDS), 'reports.kind');
  const statusOptions = listOptions(RECEIVED_STATUSES, 'status');

  return (
    <ChipRow isScrollable>
      <DateRangeChip value={value} onChange={updateValue} />
      {scope !== 'ownVisits' && (
        <FilterChip
          title={t('capture.archive.type')}
          options={[{ value: null, label: t('capture.archive.allTypes') }, ...typeOptions]}
          value={value.type}
          onChange={(type) => updateValue({ type })}
        />
      )}
      <FilterChip
        title={t('capture.archive.status')}
        options={[{ value: null, label: t('capture.archive.anyStatus') }, ...statusOptions]}
        value={value.status}
        onChange={(status) => updateValue({ status })}
      />
    </ChipRow>
  );
}
