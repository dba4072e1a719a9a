import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';
import Screen from '../../../components/Screen.js';

/** Replaces a form whose draft is not in the outbox. */
export default function MissingDraft({ title }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        drawing="outbox"
        title={t('officer.visit.draftMissingTitle')}
        message={t('officer.visit.draftMissingMessage')}
      />
    </Screen>
  );
}
