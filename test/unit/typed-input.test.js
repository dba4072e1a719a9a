import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  normalizePhoneNumber,
  normalizeSearchText,
  createOptionalTextSchema,
  parseEiin,
  createRequiredTextSchema,
  createIntegerSchema,
} from '@pathchitra/functions/domain';

import { getIssueMessage } from '../support/schemas.js';

describe('parseEiin', () => {
  for (const text of ['108472', ' 108472 ', '১০৮৪৭২', '\u200e108472']) {
    test(`reads ${JSON.stringify(text)}`, () => assert.equal(parseEiin(text), '108472'));
  }
  for (const text of ['12345', '1084721', '10847a', '108 472', '', null]) {
    test(`rejects ${JSON.stringify(text)}`, () => assert.equal(parseEiin(text), null));
  }
});

describe('normalizePhoneNumber', () => {
  const spellings = [
    '01712-345678',
    '+8801712345678',
    '০১৭১২৩৪৫৬৭৮',
    '1712345678',
    '(+88) 01712 345678',
    '008801712345678',
  ];
  for (const text of spellings) {
    test(`reads ${text}`, () => assert.equal(normalizePhoneNumber(text), '+8801712345678'));
  }
  for (const text of ['0171234567', '017123456789', '01212345678', '+911712345678', 'rahima']) {
    test(`rejects ${text}`, () => assert.equal(normalizePhoneNumber(text), null));
  }
});

describe('normalizeSearchText', () => {
  test('equates both Unicode forms of য়', () => {
    assert.equal(normalizeSearchText('বিদ্যাল\u09df'), normalizeSearchText('বিদ্যাল\u09af\u09bc'));
  });

  test('ignores letter case and repeated spaces', () => {
    assert.equal(normalizeSearchText('  Shapla   MODEL '), 'shapla model');
  });
});

describe('field schemas', () => {
  const countSchema = createIntegerSchema({ min: 0, max: 5 });

  test('treats text of spaces only as missing', () => {
    assert.equal(getIssueMessage(createRequiredTextSchema(10), '   '), 'validation.required');
  });

  test('measures the length of text after trimming', () => {
    assert.equal(createRequiredTextSchema(3).parse(' abc '), 'abc');
  });

  test('stores empty optional text as null', () => {
    assert.equal(createOptionalTextSchema(10).parse(' '), null);
  });

  test('reads a number typed in Bangla digits', () => {
    assert.equal(countSchema.parse(' ৩ '), 3);
  });

  test('does not read an empty field as zero', () => {
    assert.equal(getIssueMessage(countSchema, ''), 'validation.required');
  });

  test('rejects a fraction', () => {
    assert.equal(getIssueMessage(countSchema, '1.5'), 'validation.wholeNumber');
  });
});
