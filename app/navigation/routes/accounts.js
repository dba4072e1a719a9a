import { ROLES } from '@pathchitra/functions/domain';

import ChangePassword from '../../screens/auth/change-password.js';
import CodeSignIn from '../../screens/auth/code-sign-in.js';
import SignInAgain from '../../screens/auth/sign-in-again.js';
import Help from '../../screens/common/help.js';

export const ACCOUNTS_ROUTES = [
  {
    name: 'CodeSignIn',
    component: CodeSignIn,
    roles: [...ROLES, 'deactivated', 'signedOut'],
    isForm: true,
  },
  { name: 'SignInAgain', component: SignInAgain, roles: [...ROLES, 'deactivated'], isForm: true },
  { name: 'ChangePassword', component: ChangePassword, roles: ROLES, isForm: true },
  { name: 'Help', component: Help, roles: [...ROLES, 'signedOut'] },
];
