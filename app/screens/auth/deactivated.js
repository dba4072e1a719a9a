import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../components/EmptyState.js';
import Notice from '../../components/Notice.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import SessionNotice from '../../components/SessionNotice.js';
import SignOutButton from '../../components/SignOutButton.js';
import { useOutbox } from '../../hooks/outbox/useOutbox.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';

/** Replaces the app while the account is deactivated. It unmounts on reactivation. */
export default function Deactivated() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { name } = useCurrentUser();
  const { draft, waiting } = useOutbox().counts;
  const count = draft + waiting;

  const header = (
    <View style={{ paddingTop: insets.top }}>
      <SessionNotice />
    </View>
  );
  return (
    <ScreenFrame header={header} bottomInset={insets.bottom}>
      <EmptyState
        drawing="locked"
        title={t('accounts.deactivated.title')}
        message={t('accounts.deactivated.message', { name })}
      />
      {count > 0 && (
        <Notice
          icon="tray-full"
          title={t('accounts.deactivated.keptTitle', { count })}
          message={t('accounts.deactivated.keptMessage')}
        />
      )}
      <SignOutButton variant="secondary" />
    </ScreenFrame>
  );
}
