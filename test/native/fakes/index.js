import { createObservable } from '../../../app/utils/observable.js';
import { createAccountsFakes } from './accounts.js';
import { createAdminFakes } from './admin.js';
import { createCaptureFakes } from './capture.js';
import { createDashboardFakes } from './dashboard.js';
import { createImportsFakes } from './imports.js';
import { createOfficerFakes } from './officer.js';
import { createOutboxFakes } from './outbox.js';
import { createSystemFakes } from './system.js';

const FAKE_FACTORIES = [
  createAccountsFakes,
  createOutboxFakes,
  createCaptureFakes,
  createOfficerFakes,
  createDashboardFakes,
  createAdminFakes,
  createImportsFakes,
];

function mergeServices(services, replacements) {
  for (const [name, replacement] of Object.entries(replacements)) {
    const isPartial = replacement?.constructor === Object && services[name];
    services[name] = isPartial ? Object.assign(services[name], replacement) : replacement;
  }
}

/**
 * Returns fakes of every service for `user`. `overrides` replaces single methods, such as
 * `{ reports: { fetchPage } }`. Each factory receives the earlier services and the user.
 */
export function createFakeServices({ user, language, overrides = {} }) {
  const sessionState = { status: user ? 'signedIn' : 'signedOut', user, needsSignIn: false };
  const services = { ...createSystemFakes({ language }), session: createObservable(sessionState) };

  for (const createFakes of FAKE_FACTORIES) {
    mergeServices(services, createFakes({ ...services, user }));
  }
  mergeServices(services, overrides);
  return services;
}
