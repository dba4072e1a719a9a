import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Notice from '../../../components/Notice.js';
import RowContent from '../../../components/RowContent.js';
import Skeleton from '../../../components/Skeleton.js';
import { useAreas } from '../../../hooks/useAreas.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

/** The teacher's school and the button that reports a class there, or why none can be reported. */
export default function SchoolCard({ query: { data: school, error, refetch }, children }) {
  const { t } = useTranslation();
  const { formatEiin, getName } = useFormatter();
  const { describeArea } = useAreas();
  const navigation = useNavigation();

  function renderAction() {
    if (school === undefined && error) {
      return (
        <ErrorNotice
          error={error}
          role="button"
          title={t('capture.home.unloadedTitle')}
          actionLabel={t('common.retry')}
          onPress={refetch}
        />
      );
    }
    if (school === undefined) return <Skeleton variant="block" height={136} />;
    if (school === null) {
      return (
        <Notice title={t('capture.home.missingTitle')} message={t('capture.home.missingMessage')} />
      );
    }
    if (school.closedAtMs) {
      return (
        <Notice title={t('capture.home.closedTitle')} message={t('capture.home.closedMessage')} />
      );
    }
    return (
      <Button
        size="large"
        icon="camera"
        label={t('capture.home.report')}
        onPress={() => navigation.navigate('Capture', { kind: 'class', school })}
      />
    );
  }

  return (
    <Card isRaised>
      {school && (
        <RowContent
          icon="school-outline"
          title={getName(school)}
          subtitle={[formatEiin(school.eiin), describeArea(school.areaId)]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      {renderAction()}
      {children}
    </Card>
  );
}
