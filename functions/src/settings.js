import * as logger from 'firebase-functions/logger';

/** Returns the value of a Cloud Functions parameter or secret, and names it when it is missing. */
export function readSetting(parameter) {
  const value = parameter.value();
  if (value) return value;

  // Logged here because the log entry of a failed request omits the error's message.
  logger.error('Missing setting', { settingName: parameter.name });
  throw new Error(`Missing setting ${parameter.name}. See docs/deployment.md.`);
}
