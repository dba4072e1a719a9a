import pMap from 'p-map';

import { splitIntoBatches } from '../../domain/index.js';
import { fetchKeyOwners } from '../unique-keys.js';

const READ_BATCH_SIZE = 500;
const READ_CONCURRENCY = 4;

/** Returns a Map from each value of the unique `field` in parsed `rows` to its stored record. */
export async function fetchListedOwners(db, field, rows) {
  const values = new Set(rows.map(({ fields }) => fields?.[field]).filter(Boolean));
  const batches = splitIntoBatches([...values], READ_BATCH_SIZE);
  const ownerMaps = await pMap(batches, (batch) => fetchKeyOwners(db, field, batch), {
    concurrency: READ_CONCURRENCY,
  });
  return new Map(ownerMaps.flatMap((owners) => [...owners]));
}
