import { useReportPhoto } from '../hooks/useReportPhoto.js';
import PhotoFrame from './PhotoFrame.js';

/** A received report's photo, from the cache or the server. */
export default function ReportPhoto({ photoKey, size = 'thumbnail', ...frameProps }) {
  const { uri, error } = useReportPhoto(photoKey, size);
  return <PhotoFrame uri={uri} hasError={Boolean(error)} size={size} {...frameProps} />;
}
