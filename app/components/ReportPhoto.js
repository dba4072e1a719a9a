import { useReportPhoto } from '../hooks/reports/useReportPhoto.js';
import PhotoFrame from './PhotoFrame.js';

/** A received report's photo. On a slow or absent connection, its thumbnail shows in its place. */
export default function ReportPhoto({ photoKey, size = 'thumbnail', ...frameProps }) {
  const { uri, error } = useReportPhoto(photoKey, size);
  const thumbnail = useReportPhoto(size === 'full' ? photoKey : null, 'thumbnail');
  return (
    <PhotoFrame uri={uri ?? thumbnail.uri} hasError={Boolean(error)} size={size} {...frameProps} />
  );
}
