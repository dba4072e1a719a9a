import FindSchool from '../../screens/reviewer/find-school.js';
import FollowUp from '../../screens/reviewer/follow-up.js';
import LatestReports from '../../screens/reviewer/latest-reports.js';
import MonthlyReport from '../../screens/reviewer/monthly-report.js';
import Ranking from '../../screens/reviewer/ranking.js';

export const DASHBOARD_ROUTES = [
  { name: 'FindSchool', component: FindSchool, roles: ['reviewer'] },
  { name: 'FollowUp', component: FollowUp, roles: ['reviewer'] },
  { name: 'LatestReports', component: LatestReports, roles: ['reviewer'] },
  { name: 'MonthlyReport', component: MonthlyReport, roles: ['reviewer'] },
  { name: 'Ranking', component: Ranking, roles: ['reviewer'] },
];
