import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { runInTemporaryDirectory } from '../../support/temporary-directory.js';
import { runExpo } from './commands.js';

export const MAX_BYTECODE_MEGABYTES = 5.5;

async function describeExport(outputDirectory, platform) {
  const readJson = async (filePath) =>
    JSON.parse(await readFile(path.join(outputDirectory, filePath)));
  const { bundle: bundlePath } = (await readJson('metadata.json')).fileMetadata[platform];
  const { sources, sourcesContent } = await readJson(`${bundlePath}.map`);
  const assets = Object.values(await readJson('assetmap.json'));

  return {
    bytecodeMegabytes: (await stat(path.join(outputDirectory, bundlePath))).size / 1e6,
    modules: sources.map((modulePath, index) => ({ modulePath, source: sourcesContent[index] })),
    iconFontNames: assets
      .filter(
        ({ type, fileSystemLocation }) =>
          type === 'ttf' && fileSystemLocation.includes('vector-icons'),
      )
      .map(({ name }) => name),
  };
}

/**
 * Exports the production app for `platform` as Hermes bytecode with source maps. Returns
 * `{ bytecodeMegabytes, modules, iconFontNames }`; a `modulePath` starts at the repository's root.
 */
export function exportBundle(platform) {
  return runInTemporaryDirectory(async (outputDirectory) => {
    await runExpo([
      'export',
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      '--max-workers=2',
      '--dump-assetmap',
      '--source-maps',
    ]);
    return describeExport(outputDirectory, platform);
  });
}
