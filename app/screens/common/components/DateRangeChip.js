import { getDateKeyStartMs } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import DateField from '../../../components/DateField.js';
import Sheet from '../../../components/Sheet.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTodayKey } from '../../../hooks/useTodayKey.js';
import { getPresetRanges } from '../../../utils/date-ranges.js';

/** A chip that opens a sheet with common date ranges and two dates for any other. */
export default function DateRangeChip({ value, onChange }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const presets = getPresetRanges(useTodayKey());
  const [isOpen, setIsOpen] = useState(false);
  const { fromDateKey, toDateKey } = value;
  const title = t('capture.archive.dates');
  const closeSheet = () => setIsOpen(false);
  const presetName = Object.keys(presets).find(
    (name) => presets[name].fromDateKey === fromDateKey && presets[name].toDateKey === toDateKey,
  );

  function formatRange() {
    const formatDay = (dateKey) => formatShortDate(getDateKeyStartMs(dateKey));
    if (presetName) return t(`capture.archive.range.${presetName}`);
    if (!toDateKey) return t('capture.archive.since', { date: formatDay(fromDateKey) });
    if (!fromDateKey) return t('capture.archive.until', { date: formatDay(toDateKey) });
    return [...new Set([fromDateKey, toDateKey])].map(formatDay).join(' – ');
  }

  function selectPreset(name) {
    onChange(presets[name]);
    closeSheet();
  }

  // A date beyond the other end moves that end too, so the range is never reversed.
  function selectFromDate(dateKey) {
    onChange({
      fromDateKey: dateKey,
      toDateKey: toDateKey && toDateKey < dateKey ? dateKey : toDateKey,
    });
  }

  function selectToDate(dateKey) {
    onChange({
      fromDateKey: fromDateKey && fromDateKey > dateKey ? dateKey : fromDateKey,
      toDateKey: dateKey,
    });
  }

  return (
    <>
      <Chip
        aria-label={`${title}: ${formatRange()}`}
        aria-expanded={isOpen}
        label={formatRange()}
        trailingIcon="chevron-down"
        isSelected={presetName !== 'any'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        footer={<Button label={t('capture.archive.showReports')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <ChipGroup
          options={Object.keys(presets).map((name) => ({
            value: name,
            label: t(`capture.archive.range.${name}`),
          }))}
          value={presetName}
          onChange={selectPreset}
        />
        <ButtonRow>
          <DateField
            label={t('capture.archive.from')}
            value={fromDateKey}
            onChange={selectFromDate}
          />
          <DateField label={t('capture.archive.to')} value={toDateKey} onChange={selectToDate} />
        </ButtonRow>
      </Sheet>
    </>
  );
}
