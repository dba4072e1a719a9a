import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { CodedError, ERROR_STATUSES } from '../domain/index.js';

// Messages can quote names and phone numbers, so the log gets codes and stack frames only.
function listStackFrames(error) {
  return String(error.stack)
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
}

/** Logs a failed request and returns the HttpsError to reply with; `details.code` is the code. */
export function createErrorReply(error, uid) {
  if (error instanceof CodedError) {
    const { code, message, details } = error;
    logger.info('Request rejected', { code, uid });
    return new HttpsError(ERROR_STATUSES[code], message, { ...details, code });
  }

  logger.error('Request failed', {
    uid,
    errorName: error.name,
    errorCode: error.code,
    stackFrames: listStackFrames(error),
  });
  return new HttpsError('internal', 'Unexpected server error.', { code: 'server_error' });
}
