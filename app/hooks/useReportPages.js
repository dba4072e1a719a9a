import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { REPORT_PAGE_SIZE } from '../services/firebase/reports.js';
import { useListReportsInfiniteQuery } from '../store/reports-api.js';
import { usePagedQuery } from './usePagedQuery.js';

/**
 * Returns the paged query of the reports that match `filter`. It is fetched again whenever its
 * screen returns to the front, because a reviewer may have decided a report since.
 */
export function useReportPages(filter) {
  const navigation = useNavigation();
  const result = useListReportsInfiniteQuery(filter);
  const { refetch } = result;

  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);

  return usePagedQuery(['reports', filter, REPORT_PAGE_SIZE], result);
}
