import { getDateKeyStartMs } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import IconButton from '../../../components/IconButton.js';
import Sheet from '../../../components/Sheet.js';
import { SPACING } from '../../../constants/theme.js';
import { useStatsText } from '../../../hooks/dashboard/useStatsText.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { buildTrend, findPeakDay, listElapsedDays } from '../../../utils/dashboard/trend.js';
import TrendChart from './TrendChart.js';

/** Active classrooms by day as a chart, with the same figures as a table and their definitions. */
export default function TrendCard({ stats, level }) {
  const { t } = useTranslation();
  const { formatLongDate, formatNumber } = useFormatter();
  const { formatPeriod, listDefinitions } = useStatsText();
  const [selectedDateKey, setSelectedDateKey] = useState(null);
  const [openSheetName, setOpenSheetName] = useState(null);

  const trend = buildTrend(stats, level);
  const days = listElapsedDays(trend);
  const peakDay = findPeakDay(trend);
  const formatDay = ({ dateKey }) => formatLongDate(getDateKeyStartMs(dateKey));
  const range =
    stats.period.type === 'day'
      ? t('dashboard.trend.recentDays', { dayCount: trend.length })
      : formatPeriod(stats.period);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {t('dashboard.stat.activeMmc')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {range}
          </AppText>
        </View>
        <View style={styles.actions}>
          <IconButton
            icon="table"
            color="textSecondary"
            label={t('dashboard.trend.showTable')}
            onPress={() => setOpenSheetName('table')}
          />
          <IconButton
            icon="information-outline"
            color="textSecondary"
            label={t('dashboard.definitions.title')}
            onPress={() => setOpenSheetName('definitions')}
          />
        </View>
      </View>
      <TrendChart
        trend={trend}
        selectedDay={days.find(({ dateKey }) => dateKey === selectedDateKey) ?? days.at(-1)}
        label={t('dashboard.trend.summary', {
          range,
          peakCount: peakDay.activeMmc,
          peakDate: formatDay(peakDay),
        })}
        onSelect={({ dateKey }) => setSelectedDateKey(dateKey)}
      />
      {openSheetName === 'table' && (
        <Sheet isVisible title={t('dashboard.trend.tableTitle')} onClose={closeSheet}>
          <DetailRows
            rows={days.map((day) => ({
              label: formatDay(day),
              value: formatNumber(day.activeMmc),
            }))}
          />
        </Sheet>
      )}
      {openSheetName === 'definitions' && (
        <Sheet isVisible title={t('dashboard.definitions.title')} onClose={closeSheet}>
          {listDefinitions().map((definition) => (
            <AppText key={definition}>{definition}</AppText>
          ))}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
});
