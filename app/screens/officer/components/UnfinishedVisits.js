import { useTranslation } from 'react-i18next';

import OutboxRow from '../../../components/OutboxRow.js';
import Section from '../../../components/Section.js';
import { useOutbox } from '../../../hooks/outbox/useOutbox.js';

/** The visit drafts to resume, of every school or only of `schoolId`; nothing when there are none. */
export default function UnfinishedVisits({ schoolId }) {
  const { t } = useTranslation();
  const drafts = useOutbox().items.filter(
    ({ kind, status, school }) =>
      kind === 'visit' && status === 'draft' && (!schoolId || school.id === schoolId),
  );
  if (drafts.length === 0) return null;

  return (
    <Section title={t('officer.home.unfinishedVisits')}>
      {drafts.map((item) => (
        <OutboxRow key={item.id} item={item} />
      ))}
    </Section>
  );
}
