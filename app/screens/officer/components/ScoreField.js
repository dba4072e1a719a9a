import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import RadioGroup from '../../../components/RadioGroup.js';
import { CONTROL_HEIGHT, ITEM_GAP, RADIUS, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTheme } from '../../../hooks/useTheme.js';

const SCORES = [1, 2, 3, 4, 5];
const DESCRIBED_SCORES = [1, 3, 5];

/** One criterion: its five scores, and what a 1, a 3 and a 5 look like. */
export default function ScoreField({ criterion, value, onChange, error }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const title = t(`reports.criterion.${criterion}`);
  const options = SCORES.map((score) => ({
    value: score,
    label: t('officer.evaluation.scoreLabel', { criterion: title, score }),
  }));

  function renderScore(option, isSelected) {
    const surfaceStyle = isSelected
      ? { backgroundColor: colors.brand, borderColor: colors.brandIcon }
      : { backgroundColor: colors.muted, borderColor: colors.divider };
    return (
      <View style={[styles.score, surfaceStyle]}>
        <AppText variant="section" color={isSelected ? 'onBrand' : 'textSecondary'}>
          {formatNumber(option.value)}
        </AppText>
      </View>
    );
  }

  function renderDescription(score) {
    // A 2 or a 4 lies between two descriptions, and both are highlighted.
    const color = value !== null && Math.abs(score - value) <= 1 ? 'text' : 'textSecondary';
    return (
      <View key={score} accessible style={styles.description}>
        <AppText variant="label" color="brandText" style={styles.describedScore}>
          {formatNumber(score)}
        </AppText>
        <AppText variant="small" color={color}>
          {t(`officer.rubric.${criterion}.${score}`)}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={[styles.card, error && { borderColor: colors.danger }]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <RadioGroup
        aria-label={title}
        options={options}
        value={value}
        onChange={onChange}
        error={error && t('officer.evaluation.scoreMissing')}
        renderOption={renderScore}
        style={styles.scores}
        optionStyle={styles.option}
      />
      <View>{DESCRIBED_SCORES.map(renderDescription)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: ITEM_GAP },
  scores: { flexDirection: 'row', gap: SPACING.xs },
  option: { flex: 1 },
  score: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.sm,
    borderWidth: 2,
  },
  description: { flexDirection: 'row', gap: SPACING.sm },
  describedScore: { flexShrink: 0 },
});
