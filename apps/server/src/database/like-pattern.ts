/** Returns a LIKE pattern that matches any value containing `text` literally. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
