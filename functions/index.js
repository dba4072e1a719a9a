import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from './src/create-functions.js';
import { createPhotoServices } from './src/photos/production-services.js';
import { createSignInServices } from './src/sign-in/production-services.js';

initializeApp();

const photoServices = createPhotoServices();
const signInServices = createSignInServices();

export const {
  adoptVisitLocation,
  cleanUpUploads,
  createSchool,
  createUpazila,
  createUser,
  importRows,
  issueLoginCode,
  listSchoolStats,
  photos,
  previewImport,
  renameUpazila,
  resetUserPassword,
  reviewReports,
  rollUpDailyStats,
  rollUpMonthlyStats,
  rollUpWeeklyStats,
  setSchoolClosed,
  setUserActive,
  submitReport,
  updateSchool,
  updateUser,
  verifyLoginCode,
  verifyPhonePassword,
} = createFunctions({
  clock: { now: Date.now },
  ...photoServices,
  ...signInServices,
  secrets: { ...photoServices.secrets, ...signInServices.secrets },
});
