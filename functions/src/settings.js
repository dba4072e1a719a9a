/** Returns the value of a Cloud Functions parameter or secret, and names it when it is missing. */
export function readSetting(parameter) {
  const value = parameter.value();
  if (!value) throw new Error(`Missing setting ${parameter.name}. See docs/deployment.md.`);
  return value;
}
