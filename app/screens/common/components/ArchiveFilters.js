import { REPORT_KINDS } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import ChipRow from '../../../components/ChipRow.js';
import FilterChip from '../../../components/FilterChip.js';
import DateRangeChip from './DateRangeChip.js';

/** The chips that edit `{ fromDateKey, toDateKey, kind, status }`. A list of one kind hides that chip. */
export default function ArchiveFilters({ value, showsKind, onChange }) {
  const { t } = useTranslation();
  const updateValue = (changes) => onChange({ ...value, ...changes });

  return (
    <ChipRow isScrollable>
      <DateRangeChip value={value} onChange={updateValue} />
      {showsKind && (
        <FilterChip
          icon="shape-outline"
          title={t('capture.archive.type')}
          options={[
            { value: null, label: t('capture.archive.allTypes') },
            ...Object.keys(REPORT_KINDS).map((kind) => ({
              value: kind,
              label: t(`reports.kind.${kind}`),
            })),
          ]}
          value={value.kind}
          onChange={(kind) => updateValue({ kind })}
        />
      )}
      <FilterChip
        icon="flag-outline"
        title={t('capture.archive.status')}
        options={[
          { value: null, label: t('capture.archive.anyStatus') },
          ...['sent', 'accepted', 'flagged'].map((status) => ({
            value: status,
            label: t(`status.${status}`),
          })),
        ]}
        value={value.status}
        onChange={(status) => updateValue({ status })}
      />
    </ChipRow>
  );
}
