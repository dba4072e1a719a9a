import ShortcutGrid from '../../../components/ShortcutGrid.js';

const SHORTCUTS = [
  { labelKey: 'admin.schools.add', icon: 'school-outline', routeName: 'SchoolForm' },
  { labelKey: 'admin.users.add', icon: 'account-plus-outline', routeName: 'NewUser' },
  { labelKey: 'admin.areas.title', icon: 'map-outline', routeName: 'Areas' },
  {
    labelKey: 'admin.home.importSchools',
    icon: 'file-upload-outline',
    routeName: 'Import',
    params: { subject: 'schools' },
  },
  {
    labelKey: 'admin.home.importUsers',
    icon: 'account-multiple-plus-outline',
    routeName: 'Import',
    params: { subject: 'users' },
  },
  { labelKey: 'admin.audit.title', icon: 'history', routeName: 'AuditLog' },
];

/** The grid of shortcuts on the admin's home. */
export default function QuickActions() {
  return <ShortcutGrid shortcuts={SHORTCUTS} />;
}
