/** The rejection handler of a best-effort operation, whose failure the user can do nothing about. */
export function ignoreError(): undefined {
  return undefined;
}
