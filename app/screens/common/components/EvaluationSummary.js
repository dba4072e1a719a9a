import { EVALUATION_CRITERIA, SCORE_RANGE } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.js';
import DetailRows from '../../../components/DetailRows.js';
import ProgressBar from '../../../components/ProgressBar.js';
import QueryView from '../../../components/QueryView.js';
import Section from '../../../components/Section.js';
import Skeleton from '../../../components/Skeleton.js';
import StatTile from '../../../components/StatTile.js';
import TileGrid from '../../../components/TileGrid.js';
import { SPACING } from '../../../constants/theme.js';
import { useSavedQuery } from '../../../hooks/queries/useSavedQuery.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useGetEvaluationQuery } from '../../../store/review-api.js';
import LabelledText from './LabelledText.js';

/** A visit's eight scores as bars, their average, and the officer's remarks. */
export default function EvaluationSummary({ reportId }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const query = useSavedQuery(['evaluation', reportId], useGetEvaluationQuery(reportId));
  const outOfMax = t('review.evaluation.outOf', { maxScore: SCORE_RANGE.max });

  function renderScore(criterion, score) {
    const label = t(`reports.criterion.${criterion}`);
    return (
      <View key={criterion} style={styles.score}>
        <DetailRows rows={[{ label, value: `${formatNumber(score)} ${outOfMax}` }]} />
        <ProgressBar fraction={score / SCORE_RANGE.max} />
      </View>
    );
  }

  return (
    <Section title={t('review.evaluation.title')}>
      <QueryView query={query} skeleton={<Skeleton variant="block" height={320} />}>
        {({ average, scores, strengths, suggestions, comment }) => (
          <Card>
            <TileGrid>
              <StatTile
                gradient="pink"
                icon="star-outline"
                label={t('review.evaluation.average')}
                value={formatNumber(average, 1)}
                suffix={outOfMax}
              />
            </TileGrid>
            {EVALUATION_CRITERIA.map((criterion) => renderScore(criterion, scores[criterion]))}
            <LabelledText label={t('review.evaluation.strengths')} text={strengths} />
            <LabelledText label={t('review.evaluation.suggestions')} text={suggestions} />
            <LabelledText label={t('review.evaluation.comment')} text={comment} />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  score: { gap: SPACING.xs },
});
