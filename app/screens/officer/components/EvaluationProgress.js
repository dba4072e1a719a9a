import { calculateEvaluationAverage, EVALUATION_CRITERIA } from '@pathchitra/functions/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ProgressBar from '../../../components/ProgressBar.js';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** The evaluation's footer: the running average, a link to a missing score, and `children`. */
export default function EvaluationProgress({ control, onShowMissingScore, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const scores = useWatch({ control, name: 'scores' });
  const totalCount = EVALUATION_CRITERIA.length;
  const ratedCount = EVALUATION_CRITERIA.filter((criterion) => scores[criterion]).length;
  const average = ratedCount > 0 ? formatNumber(calculateEvaluationAverage(scores), 1) : '–';

  return (
    <>
      <ProgressBar fraction={ratedCount / totalCount} />
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.summary}>
          <AppText variant="heading" weight="bold" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
            {t('officer.evaluation.average', { average })}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {t('officer.evaluation.ratedCount', { ratedCount, totalCount })}
          </AppText>
        </View>
        {ratedCount < totalCount && (
          <Button
            variant="secondary"
            label={t('officer.evaluation.next')}
            aria-label={t('officer.evaluation.goToMissing')}
            onPress={onShowMissingScore}
          />
        )}
        <View style={styles.action}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  summary: { flexGrow: 1 },
  action: { flexGrow: 1 },
});
