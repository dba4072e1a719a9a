import Archive from '../../screens/common/archive.js';
import Capture from '../../screens/common/capture.js';
import ClassDetails from '../../screens/teacher/class-details.js';

export const CAPTURE_ROUTES = [
  { name: 'Capture', component: Capture, roles: ['teacher', 'officer'], isForm: true },
  { name: 'ClassDetails', component: ClassDetails, roles: ['teacher'], isForm: true },
  { name: 'SchoolArchive', component: Archive, roles: ['officer', 'reviewer'] },
];
