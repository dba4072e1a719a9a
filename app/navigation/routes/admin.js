import AreasScreen from '../../screens/admin/areas.js';
import AuditLogScreen from '../../screens/admin/audit-log.js';
import DiagnosticsScreen from '../../screens/admin/diagnostics.js';
import FilteredSchoolsScreen from '../../screens/admin/filtered-schools.js';
import NewUserScreen from '../../screens/admin/new-user.js';
import PasswordResetScreen from '../../screens/admin/password-reset.js';
import SchoolFormScreen from '../../screens/admin/school-form.js';
import SchoolRecordScreen from '../../screens/admin/school-record.js';
import UpazilaFormScreen from '../../screens/admin/upazila-form.js';
import UserProfileScreen from '../../screens/admin/user-profile.js';
import UserRecordScreen from '../../screens/admin/user-record.js';
import UserTransferScreen from '../../screens/admin/user-transfer.js';

const roles = ['admin'];

export const ADMIN_ROUTES = [
  { name: 'Areas', component: AreasScreen, roles },
  { name: 'AuditLog', component: AuditLogScreen, roles },
  { name: 'Diagnostics', component: DiagnosticsScreen, roles },
  { name: 'FilteredSchools', component: FilteredSchoolsScreen, roles },
  { name: 'SchoolRecord', component: SchoolRecordScreen, roles },
  { name: 'UserRecord', component: UserRecordScreen, roles },
  { name: 'NewUser', component: NewUserScreen, roles, isForm: true },
  { name: 'PasswordReset', component: PasswordResetScreen, roles, isForm: true },
  { name: 'SchoolForm', component: SchoolFormScreen, roles, isForm: true },
  { name: 'UpazilaForm', component: UpazilaFormScreen, roles, isForm: true },
  { name: 'UserProfile', component: UserProfileScreen, roles, isForm: true },
  { name: 'UserTransfer', component: UserTransferScreen, roles, isForm: true },
];
