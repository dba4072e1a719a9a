import { ROLES, z } from '@pathchitra/functions/domain';

import { runStorageOperation } from '../storage-operation.js';

const PROFILE_FORMAT_VERSION = 1;
const STORAGE_KEY = 'session:v1:profile';
const MAX_READ_ATTEMPT_COUNT = 3;

const entrySchema = z.object({
  formatVersion: z.literal(PROFILE_FORMAT_VERSION),
  user: z.looseObject({ id: z.string(), role: z.enum(ROLES), active: z.boolean() }),
});

/** Returns the phone's copy of the signed-in user's profile, from which the app opens offline. */
export function createProfileCache(storage) {
  // One failed read must not sign out a user who cannot sign in again until the network is back.
  async function readProfile(attemptCount = 1) {
    try {
      const entry = JSON.parse(await storage.getItem(STORAGE_KEY));
      return entrySchema.safeParse(entry).success ? entry.user : null;
    } catch {
      return attemptCount < MAX_READ_ATTEMPT_COUNT ? readProfile(attemptCount + 1) : null;
    }
  }

  async function writeProfile(user) {
    try {
      await storage.setItem(
        STORAGE_KEY,
        JSON.stringify({ formatVersion: PROFILE_FORMAT_VERSION, user }),
      );
    } catch {
      // A full disk must not block sign-in, since sending the outbox is what frees space. The
      // write is repeated with the next snapshot of the profile.
    }
  }

  function clearProfile() {
    return runStorageOperation(() => storage.removeItem(STORAGE_KEY));
  }

  return { readProfile, writeProfile, clearProfile };
}
