import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { ERROR_STATUSES } from '@pathchitra/functions/domain';

import { TRANSLATIONS } from '../../app/locales/index.js';

const APP_URL = new URL('../../app/', import.meta.url);
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function listMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map(([, match]) => match))].sort();
}

const englishStrings = new Map(flattenStrings(TRANSLATIONS.en));
const banglaStrings = new Map(flattenStrings(TRANSLATIONS.bn));
const definedKeys = [...englishStrings.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
const appSource = readdirSync(APP_URL, { recursive: true })
  .filter((filePath) => filePath.endsWith('.js') && !filePath.startsWith('locales'))
  .map((filePath) => readFileSync(new URL(filePath, APP_URL), 'utf8'))
  .join('\n');

test('has the same keys in Bangla and English', () => {
  assert.deepEqual([...banglaStrings.keys()].sort(), [...englishStrings.keys()].sort());
});

test('interpolates the same values in both languages, except in the time of day', () => {
  const listPlaceholders = (text) => listMatches(text, /{{(\w+)/g).join();

  const differingKeys = [...englishStrings.keys()].filter(
    (key) => listPlaceholders(englishStrings.get(key)) !== listPlaceholders(banglaStrings.get(key)),
  );

  assert.deepEqual(differingKeys, ['format.time']);
});

test('has a message for every error code', () => {
  const codesWithoutText = Object.keys(ERROR_STATUSES).filter(
    (code) => !definedKeys.includes(`errors.${code}`),
  );

  assert.deepEqual(codesWithoutText, []);
});

test('defines every key that the app references', () => {
  const usedKeys = listMatches(appSource, /\bt\(\s*'([\w.]+)'/g);

  assert.ok(usedKeys.length > 0, 'The pattern matches no t() call in appSource.');
  assert.deepEqual(
    usedKeys.filter((key) => !definedKeys.includes(key)),
    [],
  );
});
