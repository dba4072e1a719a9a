import { skipToken } from '@reduxjs/toolkit/query';

import { useGetReportPhotoUriQuery } from '../../store/photos-api.js';
import { useCurrentUser } from '../useCurrentUser.js';

/** Returns the local `uri` of a received report's photo; `size` is 'thumbnail' or 'full'. */
export function useReportPhoto(photoKey, size) {
  const uid = useCurrentUser().id;
  const { currentData, error, isFetching, refetch } = useGetReportPhotoUriQuery(
    photoKey ? { uid, photoKey, size } : skipToken,
  );
  return { uri: currentData, error: isFetching ? undefined : error, refetch };
}
