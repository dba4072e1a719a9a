import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';

/** Sends the admin's answers for a new preview, and shows a failure beside the button. */
export default function ImportQuestionFooter({ list, onContinue }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={list.error} />
      <Button label={t('common.continue')} isLoading={list.isLoading} onPress={onContinue} />
    </>
  );
}
