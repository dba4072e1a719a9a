// A spreadsheet saves a merged cell as its text in the first column and empty cells in the others.

function getMergedText(texts, index) {
  return texts.slice(0, index + 1).findLast((text) => text.trim()) ?? '';
}

function isInMergedCell(texts, index) {
  const hasEmptyPart = texts.slice(index, index + 2).some((text) => !text.trim());
  return hasEmptyPart && getMergedText(texts, index) !== '';
}

/**
 * Returns the one-row form of a header that may continue from `upperTexts` into `lowerTexts`, as
 * "Location" does into "District" and "Upazila". Returns null when `lowerTexts` holds data.
 */
export function joinHeaderRows(upperTexts, lowerTexts, { isKnownHeader, matchHeader }) {
  const isUpperComplete = matchHeader(upperTexts) !== null;
  const isSubdivision = (text, index) => !text.trim() || isInMergedCell(upperTexts, index);
  if (isUpperComplete && !lowerTexts.every(isSubdivision)) return null;

  return Array.from({ length: Math.max(upperTexts.length, lowerTexts.length) }, (_, index) => {
    const upperText = upperTexts[index] ?? '';
    const lowerText = lowerTexts[index]?.trim();
    if (!lowerText) return upperText;

    const joinedText = `${getMergedText(upperTexts, index)} ${lowerText}`;
    if (isKnownHeader(joinedText)) return joinedText;
    // Below a complete header, a lone "Name" belongs to another subject, such as the head teacher.
    return !isUpperComplete && isKnownHeader(lowerText) ? lowerText : upperText;
  });
}
