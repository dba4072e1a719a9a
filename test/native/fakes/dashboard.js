/** Returns a stats service whose areas have no reports, and a documents service of mocks. */
export function createDashboardFakes() {
  return {
    stats: {
      subscribeToStats: jest.fn((filter, period, onData) => {
        onData({ period, totalStats: [], dailyStats: [] });
        return () => {};
      }),
      fetchDailyStats: jest.fn(async () => []),
      fetchSubAreaStats: jest.fn(async () => []),
      fetchSchoolStats: jest.fn(async () => []),
      fetchFollowUpPage: jest.fn(async () => ({ items: [], nextCursor: null })),
      countFollowUps: jest.fn(async () => 0),
    },
    documents: {
      loadFonts: jest.fn(async () => []),
      sharePdf: jest.fn(async () => {}),
      shareCsv: jest.fn(async () => {}),
    },
  };
}
