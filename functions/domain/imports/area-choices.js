/**
 * Returns the admin's choice that an unmatched name means the area called `targetName` under the
 * same parent. A name that targets itself is created, and null leaves its rows out. Choices hold
 * names rather than ids, so that one can target an upazila which the same import creates.
 */
export function buildAreaChoice({ type, parentId, name }, targetName) {
  return { type, parentId, name, targetName };
}

/** Returns choices that create each unmatched upazila, except likely duplicates of another. */
export function chooseNewAreas(unmatchedAreas) {
  return unmatchedAreas
    .filter(({ type, suggestedName }) => type === 'upazila' && !suggestedName)
    .map((area) => buildAreaChoice(area, area.name));
}

/** Returns choices that map each unmatched name to its suggestion, where it has one. */
export function chooseSuggestedAreas(unmatchedAreas) {
  return unmatchedAreas
    .filter(({ suggestedName }) => suggestedName)
    .map((area) => buildAreaChoice(area, area.suggestedName));
}
