import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';

/** The empty state of the latest reports. */
export default function NoLatestReports({ period }) {
  const { t } = useTranslation();
  const messageKey = period.isEarlier ? 'earlierEmptyMessage' : 'emptyMessage';
  return (
    <EmptyState
      drawing="classroom"
      title={t('dashboard.latest.empty')}
      message={t(`dashboard.latest.${messageKey}`)}
    />
  );
}
