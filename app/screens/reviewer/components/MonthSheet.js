import { addDaysToDateKey, getDateKeyStartMs, getPeriodKey } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import RadioGroup from '../../../components/RadioGroup.js';
import Sheet from '../../../components/Sheet.js';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge.js';
import { useTheme } from '../../../hooks/useTheme.js';

function getYear(dateKey) {
  return Number(dateKey.slice(0, 4));
}

function listMonthKeys(year) {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
}

/** Chooses any month up to the current one. `monthKey` is null for the current month. */
export default function MonthSheet({ monthKey, todayKey, onChange, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDigits, formatMonthName } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const currentMonthKey = getPeriodKey('month', todayKey);
  const previousMonthEndKey = addDaysToDateKey(`${currentMonthKey}-01`, -1);
  const [year, setYear] = useState(getYear(monthKey ?? previousMonthEndKey));

  const options = listMonthKeys(year)
    .filter((key) => key <= currentMonthKey)
    .map((key) => ({ value: key, label: formatMonthName(getDateKeyStartMs(`${key}-01`)) }));

  function selectMonth(key) {
    onClose();
    onChange(key === currentMonthKey ? null : key);
  }

  function renderMonth({ label }, isSelected) {
    return (
      <View style={[styles.month, { backgroundColor: isSelected ? colors.brand : colors.muted }]}>
        <AppText variant="label" color={isSelected ? 'onBrand' : 'text'} align="center">
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <Sheet isVisible title={t('dashboard.filter.chooseMonth')} onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label={t('dashboard.filter.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="section" aria-live="polite">
          {formatDigits(year)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('dashboard.filter.nextYear')}
          disabled={year >= getYear(todayKey)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <RadioGroup
        aria-label={t('dashboard.filter.month')}
        options={options}
        value={monthKey}
        onChange={selectMonth}
        style={styles.months}
        optionStyle={isTextLarge ? styles.wideOption : styles.option}
        renderOption={renderMonth}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // As tall as a full year, so that the year's buttons keep their position.
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, minHeight: 216 },
  option: { minWidth: '31.4%' },
  wideOption: { minWidth: '48%' },
  month: { flexGrow: 1, justifyContent: 'center', padding: SPACING.sm, borderRadius: RADIUS.md },
});
