import { isConnectionError } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { useFormatter } from '../hooks/useFormatter.js';
import Notice from './Notice.js';

/** Gives the age of a query's data when it could not be refreshed; otherwise nothing. */
export default function SavedDataNotice({ query: { error, savedAtMs, refetch } }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const getErrorMessage = useErrorMessage();
  if (!error || !savedAtMs) return null;

  return (
    <Notice
      tone="neutral"
      icon="history"
      title={t('query.savedData', { age: formatAge(savedAtMs) })}
      message={isConnectionError(error.code) ? null : getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onPress={refetch}
    />
  );
}
