// A month at the daily limit. The server checks a draft that is older than that.
const MAX_ENTRY_COUNT = 300;

/**
 * Returns the capture times of the class reports that one user has sent from this phone, so that
 * the limits can be checked offline.
 */
export function createSentHistory({ storage, uid }) {
  const key = `outbox:v1:${uid}:sent`;

  /** Returns `[reportId, capturedAtMs]` pairs. An unreadable history must not block a report. */
  async function listEntries() {
    try {
      return [...new Map(JSON.parse(await storage.getItem(key)))];
    } catch {
      return [];
    }
  }

  async function addItem({ kind, reportId, capture }) {
    if (kind !== 'class') return;
    const entries = [...(await listEntries()), [reportId, capture.capturedAtMs]];
    await storage.setItem(key, JSON.stringify(entries.slice(-MAX_ENTRY_COUNT)));
  }

  return { listEntries, addItem };
}
