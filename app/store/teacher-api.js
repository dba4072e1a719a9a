import {
  addSeenFlag,
  readOwnSchool,
  readSeenFlagIds,
  writeOwnSchool,
} from '../services/teacher-storage.js';
import { ignoreError } from '../utils/ignore-error.js';
import { api } from './api.js';

async function fetchOwnSchool({ schools, storage }, { uid, schoolId }) {
  const school = schoolId ? await schools.fetchSchool(schoolId) : null;
  // A full disk only costs the offline copy.
  await writeOwnSchool(storage, uid, school).catch(ignoreError);
  return school;
}

export const teacherApi = api.enhanceEndpoints({ addTagTypes: ['SeenFlag'] }).injectEndpoints({
  endpoints: (build) => ({
    getOwnSchool: build.query({
      query: (assignment) => (services) => fetchOwnSchool(services, assignment),
      providesTags: ['School'],
    }),
    getStoredOwnSchool: build.query({
      query: (assignment) => (services) => readOwnSchool(services.storage, assignment),
    }),
    listSeenFlagIds: build.query({
      query: (uid) => (services) => readSeenFlagIds(services.storage, uid),
      providesTags: ['SeenFlag'],
    }),
    markFlagSeen: build.mutation({
      query: (report) => (services) => addSeenFlag(services.storage, report.teacherId, report),
      invalidatesTags: ['SeenFlag'],
    }),
  }),
});

export const { useGetOwnSchoolQuery, useGetStoredOwnSchoolQuery, useListSeenFlagIdsQuery } =
  teacherApi;
