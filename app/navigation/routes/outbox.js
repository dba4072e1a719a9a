import Confirmation from '../../screens/common/confirmation.js';

export const OUTBOX_ROUTES = [
  // It shows its own no-internet dialog, so the one for a dropped connection is suppressed.
  { name: 'Confirmation', component: Confirmation, roles: ['teacher', 'officer'], isForm: true },
];
