import { createReportGateway } from '../firebase/report-gateway.js';
import { createMediaStore } from './media-store.js';
import { createOutbox } from './outbox.js';
import { createPhotoCache } from './photo-cache.js';

/** Returns the `mediaStore`, `photoCache` and `outbox` services. */
export function createOutboxServices({ firebase, device, session }) {
  const gateway = createReportGateway(firebase);
  const mediaStore = createMediaStore({ firebase, files: device.files });
  const photoCache = createPhotoCache({ cacheFiles: device.files.cache, mediaStore });
  const outbox = createOutbox({ device, session, gateway, mediaStore, photoCache });
  return { mediaStore, photoCache, outbox };
}
