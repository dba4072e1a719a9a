/**
 * Returns the filter of the latest reports. They are ordered by arrival, so that a report which
 * waited offline for days still appears at the top. An earlier month lists what was captured in it.
 */
export function buildLatestReportsFilter({ scope, level, period }) {
  const { ownAreaIds, area } = scope.filter;
  const { isEarlier, fromMs, toMs } = period;
  const order = isEarlier
    ? { orderField: 'capturedAt', fromMs, toMs }
    : { orderField: 'receivedAt' };
  return { ownAreaIds, area, level, ...order };
}
