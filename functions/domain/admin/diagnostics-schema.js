import { ROLES } from '../enumerations.js';
import { z } from '../zod.js';

const PERMISSION_STATES = ['granted', 'undetermined', 'denied', 'approximate', 'disabled'];

const textSchema = z.string().max(200).catch('?');
const countSchema = z.int().min(0).catch(0);
const permissionSchema = z.enum(PERMISSION_STATES).catch('unknown');

/**
 * A diagnostics record as the admin reads it. Phones write these directly and the rules check
 * only the field names, so a malformed value gets a default instead of breaking the list.
 */
export const diagnosticsRecordSchema = z.looseObject({
  userName: textSchema,
  role: z.enum(ROLES).nullable().catch(null),
  appVersion: textSchema,
  platform: textSchema,
  permissions: z
    .object({ camera: permissionSchema, location: permissionSchema })
    .catch({ camera: 'unknown', location: 'unknown' }),
  queueCounts: z
    .object({ draft: countSchema, queued: countSchema, needsAttention: countSchema })
    .catch({ draft: 0, queued: 0, needsAttention: 0 }),
  errorCodes: z
    .array(
      z
        .string()
        .regex(/^[a-z_]+$/)
        .catch('server_error'),
    )
    .catch([]),
});
