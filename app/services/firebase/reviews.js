/** Returns the service through which a reviewer decides on reports. */
export function createReviewsService({ callFunction }) {
  return {
    reviewReports({ reports, status, reason }) {
      // The server reports a conflict if the history has grown since the reviewer saw it.
      const reviewedVersions = reports.map(({ kind, id, reviewHistory }) => ({
        kind,
        reportId: id,
        expectedReviewCount: reviewHistory.length,
      }));
      return callFunction('reviewReports', { reports: reviewedVersions, status, reason });
    },

    adoptVisitLocation: (reportId) => callFunction('adoptVisitLocation', { reportId }),
  };
}
