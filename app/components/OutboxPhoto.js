import { useGetOutboxPhotoUriQuery } from '../store/photos-api.js';
import PhotoFrame from './PhotoFrame.js';

/** The thumbnail of an outbox item. */
export default function OutboxPhoto({ item }) {
  const { currentData, isError } = useGetOutboxPhotoUriQuery(item.photoPath);
  return <PhotoFrame uri={currentData} hasError={isError} />;
}
