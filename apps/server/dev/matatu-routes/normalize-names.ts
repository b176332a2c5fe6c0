/**
 * Returns the number that the matatu displays. The feed pads numbers (`046P`), numbers variants (`11_2`, `19C2`), joins
 * paired routes (`3738`) and appends destination codes (`33UTW`, `17Aky`).
 */
export function normalizeRouteName(feedName: string): string {
  return feedName
    .trim()
    .replace(/_\d+$/, '')
    .replace(/^0+(?=\d)/, '')
    .replace(/^(\d{2})(\d{2})(?!\d)/, '$1/$2')
    .replace(/(?<=\d)[A-Z]{2,}$/, '')
    .replace(/(?<=\d[A-Z])[a-z\d]+$/, '');
}

/** Omits a final "stage", which the app adds in the reader's language. */
export function normalizeStopName(feedName: string): string {
  return feedName
    .replace(/`/g, '')
    .replace(/\s*[/|]\s*/g, ' / ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(?<=\w) (bus )?stage$/i, '')
    .replace(/^[a-z]/, (letter) => letter.toUpperCase());
}
