import { CodedError } from '../domain/index.js';

/** Returns `data` parsed by `schema`. The error names the invalid fields, never their values. */
export function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const fields = [...new Set(result.error.issues.map((issue) => issue.path.join('.') || 'input'))];
  throw new CodedError('invalid_input', `Invalid fields: ${fields.join(', ')}.`, { fields });
}
