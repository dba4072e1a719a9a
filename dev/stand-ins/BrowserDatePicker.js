import {
  addDaysToDateKey,
  getDateKeyStartMs,
  listPeriodDateKeys,
} from '@pathchitra/functions/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../app/components/AppText.js';
import IconButton from '../../app/components/IconButton.js';
import Touchable from '../../app/components/Touchable.js';
import { RADIUS } from '../../app/constants/theme.js';
import { useFormatter } from '../../app/hooks/useFormatter.js';

/** A calendar in place of the phone's, which has no browser build. */
export default function BrowserDatePicker({ dateKey, language, theme, onSelect }) {
  const { formatDate, formatMonth, formatNumber } = useFormatter();
  const [visibleDateKey, setVisibleDateKey] = useState(dateKey);
  const monthKeys = listPeriodDateKeys('month', visibleDateKey);
  const firstWeekKeys = listPeriodDateKeys('week', monthKeys[0]);
  const weekdayFormat = new Intl.DateTimeFormat(language, { weekday: 'narrow', timeZone: 'UTC' });

  function renderMonthButton(icon, targetKey) {
    const label = formatMonth(getDateKeyStartMs(targetKey));
    return <IconButton icon={icon} label={label} onPress={() => setVisibleDateKey(targetKey)} />;
  }

  function renderDay(dayKey, index) {
    const isSelected = dayKey === dateKey;
    return (
      <Touchable
        key={dayKey}
        aria-label={formatDate(getDateKeyStartMs(dayKey))}
        onPress={() => onSelect(dayKey)}
        style={[styles.cell, isSelected && { backgroundColor: theme.colors.brand }]}
      >
        <AppText color={isSelected ? 'onBrand' : 'text'} maxFontSizeMultiplier={1.3}>
          {formatNumber(index + 1)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        {renderMonthButton('chevron-left', addDaysToDateKey(monthKeys[0], -1))}
        <AppText variant="heading">{formatMonth(getDateKeyStartMs(visibleDateKey))}</AppText>
        {renderMonthButton('chevron-right', addDaysToDateKey(monthKeys.at(-1), 1))}
      </View>
      <View style={styles.grid}>
        {firstWeekKeys.map((dayKey) => (
          <AppText
            key={dayKey}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {weekdayFormat.format(new Date(dayKey))}
          </AppText>
        ))}
        {firstWeekKeys.map(
          (dayKey) => dayKey < monthKeys[0] && <View key={dayKey} style={styles.cell} />,
        )}
        {monthKeys.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '14.28%',
    minWidth: 0,
    borderRadius: RADIUS.full,
  },
});
