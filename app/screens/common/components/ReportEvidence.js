import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BadgePills from '../../../components/BadgePills.js';
import IconDisc from '../../../components/IconDisc.js';
import Notice from '../../../components/Notice.js';
import ReportPhoto from '../../../components/ReportPhoto.js';
import StatusPill from '../../../components/StatusPill.js';
import Touchable from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/theme.js';
import BadgeExplanations from './BadgeExplanations.js';
import EvaluationSummary from './EvaluationSummary.js';
import PreviousPhotos from './PreviousPhotos.js';
import ReportFields from './ReportFields.js';
import ReportLocation from './ReportLocation.js';
import ReviewHistory from './ReviewHistory.js';

/** Everything that a received report shows. */
export default function ReportEvidence({ report, isReviewer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoKey, capturedAtMs, status } = report;

  return (
    <>
      <Touchable
        aria-label={t('review.photo.open')}
        onPress={() => navigation.navigate('PhotoViewer', { photoKey, capturedAtMs })}
      >
        <ReportPhoto photoKey={photoKey} size="full" resizeMode="contain" />
        <View style={styles.zoomHint}>
          <IconDisc icon="magnify-plus-outline" size={36} />
        </View>
      </Touchable>
      <View style={styles.pills}>
        <StatusPill status={status} />
        <BadgePills report={report} />
      </View>
      {status === 'flagged' && (
        <Notice
          tone="danger"
          icon="flag-outline"
          title={t('review.detail.flagReason')}
          message={report.flagReason}
        />
      )}
      <ReportFields report={report} />
      {report.badges.length > 0 && <BadgeExplanations report={report} />}
      {report.classInProgress && <EvaluationSummary reportId={report.id} />}
      <ReportLocation report={report} isReviewer={isReviewer} />
      {isReviewer && report.kind === 'class' && <PreviousPhotos report={report} />}
      <ReviewHistory decisions={report.reviewHistory} />
    </>
  );
}

const styles = StyleSheet.create({
  zoomHint: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
