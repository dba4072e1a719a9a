import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  buildLoginEmail,
  currentPasswordSchema,
  loginCodeSchema,
  parseLoginIdentifier,
  passwordSchema,
  phoneSchema,
  usernameSchema,
} from '@pathchitra/functions/domain';

import { getIssueMessage } from '../../support/schemas.js';

describe('parseLoginIdentifier', () => {
  it('parses a mobile number as a phone, not a username', () => {
    assert.deepEqual(parseLoginIdentifier('01712-345678'), { phone: '+8801712345678' });
  });

  it('ignores the letter case, outer spaces and digit script of a username', () => {
    assert.deepEqual(parseLoginIdentifier(' Rahima.K১২ '), { username: 'rahima.k12' });
  });

  it('does not parse an incomplete phone number as a username', () => {
    assert.equal(parseLoginIdentifier('0171234'), null);
  });
});

describe('usernameSchema', () => {
  for (const text of ['ab', 'a..b', 'abc.', 'a b c', 'a@b.c', 'রহিমা', 'a'.repeat(41)]) {
    it(`rejects "${text}"`, () => {
      assert.equal(getIssueMessage(usernameSchema, text), 'accounts.validation.username');
    });
  }
});

describe('phoneSchema', () => {
  it('rejects a landline number', () => {
    assert.equal(getIssueMessage(phoneSchema, '02-9512345'), 'accounts.validation.phone');
  });
});

describe('passwords', () => {
  it('rejects a new password of seven characters', () => {
    assert.equal(
      getIssueMessage(passwordSchema, 'abcdefg '),
      'accounts.validation.passwordTooShort',
    );
  });

  it('accepts eight characters and keeps their letter case', () => {
    assert.equal(passwordSchema.parse('abcdEFGH'), 'abcdEFGH');
  });

  it('matches a password that is typed with Bangla digits and a trailing space', () => {
    assert.equal(currentPasswordSchema.parse('shapla২০২৭ '), passwordSchema.parse('shapla2027'));
  });

  it('matches a password that is typed with the other Unicode form of য়', () => {
    assert.equal(
      currentPasswordSchema.parse('বিদ্যাল\u09df-ঢাকা'),
      passwordSchema.parse('বিদ্যাল\u09af\u09bc-ঢাকা'),
    );
  });
});

describe('buildLoginEmail', () => {
  const phone = '+8801712345678';

  it('uses the username when there is one', () => {
    assert.equal(buildLoginEmail({ username: 'rahima', phone }), 'rahima@users.pathchitra.invalid');
  });

  it('uses the phone number when there is no username', () => {
    assert.equal(
      buildLoginEmail({ username: null, phone }),
      '8801712345678@users.pathchitra.invalid',
    );
  });
});

describe('loginCodeSchema', () => {
  it('accepts Bangla digits with spaces', () => {
    assert.equal(loginCodeSchema.parse(' ০১২ ৩৪৫ '), '012345');
  });

  it('rejects five digits', () => {
    assert.equal(getIssueMessage(loginCodeSchema, '12345'), 'accounts.validation.code');
  });
});
