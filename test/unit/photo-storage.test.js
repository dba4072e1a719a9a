import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach, describe, it } from 'node:test';

import { PHOTO_LIMITS } from '@pathchitra/functions/domain';
import pMap from 'p-map';

import { createDirectoryPhotoStorage } from '../../dev/stand-ins/directory-photo-storage.js';
import { createPhotoServices } from '../../functions/src/photos/production-services.js';
import { startLoopbackServer } from '../support/loopback-server.js';
import { createTestS3Storage } from '../support/storage-server.js';

const S3_PAGE_SIZE = 1000;
const BYTES = Buffer.from('photo');

const endpoint = process.env.TEST_S3_ENDPOINT;
const directory = await mkdtemp(path.join(tmpdir(), 'pathchitra-photos-'));
after(() => rm(directory, { recursive: true }));

function definePhotoStorageContract(storage) {
  let prefix;
  let key;
  beforeEach(() => {
    prefix = `${randomUUID()}/`;
    key = `${prefix}report/full.jpg`;
  });

  it('returns the bytes of the largest photo unchanged', async () => {
    const bytes = randomBytes(PHOTO_LIMITS.maxBytes);
    await storage.putObject(key, bytes);
    assert.ok((await storage.getObject(key)).equals(bytes));
  });

  it('returns null for an unknown key', async () => {
    assert.equal(await storage.getObject(key), null);
  });

  it('replaces the object of a key', async () => {
    await storage.putObject(key, Buffer.from('earlier photo'));
    await storage.putObject(key, BYTES);
    assert.deepEqual(await storage.getObject(key), BYTES);
  });

  it('has no object after removeObject', async () => {
    await storage.putObject(key, BYTES);
    await storage.removeObject(key);
    assert.equal(await storage.getObject(key), null);
  });

  it('removes an unknown key without an error', async () => {
    await assert.doesNotReject(storage.removeObject(key));
  });

  it('lists only the keys of a prefix', async () => {
    await storage.putObject(key, BYTES);
    await storage.putObject(`other-${key}`, BYTES);
    assert.deepEqual(await storage.listKeys(prefix), [key]);
  });

  it('lists nothing for an unused prefix', async () => {
    assert.deepEqual(await storage.listKeys(prefix), []);
  });
}

describe('the directory photo storage', () => {
  definePhotoStorageContract(createDirectoryPhotoStorage(directory));
});

const skip = !endpoint && 'TEST_S3_ENDPOINT is not set';

describe('the S3 photo storage on a real server', { skip }, () => {
  const storage = createTestS3Storage({ endpoint });
  definePhotoStorageContract(storage);

  it('lists more keys than fit one page', async () => {
    const prefix = `${randomUUID()}/`;
    const keys = Array.from({ length: S3_PAGE_SIZE + 1 }, (_, index) => `${prefix}${index}`);
    await pMap(keys, (key) => storage.putObject(key, BYTES), { concurrency: 16 });
    assert.deepEqual(new Set(await storage.listKeys(prefix)), new Set(keys));
  });

  it('does not report a wrong secret as a missing photo', async () => {
    const misconfiguredStorage = createTestS3Storage({ endpoint, secretAccessKey: 'wrong' });
    await assert.rejects(misconfiguredStorage.getObject('key'), { name: 'SignatureDoesNotMatch' });
  });

  it('does not report a wrong bucket as a missing photo', async () => {
    const misconfiguredStorage = createTestS3Storage({ endpoint, bucket: 'unknown-bucket' });
    await assert.rejects(misconfiguredStorage.getObject('key'), { name: 'NoSuchBucket' });
  });
});

describe('the S3 photo storage', { timeout: 60_000 }, () => {
  async function connectToServer(t, handleRequest, timeoutMs) {
    const port = await startLoopbackServer(t, handleRequest);
    return createTestS3Storage({ endpoint: `http://127.0.0.1:${port}`, timeoutMs });
  }

  it('times out when the server never responds', async (t) => {
    const storage = await connectToServer(t, () => {}, 200);
    await assert.rejects(storage.putObject('key', BYTES), { name: 'AbortError' });
  });

  it('times out when a download stalls', async (t) => {
    const sendPartialBody = (request, response) =>
      response.writeHead(200, { 'Content-Length': BYTES.length + 1 }).write(BYTES);
    const storage = await connectToServer(t, sendPartialBody, 200);
    await assert.rejects(storage.getObject('key'), /aborted/);
  });

  it('retries a request that the server could not serve', async (t) => {
    const statuses = [503, 200];
    const storage = await connectToServer(t, (request, response) =>
      response.writeHead(statuses.shift()).end(),
    );
    await storage.putObject('key', BYTES);
    assert.deepEqual(statuses, []);
  });

  it("addresses and signs a request with the deployment's settings", async (t) => {
    let receivedRequest;
    const port = await startLoopbackServer(t, (request, response) => {
      receivedRequest = request;
      response.end();
    });
    Object.assign(process.env, {
      PHOTO_STORAGE_ENDPOINT: `http://127.0.0.1:${port}`,
      PHOTO_STORAGE_REGION: 'dhaka-1',
      PHOTO_STORAGE_BUCKET: 'photos',
      PHOTO_STORAGE_ACCESS_KEY_ID: 'key-id',
      PHOTO_STORAGE_SECRET_ACCESS_KEY: 'secret',
    });
    await createPhotoServices().photoStorage.putObject('key', BYTES);
    assert.match(receivedRequest.url, /^\/photos\/key\b/);
    assert.match(receivedRequest.headers.authorization, /Credential=key-id\/\d+\/dhaka-1\//);
  });

  it('sends no checksum header, which some compatible servers reject', async (t) => {
    let headerNames;
    const storage = await connectToServer(t, (request, response) => {
      headerNames = Object.keys(request.headers);
      response.end();
    });
    await storage.putObject('key', BYTES);
    assert.doesNotMatch(headerNames.join(), /checksum/);
  });
});
