import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';

import { getPhotoKey } from '@pathchitra/functions/domain';
import sharp from 'sharp';

import { createJpeg } from './jpeg.js';

/** Defines the tests that every MediaStore passes. `getSubject()` returns `{ mediaStore, files, uid }`. */
export function defineMediaStoreContract(getSubject) {
  let mediaStore;
  let files;
  let key;

  beforeEach(() => {
    const subject = getSubject();
    ({ mediaStore, files } = subject);
    key = getPhotoKey(subject.uid, randomUUID());
  });

  async function putPhoto({ width }) {
    await files.writeBytes('photo.jpg', await createJpeg({ width }));
    return mediaStore.put(key, 'photo.jpg');
  }

  it('returns the key from put', async () => {
    assert.deepEqual(await putPhoto({ width: 640 }), { photoKey: key });
  });

  it('keeps the first photo of a key', async () => {
    await putPhoto({ width: 640 });
    await putPhoto({ width: 320 });
    assert.equal((await sharp(await mediaStore.get(key)).metadata()).width, 640);
  });

  it('fails to put a file that does not exist', async () => {
    await assert.rejects(mediaStore.put(key, 'missing.jpg'), { code: 'local_photo_missing' });
  });

  it('has no photo after remove', async () => {
    await putPhoto({ width: 640 });
    await mediaStore.remove(key);
    await assert.rejects(mediaStore.get(key), { code: 'not_found' });
  });

  it('removes an unknown key without an error', async () => {
    await assert.doesNotReject(mediaStore.remove(key));
  });

  it('gives a URL whose path ends with the key', () => {
    assert.ok(decodeURIComponent(new URL(mediaStore.urlFor(key)).pathname).endsWith(key));
  });
}
