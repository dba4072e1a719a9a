import fc from 'fast-check';

const SEED = 20270110;

const VALUES_BY_TYPE = {
  string: fc.stringMatching(/^[a-z]{1,12}$/),
  number: fc.integer({ min: -99, max: 99 }),
  boolean: fc.boolean(),
  array: fc.array(fc.boolean(), { maxLength: 3 }),
  // These keys break code that converts an object to a string or a time.
  object: fc.record({ toString: fc.nat(), toMillis: fc.nat() }, { noNullPrototype: true }),
};

const oversizedString = fc
  .tuple(fc.constantFrom('a', 'ক', '7', 'a.'), fc.integer({ min: 2000, max: 100_000 }))
  .map(([unit, count]) => unit.repeat(count));
const oversizedNumber = fc.double({ min: 1e16, max: Number.MAX_VALUE, noNaN: true });
const loneSurrogate = fc.integer({ min: 0xd800, max: 0xdfff }).map(String.fromCharCode);

function getType(value) {
  if (Array.isArray(value)) return 'array';
  return value instanceof Date ? 'date' : typeof value;
}

function insertInto(text, characters) {
  return characters.map((character) => text.slice(0, 2) + character + text.slice(2));
}

/** Returns an arbitrary for each kind of mutation that applies to the valid `value` of `field`. */
function createArbitraries(field, value) {
  const otherTypes = Object.entries(VALUES_BY_TYPE).filter(([type]) => type !== getType(value));
  const arbitraries = {
    ...Object.fromEntries(otherTypes),
    missing: fc.constant(undefined),
    null: fc.constant(null),
    nan: fc.constant(NaN),
  };
  if (typeof value === 'number') {
    arbitraries.infinite = fc.constantFrom(Infinity, -Infinity);
    arbitraries.tooLarge = oversizedNumber;
    arbitraries.tooSmall = oversizedNumber.map((number) => -number);
  }
  if (value instanceof Date) {
    const years = { tooLarge: { min: 3001, max: 9998 }, tooSmall: { min: 100, max: 1899 } };
    for (const [kind, range] of Object.entries(years)) {
      arbitraries[kind] = fc.integer(range).map((year) => new Date(Date.UTC(year, 0)));
    }
  }
  if (typeof value === 'string') {
    arbitraries.blank = fc.constantFrom('', '   ');
    arbitraries.tooLarge = oversizedString;
    arbitraries.loneSurrogate = insertInto(value, loneSurrogate);
    arbitraries.controlCharacter = insertInto(value, fc.constantFrom('\0', '\x1b', '\x7f'));
  }
  if (/Id$|Ids\.\d+$/.test(field)) {
    arbitraries.slash = insertInto(value, fc.constantFrom('/', '/x/', '//', '/../'));
    arbitraries.reservedId = fc.constantFrom('.', '..', '__name__', '__proto__');
  }
  return arbitraries;
}

function listNodes(value, keys = []) {
  const children = ['array', 'object'].includes(getType(value)) ? Object.entries(value) : [];
  return [{ keys, value }, ...children.flatMap(([key, child]) => listNodes(child, [...keys, key]))];
}

function replaceNode(root, [key, ...otherKeys], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(root) ? [...root] : { ...root };
  copy[key] = replaceNode(root[key], otherKeys, replacement);
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

function mayBeValid(kind, field, { optionalFields = [], unboundedFields = [] }) {
  if (['missing', 'null', 'blank'].includes(kind)) return optionalFields.includes(field);
  if (kind === 'tooLarge') return unboundedFields.includes(field);
  return ['loneSurrogate', 'controlCharacter'].includes(kind);
}

/**
 * Lists seeded `{ field, kind, label, input, isMalformed }` mutations of `validInput`: one of each
 * kind for each field at any depth, and for the input as a whole. `extraValues` adds kinds.
 *
 * `isMalformed` is false for those that may be accepted: an unusual character in text, an empty
 * value in one of `optionalFields`, and a large one in one of `unboundedFields`.
 */
export function listMutations(validInput, { extraValues = {}, ...tolerances } = {}) {
  return listNodes(validInput).flatMap(({ keys, value }, index) => {
    const field = keys.join('.');
    const arbitrary = fc.record(createArbitraries(field, value));
    const [replacements] = fc.sample(arbitrary, { seed: SEED + index, numRuns: 1 });
    return Object.entries({ ...replacements, ...extraValues }).map(([kind, replacement]) => ({
      field,
      kind,
      label: `${field || 'input'} (${kind})`,
      input: replaceNode(validInput, keys, replacement),
      isMalformed: !mayBeValid(kind, field, tolerances),
    }));
  });
}

/** Lists `count` seeded values of an arbitrary, in the form of `listMutations`. */
export function listRandomInputs(arbitrary, count) {
  return fc
    .sample(arbitrary, { seed: SEED, numRuns: count })
    .map((input) => ({ label: fc.stringify(input).slice(0, 200), input, isMalformed: true }));
}
