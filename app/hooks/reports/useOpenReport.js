import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { teacherApi } from '../../store/teacher-api.js';
import { useCurrentUser } from '../useCurrentUser.js';

/** Returns the function that opens a report. A teacher's own flagged report then stops being new. */
export function useOpenReport() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const uid = useCurrentUser().id;

  return function openReport(report) {
    if (report.status === 'flagged' && report.teacherId === uid) {
      dispatch(teacherApi.endpoints.markFlagSeen.initiate(report, { track: false }));
    }
    navigation.navigate('ReportDetail', { kind: report.kind, reportId: report.id, report });
  };
}
