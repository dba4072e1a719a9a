import PhotoViewer from '../../screens/common/photo-viewer.js';
import ReportDetail from '../../screens/common/report-detail.js';

const READER_ROLES = ['teacher', 'officer', 'reviewer'];

export const REVIEW_ROUTES = [
  { name: 'ReportDetail', component: ReportDetail, roles: READER_ROLES, isForm: true },
  {
    name: 'PhotoViewer',
    component: PhotoViewer,
    roles: READER_ROLES,
    // From iOS 26 a swipe anywhere goes back, which conflicts with panning a zoomed photo.
    options: { fullScreenGestureEnabled: false },
  },
];
