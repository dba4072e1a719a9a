import { getRetryDelayMs, z } from '@pathchitra/functions/domain';

const ITEM_FORMAT_VERSION = 1;

// `uploading` is never stored, so an item that was in flight when the app was killed is `queued`.
const recordSchema = z.object({
  formatVersion: z.literal(ITEM_FORMAT_VERSION),
  id: z.string(),
  reportId: z.string(),
  kind: z.enum(['class', 'visit']),
  status: z.enum(['draft', 'queued']),
  sequence: z.int().nullable(),
  payloadJson: z.string(),
  photoPath: z.string(),
  attempts: z.int().min(0),
  lastError: z.string().nullable(),
  nextTryAt: z.number().nullable(),
});

const payloadSchema = z.object({
  school: z.looseObject({ id: z.string() }),
  capture: z.looseObject({ capturedAtMs: z.number() }),
  fields: z.looseObject({}),
});

/** Returns `item` with `changes` applied and `needsAttention` derived from its attempts. */
export function changeItem(item, changes = {}) {
  const changedItem = { ...item, ...changes };
  return { ...changedItem, needsAttention: getRetryDelayMs(changedItem.attempts) === null };
}

/** Returns the stored text of an outbox item. */
export function serializeItem({ school, capture, fields, nextTryAtMs, needsAttention, ...record }) {
  return JSON.stringify({
    formatVersion: ITEM_FORMAT_VERSION,
    ...record,
    payloadJson: JSON.stringify({ school, capture, fields }),
    nextTryAt: nextTryAtMs,
  });
}

/** Returns the outbox item of a stored text, or null when it is corrupt or of an unknown version. */
export function parseItem(text) {
  try {
    const { formatVersion, payloadJson, nextTryAt, ...record } = recordSchema.parse(
      JSON.parse(text),
    );
    const payload = payloadSchema.parse(JSON.parse(payloadJson));
    return changeItem(record, { ...payload, nextTryAtMs: nextTryAt });
  } catch {
    return null;
  }
}
