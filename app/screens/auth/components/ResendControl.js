import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import { useCountdown } from '../../../hooks/accounts/useCountdown.js';
import { useOnlineAction } from '../../../hooks/useOnlineAction.js';

/** Counts down to `resendAtMs`, then offers a new code. */
export default function ResendControl({ resendAtMs, onResend }) {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(resendAtMs);
  const { runAction, isRunning, error } = useOnlineAction(onResend);

  if (remainingSeconds > 0) {
    return (
      <AppText variant="small" color="textSecondary" align="center">
        {t('accounts.code.resendIn', { count: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('accounts.code.resend')}
        icon="refresh"
        size="small"
        variant="secondary"
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}
