import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { pathToFileURL } from 'node:url';
import { parseEnv } from 'node:util';

import { FUNCTIONS_REGION } from '@pathchitra/functions/domain';

import { EMULATOR_ENVIRONMENT, ROOT_DIRECTORY } from '../../dev/environment.js';
import { serverContext } from '../../dev/server-context.js';
import { createFunctions } from '../../functions/src/create-functions.js';
import { runInTemporaryDirectory } from '../support/temporary-directory.js';
import { runCommand } from './support/commands.js';

const readProjectFile = (filePath) => readFile(path.join(ROOT_DIRECTORY, filePath), 'utf8');

/** Lists what handlers import on first use, which loading the entry does not reach. */
async function listLazyImports(sourceDirectory) {
  const specifiers = [];
  const fileNames = await readdir(sourceDirectory, { recursive: true });
  for (const fileName of fileNames.filter((name) => name.endsWith('.js'))) {
    const fileUrl = pathToFileURL(path.join(sourceDirectory, fileName));
    for (const [, specifier] of (await readFile(fileUrl, 'utf8')).matchAll(/import\('(.+?)'\)/g)) {
      specifiers.push(specifier.startsWith('.') ? new URL(specifier, fileUrl) : specifier);
    }
  }
  return specifiers;
}

/** Installs a copy of functions/ and loads it as `firebase deploy` does. Returns its manifest. */
async function loadStandaloneCopy(directory) {
  const manifestPath = path.join(directory, 'manifest.json');
  const options = {
    cwd: directory,
    env: { ...EMULATOR_ENVIRONMENT, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath },
  };
  await cp(path.join(ROOT_DIRECTORY, 'functions'), directory, {
    recursive: true,
    filter: (sourcePath) => path.basename(sourcePath) !== 'node_modules',
  });
  await runCommand('npm', ['install', '--no-audit', '--no-fund'], options);
  await runCommand('node_modules/.bin/firebase-functions', [], options);

  const lazyImports = await listLazyImports(path.join(directory, 'src'));
  const script = lazyImports.map((specifier) => `import('${specifier}');`).join('');
  await runCommand(process.execPath, ['--eval', script], options);
  return JSON.parse(await readFile(manifestPath));
}

const { endpoints, params } = await runInTemporaryDirectory(loadStandaloneCopy);

describe('functions/, installed alone outside the checkout', () => {
  it('exports every function', () => {
    const expectedNames = Object.keys(createFunctions(serverContext));
    assert.deepEqual(new Set(Object.keys(endpoints)), new Set(expectedNames));
  });

  it('runs every function in the region that the app calls', () => {
    const regions = Object.values(endpoints).flatMap(({ region }) => region);
    assert.deepEqual(new Set(regions), new Set([FUNCTIONS_REGION]));
  });

  it('limits the instances of every function', () => {
    for (const [name, { maxInstances }] of Object.entries(endpoints)) {
      assert.ok(maxInstances > 0, `${name} has maxInstances ${maxInstances}`);
    }
  });

  it('grants each secret only to the functions that use it', () => {
    const grants = Object.entries(endpoints).flatMap(([name, endpoint]) =>
      (endpoint.secretEnvironmentVariables ?? []).map(({ key }) => `${key} ${name}`),
    );
    assert.deepEqual(grants.toSorted(), [
      'LOGIN_CODE_KEY issueLoginCode',
      'LOGIN_CODE_KEY verifyLoginCode',
      'PHOTO_STORAGE_ACCESS_KEY_ID cleanUpUploads',
      'PHOTO_STORAGE_ACCESS_KEY_ID photos',
      'PHOTO_STORAGE_SECRET_ACCESS_KEY cleanUpUploads',
      'PHOTO_STORAGE_SECRET_ACCESS_KEY photos',
      'SMS_GATEWAY_SECRET issueLoginCode',
    ]);
  });

  it('has every setting in .env.example, and no secret', async () => {
    const exampleNames = Object.keys(parseEnv(await readProjectFile('functions/.env.example')));
    const expectedNames = params.filter(({ type }) => type !== 'secret').map(({ name }) => name);
    assert.deepEqual(new Set(exampleNames), new Set(expectedNames));
  });

  it('has every setting and secret in the deployment guide', async () => {
    const guide = await readProjectFile('docs/deployment.md');
    const missingNames = params.map(({ name }) => name).filter((name) => !guide.includes(name));
    assert.deepEqual(missingNames, []);
  });

  it('pins each dependency, because the deployed archive has no lockfile', async () => {
    const { dependencies } = JSON.parse(await readProjectFile('functions/package.json'));
    for (const version of Object.values(dependencies)) assert.match(version, /^\d+\.\d+\.\d+$/);
  });
});
