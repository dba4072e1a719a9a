import { api } from './api.js';

const officerApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSchoolEntry: build.query({
      query: (schoolId) => (services) => services.schools.fetchSchool(schoolId),
      providesTags: ['School'],
    }),
    // The saved schools answer first: a weak signal would otherwise delay every search.
    findSchoolByEiin: build.mutation({
      query:
        ({ uid, eiin }) =>
        async ({ schoolCache, schools }) =>
          (await schoolCache.getUserCache(uid).findByEiin(eiin)) ?? schools.fetchSchoolByEiin(eiin),
    }),
    getLastVisit: build.query({
      query:
        ({ uid, school }) =>
        ({ schoolCache }) =>
          schoolCache.getUserCache(uid).loadLastVisit(school),
    }),
  }),
});

export const { useFindSchoolByEiinMutation, useGetLastVisitQuery, useGetSchoolEntryQuery } =
  officerApi;
