import { CodedError, FORMAT_VERSION, ROLES, z } from '@pathchitra/functions/domain';

const STORAGE_KEY = 'session:v1:profile';
const MAX_READ_ATTEMPT_COUNT = 3;

const entrySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  user: z.looseObject({ id: z.string(), role: z.enum(ROLES), active: z.boolean() }),
});

/** Returns the phone's copy of the signed-in user's profile, from which the app opens offline. */
export function createProfileCache(storage) {
  // One failed read must not sign out a user who cannot sign in again until the network is back.
  async function read(attemptCount = 1) {
    try {
      const entry = JSON.parse(await storage.getItem(STORAGE_KEY));
      return entrySchema.safeParse(entry).success ? entry.user : null;
    } catch {
      return attemptCount < MAX_READ_ATTEMPT_COUNT ? read(attemptCount + 1) : null;
    }
  }

  async function write(user) {
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, user }));
    } catch {
      // A full disk must not block sign-in, since sending the outbox is what frees space. The
      // write is repeated with the next snapshot of the profile.
    }
  }

  async function clear() {
    try {
      await storage.removeItem(STORAGE_KEY);
    } catch (error) {
      throw new CodedError('storage_failed', `Cannot remove ${STORAGE_KEY}: ${error.message}`);
    }
  }

  return { read, write, clear };
}
