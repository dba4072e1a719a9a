import { runAdminCommand } from './admin-command.js';
import { fetchMatchingRecords } from './factories.js';

/** Returns the audit entries about one user, school or area, oldest first. */
export async function fetchAuditEntries(subjectId) {
  const entries = await fetchMatchingRecords('auditLog', 'subjectId', subjectId);
  return entries.sort((first, second) => first.createdAtMs - second.createdAtMs);
}

/** Awaits concurrent requests and returns their outcomes, sorted: an error code, or `success`. */
export async function collectOutcomes(requests) {
  const results = await Promise.allSettled(requests);
  return results.map(({ reason }) => (reason ? String(reason.code ?? reason) : 'success')).sort();
}

/** Runs `create-admin` against the emulators, with `password` on standard input. */
export function runCreateAdmin(args, password) {
  const command = runAdminCommand(['create-admin', ...args]);
  command.child.stdin.end(`${password}\n`);
  return command;
}
