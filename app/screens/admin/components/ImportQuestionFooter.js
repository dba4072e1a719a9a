import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';

/** Sends the admin's answers for a new preview, and shows a failure beside the button. */
export default function ImportQuestionFooter({ importState, onContinue }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={importState.error} />
      <Button label={t('common.continue')} isLoading={importState.isLoading} onPress={onContinue} />
    </>
  );
}
