import Evaluation from '../../screens/officer/evaluation.js';
import SchoolDetail from '../../screens/officer/school-detail.js';
import SchoolList from '../../screens/officer/school-list.js';
import VisitReport from '../../screens/officer/visit-report.js';

export const OFFICER_ROUTES = [
  { name: 'SchoolList', component: SchoolList, roles: ['officer'] },
  { name: 'SchoolDetail', component: SchoolDetail, roles: ['officer', 'reviewer'] },
  { name: 'VisitReport', component: VisitReport, roles: ['officer'], isForm: true },
  { name: 'Evaluation', component: Evaluation, roles: ['officer'], isForm: true },
];
