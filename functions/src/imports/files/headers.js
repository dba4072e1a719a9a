import { CodedError, splitIntoWords } from '../../../domain/index.js';
import { isBangla } from '../name-key.js';

// Words that lists add to a header freely: "EIIN No.", "Name of the District", "জেলার নাম".
const FILLER_WORDS = new Set(
  splitIntoWords('of the in and or educational no num number ও নং নম্বর নাম্বার'),
);

// In their order, the words of "E.I.I.N" match "EIIN". Sorted, "Name of Institute" matches
// "INSTITUTE_NAME".
function listHeaderKeys(header) {
  const words = splitIntoWords(header).filter((word) => !FILLER_WORDS.has(word));
  return [words.join(''), words.toSorted().join('')];
}

// "eiinNo" is also read as two words, "জেলা (District)" as its first part, and "Districts" or
// "District's" as "District".
function listCellKeys(text) {
  const variants = [
    text,
    text.replace(/([a-z])([A-Z])/g, '$1 $2'),
    text.split(/[(/\n]/)[0],
    text.replace(/(?<=[a-rt-z])['’]?s\b/gi, ''),
  ];
  return variants.flatMap(listHeaderKeys);
}

// A column can have sixty headers, too many for a message.
function listExampleHeaders({ headers }) {
  const englishHeaders = headers.filter((header) => !isBangla(header));
  return [...englishHeaders.slice(0, 8), ...headers.filter(isBangla).slice(0, 4)];
}

/**
 * Returns the functions that recognise a header row. `columns` maps each column's name to
 * `{ headers, isRequired }`. Where a row has several headers of a column, the first listed wins.
 */
export function createHeaderMatcher(columns) {
  const keysByColumn = Object.entries(columns).map(([column, { headers }]) => [
    column,
    headers.flatMap(listHeaderKeys),
  ]);
  const knownKeys = new Set(keysByColumn.flatMap(([, keys]) => keys));
  const requiredColumns = Object.keys(columns).filter((column) => columns[column].isRequired);

  function findListedKey(text) {
    return listCellKeys(text).find((key) => knownKeys.has(key));
  }

  // "জেলা District" is a header only because each half is one; "জেলা Code" is not.
  function findBilingualKey(text) {
    const banglaKey = findListedKey(text.replace(/[a-z]/gi, ''));
    return banglaKey && findListedKey(text.replace(/\p{Script=Bengali}/gu, ''));
  }

  function findKnownKey(text) {
    return findListedKey(text) ?? findBilingualKey(text);
  }

  function locateColumns(texts) {
    const cellKeys = texts.map(findKnownKey);
    const indexByColumn = new Map();
    for (const [column, keys] of keysByColumn) {
      const key = keys.find((candidate) => cellKeys.includes(candidate));
      if (!key) continue;
      indexByColumn.set(column, cellKeys.indexOf(key));
      cellKeys[cellKeys.indexOf(key)] = undefined;
    }
    return indexByColumn;
  }

  function checkRepeatedHeaders(texts, indexByColumn) {
    const cellKeys = texts.map(findKnownKey);
    for (const index of indexByColumn.values()) {
      if (cellKeys.lastIndexOf(cellKeys[index]) === index) continue;
      const header = texts[index].trim();
      throw new CodedError('import_repeated_column', `Header "${header}" occurs twice.`, {
        header,
      });
    }
  }

  const countHeaders = (texts) => locateColumns(texts).size;

  return {
    countHeaders,
    isKnownHeader: (text) => findKnownKey(text) !== undefined,

    /** Returns a Map of each column's cell index, or null unless `texts` is a complete header. */
    matchHeader(texts) {
      const indexByColumn = locateColumns(texts);
      if (!requiredColumns.every((column) => indexByColumn.has(column))) return null;
      checkRepeatedHeaders(texts, indexByColumn);
      return indexByColumn;
    },

    /** Returns the error that names a column missing from the most header-like of `rows`. */
    createMissingColumnError(rows) {
      const [bestMatch] = rows
        .map(({ texts }) => locateColumns(texts))
        .sort((first, second) => second.size - first.size);
      const column = requiredColumns.find((candidate) => !bestMatch.has(candidate));
      const headers = listExampleHeaders(columns[column]).join(', ');
      return new CodedError(
        'import_missing_column',
        `Column "${column}" is missing. Accepted headers include: ${headers}.`,
        { column, headers },
      );
    },
  };
}
