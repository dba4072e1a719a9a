// Operator commands. Each module in commands/ exports `usage`, `options` and `runCommand`.
import { parseArgs } from 'node:util';

const COMMAND_NAMES = [
  'create-admin',
  'import-schools',
  'import-users',
  'rebuild-stats',
  'validate-schools',
];

function loadCommand(name) {
  return import(`./commands/${name}.js`);
}

// Loaded on demand, so that validate-schools needs neither Firebase nor credentials.
async function createContext() {
  const { initializeApp } = await import('firebase-admin/app');
  const server = await import('../functions/src/context.js');
  initializeApp();
  return server.createContext({ clock: { now: Date.now } });
}

async function formatUsage() {
  const commands = await Promise.all(COMMAND_NAMES.map(loadCommand));
  return ['Usage: node scripts/admin.js COMMAND', ...commands.map(({ usage }) => usage)].join(
    '\n\n',
  );
}

async function dispatchCommand([name, ...args]) {
  if (name === '--help') return console.log(await formatUsage());
  if (!COMMAND_NAMES.includes(name)) throw new Error(await formatUsage());

  const { usage, options, runCommand } = await loadCommand(name);
  if (args.includes('--help')) return console.log(usage);

  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  return runCommand({ values, positionals, createContext });
}

try {
  await dispatchCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
