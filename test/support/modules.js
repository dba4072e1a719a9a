import { readdir } from 'node:fs/promises';

/** Lists the modules `<name><suffix>` of a directory: those named on the command line, or all. */
export async function listRequestedModules(directoryUrl, suffix) {
  const fileNames = (await readdir(directoryUrl)).filter((fileName) => fileName.endsWith(suffix));
  const allNames = fileNames.map((fileName) => fileName.slice(0, -suffix.length));
  const requestedNames = process.argv.length > 2 ? process.argv.slice(2) : allNames;

  return requestedNames.map((name) => {
    if (!allNames.includes(name)) throw new Error(`${name} is not one of: ${allNames.join(', ')}.`);
    return { name, url: new URL(`${name}${suffix}`, directoryUrl) };
  });
}
