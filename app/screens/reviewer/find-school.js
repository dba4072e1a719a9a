import { useTranslation } from 'react-i18next';

import EiinSearch from '../../components/EiinSearch.js';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';

/** A reviewer's search for a school by its institution number. */
export default function FindSchool() {
  const { t } = useTranslation();
  return (
    <Screen title={t('dashboard.search.shortcut')}>
      <EiinSearch />
      <EmptyState
        drawing="search"
        title={t('dashboard.search.title')}
        message={t('dashboard.search.message')}
      />
    </Screen>
  );
}
