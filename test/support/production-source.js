import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { STATS_COLLECTIONS } from '@pathchitra/functions/domain';

import { ROOT_DIRECTORY } from '../../dev/environment.js';

const DATABASE_CODE_DIRECTORIES = ['app/services', 'functions/domain', 'functions/src', 'scripts'];

// Matches `collection('x')`, `collection(db, 'x')`, `collection: 'x'` and `X_COLLECTION = 'x'`.
const COLLECTION_PATTERN = /collection(?:\(|\(db, |: | = )'(\w+)'/gi;

function readSources(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), 'utf8'));
}

/** Lists, sorted, what the first group of `pattern` matches in the code that uses Firestore. */
export function listSourceMatches(pattern) {
  const matches = DATABASE_CODE_DIRECTORIES.flatMap(readSources).join('\n').matchAll(pattern);
  return [...new Set(Array.from(matches, ([, text]) => text))].sort();
}

/** Lists, sorted, every collection that production code names. */
export function listCollectionNames() {
  const names = [...listSourceMatches(COLLECTION_PATTERN), ...Object.values(STATS_COLLECTIONS)];
  return [...new Set(names)].sort();
}
