/**
 * Returns a function that reads `entries`. A newer server can send an enum value that this release does not know,
 * for which the function returns `fallback`.
 */
export function createEnumLookup<Value extends string | number, Entry = string>(
  entries: Record<Value, Entry>,
  fallback: Entry,
): (value: Value) => Entry {
  return (value) => entries[value] ?? fallback;
}
