import { CodedError, toRecord } from '../domain/index.js';

/** Reads a document in a transaction and returns its record, or throws `not_found`. */
export async function fetchRequiredRecord(transaction, reference) {
  const record = toRecord(await transaction.get(reference));
  if (!record) throw new CodedError('not_found', `Document ${reference.path} does not exist.`);
  return record;
}
