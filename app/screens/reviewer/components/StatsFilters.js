import { PERIOD_TYPES, SCHOOL_LEVELS } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import FilterChip from '../../../components/FilterChip.js';
import IconButton from '../../../components/IconButton.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import { SPACING } from '../../../constants/theme.js';
import { useStatsText } from '../../../hooks/dashboard/useStatsText.js';
import AreaFilterChips from './AreaFilterChips.js';
import MonthSheet from './MonthSheet.js';

/** The controls of `useStatsFilters`. `periodChoice` is 'any', 'month' or 'none'. */
export default function StatsFilters({ filters, periodChoice = 'any', showsArea = true }) {
  const { knownAreas, level, period, scope, selection, updateSelection } = filters;
  const { t } = useTranslation();
  const { formatLevel, formatPeriod } = useStatsText();
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const openMonthSheet = () => setIsMonthSheetOpen(true);

  return (
    <View style={styles.filters}>
      {periodChoice === 'any' && (
        <View style={styles.periodRow}>
          <View style={styles.periods}>
            <SegmentedControl
              aria-label={t('dashboard.filter.period')}
              options={PERIOD_TYPES.map((value) => ({
                value,
                label: t(`dashboard.period.${value}`),
              }))}
              value={period.isEarlier ? null : period.type}
              onChange={(periodType) => updateSelection({ periodType, monthKey: null })}
            />
          </View>
          <IconButton
            icon="calendar-month-outline"
            label={t('dashboard.filter.earlierMonth')}
            color={period.isEarlier ? 'onBrand' : 'text'}
            fill={period.isEarlier ? 'brand' : 'track'}
            onPress={openMonthSheet}
          />
        </View>
      )}
      <ChipRow>
        {periodChoice === 'month' && (
          <Chip
            isSelected
            icon="calendar-month-outline"
            label={formatPeriod(period)}
            trailingIcon="chevron-down"
            onPress={openMonthSheet}
          />
        )}
        {showsArea && scope && (
          <AreaFilterChips
            knownAreas={knownAreas}
            ownAreaIds={scope.filter.ownAreaIds}
            areaId={selection.areaId}
            onChange={(areaId) => updateSelection({ areaId })}
          />
        )}
        <FilterChip
          icon="school-outline"
          title={t('dashboard.filter.level')}
          options={[null, ...SCHOOL_LEVELS].map((value) => ({ value, label: formatLevel(value) }))}
          value={level}
          onChange={(value) => updateSelection({ level: value })}
        />
      </ChipRow>
      {isMonthSheetOpen && (
        <MonthSheet
          monthKey={selection.monthKey}
          todayKey={period.todayKey}
          onChange={(monthKey) => updateSelection({ periodType: 'month', monthKey })}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  periodRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  periods: { flex: 1 },
});
