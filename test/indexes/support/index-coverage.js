// A query and an index are both `{ collection, fields }`. A field is written `name` when it is
// ascending, `-name` when descending and `name[]` for array-contains.

export const DOCUMENT_ID = '__name__';

// The emulator does not say whether a query's last field is a filter or an ascending sort. Any
// field but these counts as a sort, which is the stricter reading.
const NEVER_SORTED_FIELD =
  /^(active|isClosed|lat|level|phone|role|schoolId|searchTokens\..+|teacherCount|upazilaId|.+\[\])$/;

/** Returns a field's path, without its index mode. */
export function getFieldPath(field) {
  return field.replace(/^-|\[\]$/, '');
}

function formatField({ fieldPath, order, arrayConfig }) {
  if (arrayConfig) return `${fieldPath}[]`;
  return order === 'DESCENDING' ? `-${fieldPath}` : fieldPath;
}

/** Ends `fields` with the document id, which by default has the direction of the last field. */
export function appendDocumentId(fields) {
  const lastField = fields.at(-1);
  if (getFieldPath(lastField) === DOCUMENT_ID) return fields;
  return [...fields, lastField.startsWith('-') ? `-${DOCUMENT_ID}` : DOCUMENT_ID];
}

/** Converts an index of firestore.indexes.json, or of the emulator's record. */
export function parseIndex({ name, collectionGroup, queryScope, fields }) {
  const collectionId = collectionGroup ?? name.split('/').at(-3);
  return {
    collection: queryScope === 'COLLECTION' ? collectionId : `${collectionId} (group)`,
    fields: appendDocumentId(fields.map(formatField)),
  };
}

// A subfield inherits the override of its map, and any field that of `*`.
function hasAutomaticIndex({ fieldOverrides }, collection, field) {
  const fieldPath = getFieldPath(field);
  const override = [fieldPath, fieldPath.split('.')[0], '*']
    .map((path) =>
      fieldOverrides.find(
        (entry) => entry.collectionGroup === collection && entry.fieldPath === path,
      ),
    )
    .find(Boolean);
  return (
    !override || override.indexes.some((mode) => formatField({ ...mode, fieldPath }) === field)
  );
}

function listIndexedFieldLists(configuration, { collection, fields }) {
  const automaticIndexes = fields
    .filter((field) => hasAutomaticIndex(configuration, collection, field))
    .map((field) => appendDocumentId([field]));
  const compositeIndexes = configuration.indexes
    .map(parseIndex)
    .filter((index) => index.collection === collection);
  return [...automaticIndexes, ...compositeIndexes.map((index) => index.fields)];
}

/**
 * Returns whether `configuration` serves `query`. Firestore uses an index that has exactly the
 * query's equality fields followed by its sort order. It also merges indexes that share the sort
 * order and together have the equality fields, but documents that only for queries without a range
 * filter, so a query that sorts by one of `rangeFields` needs the exact index.
 */
export function isQueryCovered(configuration, query, rangeFields) {
  const sortLength = NEVER_SORTED_FIELD.test(query.fields.at(-2)) ? 1 : 2;
  const sortFields = query.fields.slice(-sortLength);
  const equalityFields = query.fields.slice(0, -sortLength);

  const usablePrefixes = listIndexedFieldLists(configuration, query)
    .filter((fields) => fields.slice(-sortLength).join() === sortFields.join())
    .map((fields) => fields.slice(0, -sortLength))
    .filter((prefix) => prefix.every((field) => equalityFields.includes(field)));
  if (usablePrefixes.some((prefix) => prefix.length === equalityFields.length)) return true;

  const canMerge = usablePrefixes.length > 1 && !rangeFields.includes(getFieldPath(sortFields[0]));
  return canMerge && equalityFields.every((field) => usablePrefixes.flat().includes(field));
}
