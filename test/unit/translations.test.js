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

const english = new Map(flattenStrings(TRANSLATIONS.en));
const bangla = new Map(flattenStrings(TRANSLATIONS.bn));
const definedKeys = [...english.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
const appSource = readdirSync(APP_URL, { recursive: true })
  .filter((filePath) => filePath.endsWith('.js') && !filePath.startsWith('locales'))
  .map((filePath) => readFileSync(new URL(filePath, APP_URL), 'utf8'))
  .join('\n');

test('has the same keys in Bangla and English', () => {
  assert.deepEqual([...bangla.keys()].sort(), [...english.keys()].sort());
});

test('interpolates the same values in both languages, except in the time of day', () => {
  const listPlaceholders = (text) => listMatches(text, /{{(\w+)/g).join();

  const differingKeys = [...english.keys()].filter(
    (key) => listPlaceholders(english.get(key)) !== listPlaceholders(bangla.get(key)),
  );

  assert.deepEqual(differingKeys, ['format.time']);
});

test('has a sentence for every error code', () => {
  const codesWithoutText = Object.keys(ERROR_STATUSES).filter(
    (code) => !definedKeys.includes(`errors.${code}`),
  );

  assert.deepEqual(codesWithoutText, []);
});

test('defines every key that the app names', () => {
  const usedKeys = listMatches(appSource, /\bt\(\s*'([\w.]+)'/g);

  assert.deepEqual(
    usedKeys.filter((key) => !definedKeys.includes(key)),
    [],
  );
});
