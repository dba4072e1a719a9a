// `npm run dev`: the emulators, the seed data and Expo. `-- --phone` opens them to the network.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { stopServers, stopServersOnSignal } from './child-process.js';
import { startEmulators } from './emulators.js';
import { DATA_DIRECTORY, HOST, PORTS } from './environment.js';
import { startExpo, WEB_URL } from './expo.js';
import { seedProject } from './seed/index.js';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins.js';

function printSms(line) {
  const [message] = /SMS to .*/.exec(line) ?? [];
  if (message) console.log(message);
}

function listPhoneUrls() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${PORTS.expo}`);
}

function printSummary(isOnNetwork) {
  const phoneHint = isOnNetwork ? listPhoneUrls().join(' or ') : 'npm run dev -- --phone';
  console.log(`
Pathchitra is ready. Press Ctrl-C to stop it.

  App          ${WEB_URL}
  Second user  http://localhost:${PORTS.expo} (each address keeps its own sign-in)
  Expo Go      ${phoneHint}
  Emulators    ${HOST}: Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}
  Logs         ${DATA_DIRECTORY}

Fictional test logins, all with the password ${TEST_PASSWORD}. SMS codes are printed here.
`);
  for (const { username, phone, role, name } of TEST_LOGINS) {
    console.log(`  ${username.padEnd(12)} ${phone}  ${role.padEnd(9)} ${name}`);
  }
}

const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
const isOnNetwork = values.phone;

stopServersOnSignal();
try {
  console.log('Starting the Firebase emulators…');
  await startEmulators({ publicHost: isOnNetwork ? '0.0.0.0' : HOST, onLine: printSms });
  console.log('Seeding fictional schools and reports, and starting Expo…');
  await Promise.all([seedProject(), startExpo({ isOnNetwork, onLine: console.log })]);
  printSummary(isOnNetwork);
} catch (error) {
  console.error(error.message);
  await stopServers();
  process.exit(1);
}
