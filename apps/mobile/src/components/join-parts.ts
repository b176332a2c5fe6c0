/** `Ruaka · 1 bedroom`. Empty and missing parts are omitted. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
