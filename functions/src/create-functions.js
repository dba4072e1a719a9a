import { setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '../domain/index.js';
import { createAccountFunctions } from './accounts/functions.js';
import { createContext } from './context.js';
import { createImportFunctions } from './imports/functions.js';
import { createPhotoFunctions } from './photos/functions.js';
import { createReportFunctions } from './reports/functions.js';
import { createSchoolStatsFunctions } from './school-stats/functions.js';
import { createSchoolFunctions } from './schools/functions.js';
import { createSignInFunctions } from './sign-in/functions.js';
import { createStatsFunctions } from './stats/functions.js';

/** Returns every Cloud Function by name, bound to `services` (see `createContext`). */
export function createFunctions(services) {
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 20 });
  const context = createContext(services);
  return {
    ...createAccountFunctions(context),
    ...createImportFunctions(context),
    ...createPhotoFunctions(context),
    ...createReportFunctions(context),
    ...createSchoolFunctions(context),
    ...createSchoolStatsFunctions(context),
    ...createSignInFunctions(context),
    ...createStatsFunctions(context),
  };
}
