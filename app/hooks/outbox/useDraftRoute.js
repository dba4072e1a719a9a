import { REPORT_KINDS } from '@pathchitra/functions/domain';

import { useCurrentUser } from '../useCurrentUser.js';

const FORM_ROUTE_NAMES = { class: 'ClassDetails', visit: 'VisitReport' };

/** Returns the route of an item's form, or null when a change of role took that form away. */
export function useDraftRoute({ kind }) {
  const { role } = useCurrentUser();
  return role === REPORT_KINDS[kind].authorRole ? FORM_ROUTE_NAMES[kind] : null;
}
