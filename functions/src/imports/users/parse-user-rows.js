import { phoneSchema, schoolFieldsSchema, userProfileSchema, z } from '../../../domain/index.js';
import { getAreaSignature } from '../areas/area-cells.js';
import { cleanNumberCell, parseFields } from '../cells.js';
import { buildNameKey } from '../name-key.js';
import { parseRows } from '../parse-rows.js';

// No list makes an admin: "Administrator" in a school's staff list must not grant national rights.
const ROLE_PATTERNS = {
  teacher: /(?:teacher|lecturer|শিক্ষক|শিক্ষিকা|প্রভাষক)$/,
  officer: /^(?:(?:field)?officer|(?:মাঠ)?কর্মকর্তা)$/,
  reviewer: /^(?:reviewer|auditor|পর্যালোচক|পর্যালোচনাকারী|নিরীক্ষক)$/,
};

function findRole(text) {
  return Object.keys(ROLE_PATTERNS).find((role) => ROLE_PATTERNS[role].test(buildNameKey(text)));
}

// The phone number identifies a listed user, and receives the code for the first sign-in.
const listedUserSchema = z.object({
  ...userProfileSchema.shape,
  phone: phoneSchema,
  role: z.string().transform(findRole).pipe(z.string()).nullable(),
  eiin: schoolFieldsSchema.shape.eiin.nullable(),
});

function parseCells(cells) {
  const input = {
    name: cells.name,
    username: cells.username,
    phone: cleanNumberCell(cells.phone),
    role: cells.role ?? null,
    eiin: cleanNumberCell(cells.eiin) ?? null,
  };
  return parseFields(listedUserSchema, input, cells);
}

function getSignature({ cells, fields: { name, username, role, eiin } }) {
  const division = buildNameKey(cells.division ?? '');
  return { name: buildNameKey(name), username, role, eiin, division, ...getAreaSignature(cells) };
}

/** Parses the table rows of a user list, as `parseRows` describes. */
export function parseUserRows(tableRows) {
  const firstRowNumbers = new Map();

  return parseRows(tableRows, { parseCells, keyField: 'phone', getSignature }).map((row) => {
    const username = row.cause ? null : row.fields.username;
    if (firstRowNumbers.has(username)) {
      const otherRowNumber = firstRowNumbers.get(username);
      return { ...row, cause: { code: 'repeated_username', otherRowNumber } };
    }
    if (username) firstRowNumbers.set(username, row.rowNumber);
    return row;
  });
}
