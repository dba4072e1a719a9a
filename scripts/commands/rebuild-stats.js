export const usage = `rebuild-stats --area AREA_ID --month YYYY-MM
  Recomputes an area's statistics for a month from its reports, and the totals above it.
  AREA_ID is a document id in the areas collection, such as dhaka or dhaka-division.`;

export const options = { area: { type: 'string' }, month: { type: 'string' } };

export async function runCommand({ values, createContext }) {
  const { area: areaId, month: monthKey } = values;
  if (!areaId || !monthKey) throw new Error(`--area and --month are required.\n\n${usage}`);
  if (!/^2\d{3}-(0[1-9]|1[0-2])$/.test(monthKey)) {
    throw new Error(`--month must be YYYY-MM, such as 2027-01; received ${monthKey}.`);
  }

  const { rebuildStats } = await import('../../functions/src/stats/rebuild.js');
  const { schoolCount, reportCount } = await rebuildStats(await createContext(), {
    areaId,
    monthKey,
  });
  console.log(
    `Rebuilt ${areaId} for ${monthKey}. Reports: ${reportCount}. Schools: ${schoolCount}.`,
  );
}
