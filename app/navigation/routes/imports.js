import ImportScreen from '../../screens/admin/import.js';

export const IMPORTS_ROUTES = [
  { name: 'Import', component: ImportScreen, roles: ['admin'], isForm: true },
];
