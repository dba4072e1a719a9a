import { CodedError } from '@pathchitra/functions/domain';

export const OFFLINE_ERROR = new CodedError('network_unavailable', 'The network is offline.');

/** Replaces a service method whose request cannot reach the server. */
export function rejectWithOfflineError() {
  return Promise.reject(OFFLINE_ERROR);
}
