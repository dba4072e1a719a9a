import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';

/** The empty result of a search or filter. `onClear` adds the button that removes them. */
export default function NoMatches({ message, onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="search"
      title={t('admin.search.noMatches')}
      message={message ?? t('admin.search.checkFilters')}
      actionLabel={onClear && t('admin.search.clear')}
      onAction={onClear}
    />
  );
}
