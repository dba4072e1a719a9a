// Long enough to upload a file of the largest size over a slow mobile connection.
const REQUEST_OPTIONS = { timeoutMs: 120_000 };

/** Returns the admin's import requests. Both can be repeated without effect. */
export function createImportsService({ callFunction }) {
  return {
    /** Returns what importing a file with `options` would do to each of its rows. */
    previewImport: ({ subject, base64, options }) =>
      callFunction('previewImport', { subject, base64, options }, REQUEST_OPTIONS),

    /** Writes one batch of previewed entries, and returns them with their final status. */
    async importEntries({ subject, fileName, entries, options }) {
      const rows = entries.map(({ rowNumber, sheetName, cells }) => ({
        rowNumber,
        sheetName,
        cells,
      }));
      const request = { subject, fileName, rows, options };
      return (await callFunction('importRows', request, REQUEST_OPTIONS)).entries;
    },
  };
}
