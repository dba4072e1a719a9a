import { createOutbox } from '../../../app/services/outbox/outbox.js';
import { createPhotoCache } from '../../../app/services/outbox/photo-cache.js';
import { createMemoryFiles } from '../../support/memory-files.js';
import {
  createMemoryServer,
  createServerClients,
} from '../../support/outbox-fakes/memory-server.js';
import { OFFLINE_ERROR } from '../support/errors.js';

/**
 * Returns the real outbox and photo cache on memory files. `reportServer` is an in-memory server,
 * which is unreachable while `network` is offline.
 */
export function createOutboxFakes({ session, ...device }) {
  const files = createMemoryFiles();
  const reportServer = createMemoryServer();
  const getUid = () => session.getState().user?.id;

  async function sendRequest(name, ...parameters) {
    if (device.network.getState() === false) throw OFFLINE_ERROR;
    return reportServer.handlers[name](getUid(), ...parameters);
  }

  const clients = createServerClients({ files, getUid, sendRequest });
  const mediaStore = { ...clients.mediaStore, get: async () => Uint8Array.of(0xff, 0xd8) };
  const photoCache = createPhotoCache({ cacheFiles: files.cache, mediaStore });
  const outbox = createOutbox({ ...clients, device: { ...device, files }, session, photoCache });
  return { files, mediaStore, photoCache, outbox, reportServer };
}
