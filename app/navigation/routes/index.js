import { ROLES } from '@pathchitra/functions/domain';

import Deactivated from '../../screens/auth/deactivated.js';
import SignIn from '../../screens/auth/sign-in.js';
import RoleTabs from '../RoleTabs.js';
import { ACCOUNTS_ROUTES } from './accounts.js';
import { ADMIN_ROUTES } from './admin.js';
import { CAPTURE_ROUTES } from './capture.js';
import { DASHBOARD_ROUTES } from './dashboard.js';
import { IMPORTS_ROUTES } from './imports.js';
import { OFFICER_ROUTES } from './officer.js';
import { OUTBOX_ROUTES } from './outbox.js';
import { REVIEW_ROUTES } from './review.js';

/**
 * The root stack. `roles` holds user roles, 'signedOut' or 'deactivated', and each opens on its
 * first route. The no-internet dialog never opens by itself over a route with `isForm`.
 */
export const ROUTES = [
  { name: 'SignIn', component: SignIn, roles: ['signedOut'], isForm: true },
  { name: 'Deactivated', component: Deactivated, roles: ['deactivated'] },
  { name: 'Tabs', component: RoleTabs, roles: ROLES },
  ...ACCOUNTS_ROUTES,
  ...ADMIN_ROUTES,
  ...CAPTURE_ROUTES,
  ...DASHBOARD_ROUTES,
  ...IMPORTS_ROUTES,
  ...OFFICER_ROUTES,
  ...OUTBOX_ROUTES,
  ...REVIEW_ROUTES,
];
