import { createAdminService } from './firebase/admin.js';
import { createAreasService } from './firebase/areas.js';
import { resetConnectionWhenStale } from './firebase/connection.js';
import { createImportsService } from './firebase/imports.js';
import { createReportsService } from './firebase/reports.js';
import { createReviewsService } from './firebase/reviews.js';
import { createStatsService } from './firebase/stats.js';
import { createOutboxServices } from './outbox/index.js';
import { createPreferences } from './preferences.js';
import { createSchoolServices } from './schools/index.js';
import { createSessionServices } from './session/index.js';

/** Builds everything that `useServices()` returns from a Firebase client and device adapters. */
export function createServices({ firebase, device }) {
  // Subscribed first, so that the connection is reset before other listeners use it.
  resetConnectionWhenStale(firebase, device);

  const sessionServices = createSessionServices({ firebase, device });
  const { session } = sessionServices;
  return {
    ...device,
    ...sessionServices,
    ...createOutboxServices({ firebase, device, session }),
    ...createSchoolServices({ firebase, device }),
    admin: createAdminService(firebase),
    areas: createAreasService(firebase),
    imports: createImportsService(firebase),
    preferences: createPreferences(device),
    reports: createReportsService(firebase),
    reviews: createReviewsService(firebase),
    stats: createStatsService(firebase),
  };
}
