import { api } from './api.js';

export const { useListAreasQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listAreas: build.query({
      query: (scope) => (services) => services.areas.fetchAreas(scope),
      providesTags: ['Area'],
    }),
  }),
});
