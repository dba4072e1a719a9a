import Archive from '../../screens/common/archive.js';
import Capture from '../../screens/common/capture.js';
import ClassDetails from '../../screens/teacher/class-details.js';

export const CAPTURE_ROUTES = [
  { name: 'Capture', component: Capture, roles: ['teacher', 'officer'], isForm: true },
  // An officer can still hold a draft from their time as a teacher.
  { name: 'ClassDetails', component: ClassDetails, roles: ['teacher', 'officer'], isForm: true },
  { name: 'SchoolArchive', component: Archive, roles: ['officer', 'reviewer'] },
];
