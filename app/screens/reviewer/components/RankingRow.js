import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import ProgressBar from '../../../components/ProgressBar.js';
import { ITEM_GAP, RADIUS, SPACING } from '../../../constants/theme.js';
import { useStatsText } from '../../../hooks/dashboard/useStatsText.js';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge.js';
import { useTheme } from '../../../hooks/useTheme.js';

const HIGHLIGHTED_RANK_COUNT = 3;

/** The share of active classrooms of one row of a ranking or, without `onPress`, of their total. */
export default function RankingRow({ name, row, onPress }) {
  const { activeShare, mmcCount, rank, values } = row;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRank, formatShare } = useStatsText();
  const isTextLarge = useIsTextLarge();

  const isHighlighted = activeShare > 0 && rank <= HIGHLIGHTED_RANK_COUNT;
  const activityParts = [
    t('dashboard.ranking.classReports', { count: values.classReports }),
    values.visits > 0 && t('dashboard.ranking.visits', { count: values.visits }),
  ];

  return (
    <Card
      onPress={onPress}
      style={[styles.card, !onPress && { backgroundColor: colors.tintedPanel }]}
    >
      {onPress && (
        <View
          style={[styles.rank, { backgroundColor: isHighlighted ? colors.brand : colors.track }]}
        >
          <AppText
            variant="label"
            color={isHighlighted ? 'onBrand' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {formatRank(rank)}
          </AppText>
        </View>
      )}
      <View style={styles.body}>
        <View style={!isTextLarge && styles.line}>
          <AppText variant="heading" style={!isTextLarge && styles.name}>
            {name}
          </AppText>
          <AppText variant={onPress ? 'heading' : 'section'} weight="bold">
            {formatShare(activeShare)}
          </AppText>
        </View>
        <ProgressBar fraction={activeShare ?? 0} />
        <View>
          <AppText variant="small">
            {t('dashboard.ranking.activeCount', { activeCount: values.activeMmc, count: mmcCount })}
          </AppText>
          <AppText variant="caption" color={values.classReports > 0 ? 'textSecondary' : 'danger'}>
            {activityParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: ITEM_GAP },
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    height: 36,
    borderRadius: RADIUS.full,
  },
  body: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  name: { flexGrow: 1, flexBasis: '62%' },
});
