import { DAY_MS } from '@pathchitra/functions/domain';

import { api, CURSOR_PAGING } from './api.js';

/** How many days of diagnostics the admin's home counts. */
export const RECENT_DIAGNOSTICS_DAY_COUNT = 7;

function defineEndpoints(build) {
  const definePagedQuery = (methodName, providesTags) =>
    build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query:
        ({ queryArg, pageParam }) =>
        ({ admin }) =>
          admin[methodName](queryArg, { cursor: pageParam }),
      providesTags,
    });

  // Tags are invalidated after a failure too: a request can be stored although its reply is lost.
  const defineMutation = (methodName, tags) =>
    build.mutation({
      query:
        (input) =>
        ({ admin }) =>
          admin[methodName](input),
      invalidatesTags: [...tags, 'Audit'],
    });

  return {
    getAdminOverview: build.query({
      query:
        () =>
        ({ admin, clock }) =>
          admin.fetchOverview({
            diagnosticsSinceMs: clock.now() - RECENT_DIAGNOSTICS_DAY_COUNT * DAY_MS,
          }),
      providesTags: ['School', 'User'],
    }),
    getRegisteredSchool: build.query({
      query: (schoolId) => (services) => services.admin.fetchSchool(schoolId),
      providesTags: ['School'],
    }),
    getUser: build.query({
      query: (userId) => (services) => services.admin.fetchUser(userId),
      providesTags: ['User'],
    }),
    listRegisteredSchools: definePagedQuery('fetchSchoolPage', ['School']),
    listUsers: definePagedQuery('fetchUserPage', ['User', 'School']),
    listAuditEntries: definePagedQuery('fetchAuditPage', ['Audit']),
    listDiagnostics: definePagedQuery('fetchDiagnosticsPage', []),

    createSchool: defineMutation('createSchool', ['School', 'Area']),
    updateSchool: defineMutation('updateSchool', ['School', 'Area']),
    setSchoolClosed: defineMutation('setSchoolClosed', ['School', 'Area']),
    createUpazila: defineMutation('createUpazila', ['Area']),
    renameUpazila: defineMutation('renameUpazila', ['Area']),
    createUser: defineMutation('createUser', ['User', 'School']),
    updateUser: defineMutation('updateUser', ['User', 'School']),
    setUserActive: defineMutation('setUserActive', ['User', 'School']),
    resetUserPassword: defineMutation('resetUserPassword', []),
  };
}

export const {
  useCreateSchoolMutation,
  useCreateUpazilaMutation,
  useCreateUserMutation,
  useGetAdminOverviewQuery,
  useGetRegisteredSchoolQuery,
  useGetUserQuery,
  useListAuditEntriesInfiniteQuery,
  useListDiagnosticsInfiniteQuery,
  useListRegisteredSchoolsInfiniteQuery,
  useListUsersInfiniteQuery,
  useRenameUpazilaMutation,
  useResetUserPasswordMutation,
  useSetSchoolClosedMutation,
  useSetUserActiveMutation,
  useUpdateSchoolMutation,
  useUpdateUserMutation,
} = api.injectEndpoints({ endpoints: defineEndpoints });
