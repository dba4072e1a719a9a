import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import Section from '../../../components/Section.js';
import { useFormatter } from '../../../hooks/useFormatter.js';

const DECISION_STYLES = {
  accepted: { icon: 'check-all', tone: 'success' },
  flagged: { icon: 'flag-outline', tone: 'danger' },
};

/** Every decision on a report, the latest first. */
export default function ReviewHistory({ decisions }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();

  const rows = decisions.map(({ status, reason, reviewerName, decidedAtMs }, index) => (
    <ListRow
      key={index}
      {...DECISION_STYLES[status]}
      title={t(`review.history.${status}`, { name: reviewerName })}
      subtitle={formatDateTime(decidedAtMs)}
      note={reason}
      noteColor="text"
    />
  ));

  return (
    <Section title={t('review.history.title')}>
      {rows.length > 0 ? (
        rows.reverse()
      ) : (
        <ListRow icon="timer-sand" tone="neutral" title={t('review.history.none')} />
      )}
    </Section>
  );
}
