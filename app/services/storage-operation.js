import { CodedError } from '@pathchitra/functions/domain';

/** Runs an operation on the phone's storage. Any failure, a full disk included, is `storage_failed`. */
export async function runStorageOperation(operation) {
  try {
    return await operation();
  } catch (error) {
    throw new CodedError('storage_failed', error.message);
  }
}
