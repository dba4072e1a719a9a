import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import AppText from '../../../components/AppText.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { findPeakDay, listElapsedDays } from '../../../utils/dashboard/trend.js';

const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.72;
const LABEL_SIZE = { width: 56, height: 20 };
const MAX_LABELLED_DAY_COUNT = 14;
const MIN_LABEL_DISTANCE = 18;

/** A bar for each day of `trend`. Touching a bar selects its day; `label` is the text alternative. */
export default function TrendChart({ trend, selectedDay, label, onSelect }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);
  const columnWidth = width / trend.length;
  const barWidth = BAR_WIDTH_RATIO * columnWidth;
  const peakCount = Math.max(1, findPeakDay(trend).activeMmc);

  const getCenterX = (day) => (trend.indexOf(day) + 0.5) * columnWidth;
  const getBarHeight = ({ activeMmc }) =>
    MIN_BAR_HEIGHT + ((PLOT_HEIGHT - MIN_BAR_HEIGHT) * (activeMmc ?? 0)) / peakCount;

  function selectTouchedDay({ nativeEvent }) {
    const day = listElapsedDays(trend)[Math.floor(nativeEvent.locationX / columnWidth)];
    if (day) onSelect(day);
  }

  function renderBar(day) {
    const fill = day.activeMmc === null ? colors.track : colors.chartBar;
    return (
      <Rect
        key={day.dateKey}
        x={getCenterX(day) - barWidth / 2}
        y={PLOT_HEIGHT - getBarHeight(day)}
        width={barWidth}
        height={getBarHeight(day)}
        rx={MIN_BAR_HEIGHT}
        fill={day === selectedDay ? colors.chartHighlight : fill}
      />
    );
  }

  function renderLabel(day, number, top) {
    return (
      <AppText
        key={day.dateKey}
        variant="caption"
        color={day === selectedDay ? 'text' : 'textSecondary'}
        weight={day === selectedDay ? 'semibold' : 'regular'}
        align="center"
        allowFontScaling={false}
        style={[styles.label, { top, left: getCenterX(day) - LABEL_SIZE.width / 2 }]}
      >
        {formatNumber(number)}
      </AppText>
    );
  }

  function renderDateLabel(day) {
    const dayOfMonth = Number(day.dateKey.slice(-2));
    const distance = Math.abs(getCenterX(day) - getCenterX(selectedDay));
    const isTick = (dayOfMonth === 1 || dayOfMonth % 5 === 0) && distance >= MIN_LABEL_DISTANCE;
    const isLabelled = trend.length <= MAX_LABELLED_DAY_COUNT || day === selectedDay || isTick;
    return isLabelled && renderLabel(day, dayOfMonth, LABEL_SIZE.height + PLOT_HEIGHT);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTouchedDay}
    >
      <View aria-hidden style={styles.content}>
        <Svg width={width} height={PLOT_HEIGHT}>
          <Path
            d={`M${getCenterX(selectedDay)} 0V${PLOT_HEIGHT}`}
            stroke={colors.chartHighlight}
            strokeDasharray="2 3"
          />
          {trend.map(renderBar)}
        </Svg>
        {renderLabel(selectedDay, selectedDay.activeMmc, 0)}
        {trend.map(renderDateLabel)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must therefore be the whole chart.
  content: { paddingVertical: LABEL_SIZE.height, pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_SIZE.width },
});
