import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from '../components/TabBar.js';
import { useOutbox } from '../hooks/outbox/useOutbox.js';
import { useCurrentUser } from '../hooks/useCurrentUser.js';
import AdminHome from '../screens/admin/home.js';
import Schools from '../screens/admin/schools.js';
import Users from '../screens/admin/users.js';
import Archive from '../screens/common/archive.js';
import Outbox from '../screens/common/outbox.js';
import Settings from '../screens/common/settings.js';
import OfficerHome from '../screens/officer/home.js';
import Dashboard from '../screens/reviewer/dashboard.js';
import ReviewQueue from '../screens/reviewer/review-queue.js';
import TeacherHome from '../screens/teacher/home.js';

const ARCHIVE_TAB = { name: 'Archive', component: Archive, icon: 'archive-outline' };
const OUTBOX_TAB = { name: 'Outbox', component: Outbox, icon: 'tray-arrow-up' };
const SETTINGS_TAB = { name: 'Settings', component: Settings, icon: 'cog-outline' };

const TABS_BY_ROLE = {
  teacher: [
    { name: 'Home', component: TeacherHome, icon: 'home-outline' },
    ARCHIVE_TAB,
    OUTBOX_TAB,
    SETTINGS_TAB,
  ],
  officer: [
    { name: 'Home', component: OfficerHome, icon: 'home-outline' },
    ARCHIVE_TAB,
    OUTBOX_TAB,
    SETTINGS_TAB,
  ],
  reviewer: [
    { name: 'Dashboard', component: Dashboard, icon: 'view-dashboard-outline' },
    { name: 'Review', component: ReviewQueue, icon: 'check-decagram-outline' },
    ARCHIVE_TAB,
    SETTINGS_TAB,
  ],
  admin: [
    { name: 'Home', component: AdminHome, icon: 'home-outline' },
    { name: 'Schools', component: Schools, icon: 'school-outline' },
    { name: 'Users', component: Users, icon: 'account-group-outline' },
    SETTINGS_TAB,
  ],
};

const Tab = createBottomTabNavigator();

/** The tabs of the signed-in user's role. */
export default function RoleTabs() {
  const { role } = useCurrentUser();
  const { counts } = useOutbox();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS_BY_ROLE[role].map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={{ icon: tab.icon, badgeCount: tab === OUTBOX_TAB ? counts.unsent : 0 }}
        />
      ))}
    </Tab.Navigator>
  );
}
