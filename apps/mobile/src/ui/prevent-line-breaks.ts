/** `9:41 am`, `11 Jan` or `Mon 11 Jan`, in either language. */
const TIME_PATTERN = /\d [ap]m\b|(?:\b[A-Z][a-z]+ )?\b\d{1,2} [A-Z][a-z]{2,4}\b/g;
/** A line's first 20 characters do not wrap, so a label such as `M-Pesa number` stays unchanged. */
const WRAPPABLE_MPESA_PATTERN = /(?<=.{20})M-Pesa/g;

/** Inserts no-break spaces and word joiners. This is for display only: an SMS cannot encode them in GSM-7. */
export function preventLineBreaks(text: string): string {
  return text
    .replace(TIME_PATTERN, (time) => time.replaceAll(' ', '\u00a0'))
    .replace(WRAPPABLE_MPESA_PATTERN, 'M-\u2060Pesa');
}
