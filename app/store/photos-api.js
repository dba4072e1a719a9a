import { CodedError } from '@pathchitra/functions/domain';

import { api } from './api.js';

export const { useGetReportPhotoUriQuery, useGetOutboxPhotoUriQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getReportPhotoUri: build.query({
      query: (photo) => (services) => services.photoCache.getPhotoUri(photo),
    }),
    getOutboxPhotoUri: build.query({
      query: (photoPath) => async (services) => {
        const uri = await services.files.getUri(photoPath);
        if (!uri) throw new CodedError('local_photo_missing', `No file has path ${photoPath}.`);
        return uri;
      },
    }),
  }),
});
