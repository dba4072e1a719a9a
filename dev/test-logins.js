// Fictional accounts. They exist only on the emulators, where the seed creates them.

export const TEST_PASSWORD = 'pathchitra-dev';

export const TEST_LOGINS = [
  { username: 'teacher', phone: '+8801712345678', role: 'teacher', name: 'Rahima Khatun' },
  { username: 'teacher2', phone: '+8801700000002', role: 'teacher', name: 'Subrata Saha' },
  { username: 'officer', phone: '+8801700000003', role: 'officer', name: 'Kamrul Hasan' },
  { username: 'reviewer', phone: '+8801700000004', role: 'reviewer', name: 'Mahbub Alam' },
  { username: 'national', phone: '+8801700000005', role: 'reviewer', name: 'Nasrin Sultana' },
  { username: 'admin', phone: '+8801700000006', role: 'admin', name: 'Farzana Haque' },
];
