import { CodedError } from '@pathchitra/functions/domain';

import { REQUEST_TIMEOUT_MS, runRequest } from '../firebase/requests.js';
import { runStorageOperation } from '../storage-operation.js';

// A 400 kB photo takes about 100 s on a 32 kbit/s 2G link.
const PHOTO_TIMEOUT_MS = 120_000;

/** Returns the bytes of a photo in the document directory. Throws `local_photo_missing`. */
export async function readLocalPhoto(files, localPath) {
  const bytes = await runStorageOperation(() => files.readBytes(localPath));
  if (!bytes) throw new CodedError('local_photo_missing', `No file has path ${localPath}.`);
  return bytes;
}

/**
 * Returns the MediaStore that the `photos` function serves. On the phone, the global `fetch` is
 * Expo's, which sends and receives binary bodies natively on Android and iOS.
 */
export function createMediaStore({ firebase, files, photoTimeoutMs = PHOTO_TIMEOUT_MS }) {
  /** The address holds no credential: a request needs the ID token in its Authorization header. */
  function urlFor(key, size = 'full') {
    return `${firebase.functionsUrl}/photos/${key}?size=${size}`;
  }

  async function sendRequest(url, { timeoutMs, readReply, headers, ...options }) {
    const idToken = await firebase.getIdToken();
    const controller = new AbortController();
    const reply = fetch(url, {
      ...options,
      headers: { ...headers, Authorization: `Bearer ${idToken}` },
      signal: controller.signal,
    })
      .then((response) => (response.ok ? readReply(response) : throwReplyError(response)))
      .catch(throwAsNetworkError);
    try {
      return await runRequest(reply, timeoutMs);
    } catch (error) {
      if (error.code === 'timeout') controller.abort();
      throw error;
    }
  }

  return {
    urlFor,

    async put(key, localPath) {
      return sendRequest(urlFor(key), {
        method: 'PUT',
        headers: { 'Content-Type': 'image/jpeg' },
        body: await readLocalPhoto(files, localPath),
        timeoutMs: photoTimeoutMs,
        readReply: (response) => readAcknowledgement(response, key),
      });
    },

    get(key, size) {
      return sendRequest(urlFor(key, size), { timeoutMs: photoTimeoutMs, readReply: readJpeg });
    },

    async remove(key) {
      await sendRequest(urlFor(key), {
        method: 'DELETE',
        timeoutMs: REQUEST_TIMEOUT_MS,
        readReply: (response) => readAcknowledgement(response, key),
      });
    },
  };
}

// When a data pack is spent, the operator answers every request with status 200 and its own page.
async function readAcknowledgement(response, expectedKey) {
  const { photoKey } = await response.json();
  if (photoKey !== expectedKey) {
    throw new Error(`The reply has photoKey ${photoKey}; expected ${expectedKey}.`);
  }
  return { photoKey };
}

async function readJpeg(response) {
  const contentType = response.headers.get('Content-Type');
  if (contentType !== 'image/jpeg') {
    throw new Error(`The reply has Content-Type ${contentType}; expected image/jpeg.`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function throwReplyError(response) {
  const body = await response.json().catch(() => null);
  const fallbackCode = response.status === 429 ? 'rate_limited' : 'server_error';
  throw new CodedError(
    body?.error?.details?.code ?? fallbackCode,
    `The photos function replied with status ${response.status}.`,
  );
}

function throwAsNetworkError(error) {
  throw error instanceof CodedError ? error : new CodedError('network_unavailable', error.message);
}
