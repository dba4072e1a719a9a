/** Returns the message of the first issue that `schema` finds in `input`, or undefined. */
export function getIssueMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}
