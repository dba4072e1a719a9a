/** The rejection handler of a step whose failure needs no recovery. */
export function ignoreError() {}
