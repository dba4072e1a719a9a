import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';

import { createMediaStore } from '../../../app/services/outbox/media-store.js';
import { createPhotoCache } from '../../../app/services/outbox/photo-cache.js';
import { createDirectoryMediaStore } from '../../../dev/stand-ins/directory-media-store.js';
import { replyWithOperatorPage, startLoopbackServer } from '../../support/loopback-server.js';
import { defineMediaStoreContract } from '../../support/media-store-contract.js';
import { createMemoryFiles } from '../../support/memory-files.js';

describe('the directory MediaStore', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'media-store-'));
  const files = createMemoryFiles();
  const mediaStore = createDirectoryMediaStore({ directory, files });
  after(() => rmSync(directory, { recursive: true }));

  defineMediaStoreContract(() => ({ mediaStore, files, uid: 'teacher-a' }));
});

describe('the HTTP MediaStore', () => {
  async function connectMediaStore(t, handleRequest, options) {
    const port = await startLoopbackServer(t, handleRequest);
    const files = createMemoryFiles();
    await files.writeBytes('photo.jpg', Uint8Array.of(1));
    const firebase = {
      functionsUrl: `http://127.0.0.1:${port}`,
      getIdToken: async () => 'id-token',
    };
    return createMediaStore({ firebase, files, ...options });
  }

  it('sends the ID token in a header and not in the URL', async (t) => {
    const requests = [];
    const mediaStore = await connectMediaStore(t, ({ url, headers }, response) => {
      requests.push([url, headers.authorization]);
      response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end();
    });
    await mediaStore.get('a/1', 'thumbnail');
    assert.deepEqual(requests, [['/photos/a/1?size=thumbnail', 'Bearer id-token']]);
  });

  it('times out when the server accepts the connection and never responds', async (t) => {
    const mediaStore = await connectMediaStore(t, () => {}, { photoTimeoutMs: 50 });
    await assert.rejects(mediaStore.put('a/1', 'photo.jpg'), { code: 'timeout' });
  });

  it('does not accept an HTML page as an acknowledged upload', async (t) => {
    const mediaStore = await connectMediaStore(t, replyWithOperatorPage);
    await assert.rejects(mediaStore.put('a/1', 'photo.jpg'), { code: 'network_unavailable' });
  });

  it('does not accept an HTML page as a photo', async (t) => {
    const mediaStore = await connectMediaStore(t, replyWithOperatorPage);
    await assert.rejects(mediaStore.get('a/1'), { code: 'network_unavailable' });
  });

  for (const [status, code] of [
    [429, 'rate_limited'],
    [502, 'server_error'],
  ]) {
    it(`reports status ${status} without an error body as ${code}`, async (t) => {
      const mediaStore = await connectMediaStore(t, (request, response) =>
        response.writeHead(status).end(),
      );
      await assert.rejects(mediaStore.put('a/1', 'photo.jpg'), { code });
    });
  }
});

describe('the photo cache', () => {
  const THUMBNAIL = { uid: 'reader-a', photoKey: 'a/1', size: 'thumbnail' };

  function createCache(t) {
    const fileTable = new Map();
    const downloadPhoto = t.mock.fn(async () => new Uint8Array(100));
    const photoCache = createPhotoCache({
      cacheFiles: createMemoryFiles({ table: fileTable }).cache,
      mediaStore: { get: downloadPhoto },
      maxBytes: { thumbnail: 1000, full: 1000 },
    });
    async function openFullPhotos(count) {
      for (let index = 0; index < count; index += 1) {
        await photoCache.getPhotoUri({ uid: 'reader-a', photoKey: `a/${index}`, size: 'full' });
      }
    }
    return { photoCache, fileTable, downloadPhoto, openFullPhotos };
  }

  it('serves a photo again without the network', async (t) => {
    const { photoCache, downloadPhoto } = createCache(t);
    const expectedUri = await photoCache.getPhotoUri(THUMBNAIL);
    downloadPhoto.mock.mockImplementation(() => Promise.reject(new Error('Offline')));
    assert.equal(await photoCache.getPhotoUri(THUMBNAIL), expectedUri);
  });

  it('downloads a photo again for another user of the phone', async (t) => {
    const { photoCache, downloadPhoto } = createCache(t);
    await photoCache.getPhotoUri(THUMBNAIL);
    await photoCache.getPhotoUri({ ...THUMBNAIL, uid: 'reader-b' });
    assert.equal(downloadPhoto.mock.callCount(), 2);
  });

  it('evicts the oldest photos to stay within its limit', async (t) => {
    const { fileTable, openFullPhotos } = createCache(t);
    await openFullPhotos(30);
    const cachedIndexes = [...fileTable.keys()].map((key) => Number(key.match(/(\d+)\.jpg$/)[1]));
    assert.deepEqual(cachedIndexes, [20, 21, 22, 23, 24, 25, 26, 27, 28, 29]);
  });

  it('never evicts a thumbnail for a full photo', async (t) => {
    const { photoCache, fileTable, openFullPhotos } = createCache(t);
    await photoCache.getPhotoUri(THUMBNAIL);
    await openFullPhotos(30);
    assert.ok(fileTable.has('cache/photos/reader-a/thumbnail/a_1.jpg'));
  });
});
