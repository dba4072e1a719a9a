import { useTranslation } from 'react-i18next';

import SignOutButton from '../../../components/SignOutButton.js';
import { useCurrentUser } from '../../../hooks/useCurrentUser.js';
import AssignmentSummary from './AssignmentSummary.js';
import DiagnosticsButton from './DiagnosticsButton.js';
import HelpTopic from './HelpTopic.js';

/** The answer to "Wrong school": whose account this is, and its assignment. */
export default function SchoolHelp({ onReport }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const label = user
    ? t('accounts.help.school.state.signedIn', { name: user.name })
    : t('accounts.help.school.state.signedOut');

  return (
    <HelpTopic topic="school" icon="swap-horizontal" status={{ icon: 'account-outline', label }}>
      {user && (
        <>
          <AssignmentSummary user={user} />
          <DiagnosticsButton
            label={t('accounts.help.school.report')}
            sentMessage={t('accounts.help.school.reported')}
            onSend={onReport}
          />
          <SignOutButton size="small" variant="secondary" />
        </>
      )}
    </HelpTopic>
  );
}
