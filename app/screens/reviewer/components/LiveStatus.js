import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '../../../constants/theme.js';
import { useStatsText } from '../../../hooks/dashboard/useStatsText.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useIsOffline } from '../../../hooks/useIsOffline.js';
import { useTheme } from '../../../hooks/useTheme.js';

/** Says whether the statistics of `query` are live and, if they are not, when they were read. */
export default function LiveStatus({ query: { data, error, savedAtMs } }) {
  const { t } = useTranslation();
  const { tones } = useTheme().colors;
  const { formatRelativeDateTime } = useFormatter();
  const { formatPeriod } = useStatsText();
  const isOffline = useIsOffline();

  function getStatus() {
    if (data && savedAtMs) {
      const time = formatRelativeDateTime(savedAtMs);
      return { tone: 'warning', text: t('dashboard.status.updated', { time }) };
    }
    if (error || isOffline) return { tone: 'warning', text: t('dashboard.status.notLive') };
    if (!data) return { tone: 'neutral', text: t('dashboard.status.connecting') };
    return {
      tone: 'success',
      text: `${t('dashboard.status.live')} · ${formatPeriod(data.period)}`,
    };
  }

  const { tone, text } = getStatus();
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
      <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
