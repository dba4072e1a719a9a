import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState.js';
import QueryList from '../../components/QueryList.js';
import ReportRow from '../../components/ReportRow.js';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import TabScreen from '../../components/TabScreen.js';
import { useReportPages } from '../../hooks/reports/useReportPages.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import {
  buildArchiveFilter,
  EMPTY_ARCHIVE_SELECTION,
  listArchiveScopes,
} from '../../utils/archive-filter.js';
import ArchiveFilters from './components/ArchiveFilters.js';

/** Past reports: as a tab, the user's own or their area's; pushed with a `school`, that school's. */
export default function Archive({ navigation, route }) {
  const school = route.params?.school;
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const user = useCurrentUser();
  const scopes = listArchiveScopes(user.role, school);
  const [scope, setScope] = useState(scopes[0]);
  const [selection, setSelection] = useState(EMPTY_ARCHIVE_SELECTION);
  const query = useReportPages(buildArchiveFilter({ scope, user, school, selection }));
  const isOwnWork = scope === 'ownReports' || scope === 'ownVisits';
  const Frame = school ? Screen : TabScreen;

  function selectScope(nextScope) {
    setScope(nextScope);
    setSelection({ ...selection, type: null });
  }

  function getSubtitle() {
    if (school) return getName(school);
    return scopes.length === 1 ? t(`capture.archive.${scope}`) : undefined;
  }

  function getRowDetail({ authorName, contentType }) {
    if (scope === 'ownReports') return t(`reports.contentType.${contentType}`);
    return scope === 'school' ? authorName : null;
  }

  const header = (
    <>
      {scopes.length > 1 && (
        <SegmentedControl
          aria-label={t('capture.archive.scope')}
          options={scopes.map((value) => ({ value, label: t(`capture.archive.${value}`) }))}
          value={scope}
          onChange={selectScope}
        />
      )}
      <ArchiveFilters scope={scope} value={selection} onChange={setSelection} />
    </>
  );

  const empty = Object.values(selection).some(Boolean) ? (
    <EmptyState
      drawing="search"
      title={t('capture.archive.noMatchTitle')}
      message={t('capture.archive.noMatchMessage')}
      actionLabel={t('capture.archive.clearFilters')}
      onAction={() => setSelection(EMPTY_ARCHIVE_SELECTION)}
    />
  ) : (
    <EmptyState
      drawing="archive"
      title={t('capture.archive.emptyTitle')}
      message={t(`capture.archive.emptyMessage.${scope}`)}
      actionLabel={isOwnWork ? t('capture.archive.goHome') : undefined}
      onAction={() => navigation.navigate('Home')}
    />
  );

  return (
    <Frame title={t('tabs.Archive')} subtitle={getSubtitle()} isScrollable={false}>
      <QueryList
        query={query}
        header={header}
        empty={empty}
        renderItem={({ item }) => (
          <ReportRow
            report={item}
            showsSchool={scope === 'ownVisits' || scope === 'ownArea'}
            detail={getRowDetail(item)}
          />
        )}
      />
    </Frame>
  );
}
