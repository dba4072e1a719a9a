import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { exportBundle, MAX_BYTECODE_MEGABYTES } from './support/bundle.js';

const APP_MODULE = /^\/(index\.js$|app\/|functions\/domain\/)/;
// Metro starts the path of a generated module with a null character.
const LIBRARY_MODULE = /^(\/node_modules\/|\0)/;

// Node and Chromium have these, so no other test would notice the crash on a phone.
const MISSING_IN_HERMES = [
  /\.toSorted\(/,
  /\b(Object|Map)\.groupBy\(/,
  /\bArray\.fromAsync\(/,
  /\bPromise\.(try|withResolvers)\(/,
  /\.(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf)\(/,
  /\.(keys|values|entries)\(\)\s*\.(?!next\()/,
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)[A-Z]/,
];

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} bundle`, () => {
    let bundle;
    before(async () => {
      bundle = await exportBundle(platform);
    });

    const listModulePaths = (predicate) =>
      bundle.modules.filter(predicate).map(({ modulePath }) => modulePath);

    it('holds no file from dev/, test/ or the server', () => {
      const unexpectedPaths = listModulePaths(
        ({ modulePath }) => !APP_MODULE.test(modulePath) && !LIBRARY_MODULE.test(modulePath),
      );
      assert.deepEqual(unexpectedPaths, []);
    });

    it('has one icon font', () => {
      assert.deepEqual(bundle.iconFontNames, ['MaterialCommunityIcons']);
    });

    it(`has at most ${MAX_BYTECODE_MEGABYTES} MB of bytecode`, () => {
      const { bytecodeMegabytes } = bundle;
      assert.ok(bytecodeMegabytes <= MAX_BYTECODE_MEGABYTES, `It has ${bytecodeMegabytes} MB.`);
    });

    // With both its ESM and its CommonJS build, Auth and Firestore would register with different ones.
    it("has one copy of Firebase's component registry", () => {
      const paths = listModulePaths(({ modulePath }) => modulePath.includes('/@firebase/app/'));
      assert.equal(paths.length, 1);
    });

    it('calls no built-in function that Hermes lacks', () => {
      const incompatiblePaths = listModulePaths(
        ({ modulePath, source }) =>
          APP_MODULE.test(modulePath) && MISSING_IN_HERMES.some((pattern) => pattern.test(source)),
      );
      assert.deepEqual(incompatiblePaths, []);
    });
  });
}
