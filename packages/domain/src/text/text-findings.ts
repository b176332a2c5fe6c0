// Text that can be legitimate, and so needs a review. contact-detection.ts holds what is refused.
import { DIGIT_WORDS, normalizeText, SOCIAL_NETWORK } from './contact-detection.ts';

export const TEXT_FINDING_TYPES = ['number', 'handle', 'viewing_fee'] as const;
type TextFindingType = (typeof TEXT_FINDING_TYPES)[number];

const DIGIT_WORD = `(?:${DIGIT_WORDS.join('|')})`;
const VIEWING = '(?:view(?:ing)?|site visit|inspection|registration)';
const FEE = '(?:fees?|charges?|costs?)';
const AMOUNT = String.raw`(?:(?:kshs?|kes|shs?)\.? ?)?\d[\d,]*(?:k\b|\/[=-]| ?bob)?`;

const PATTERNS_BY_TYPE: Record<TextFindingType, RegExp[]> = {
  number: [
    /\p{Nd}+(?:[,.]\p{Nd}+)*/gu,
    // One digit word is prose, such as `one bedroom`.
    new RegExp(String.raw`\b${DIGIT_WORD}(?:[\s.-]+${DIGIT_WORD})+\b`, 'g'),
  ],
  handle: [
    /@(?!k(?:sh|es))[a-z_][\w.]*\w/g,
    /\b[a-z\d]+(?:_[a-z\d]+)+\b/g,
    new RegExp(String.raw`\b(?:${SOCIAL_NETWORK}|whats ?app)\b(?:\W{1,3}\w+){0,2}`, 'g'),
  ],
  viewing_fee: [
    new RegExp(
      String.raw`(?<!\b(?:no|zero|without|free of) (?:an?y? )?)\b${VIEWING}[ -]${FEE}\b(?!\W+(?:is )?(?:free|none))`,
      'g',
    ),
    new RegExp(
      String.raw`\bviewing(?: is| at)?[ :@-]*${AMOUNT}(?<=\d{3}|k|[=-]|bob)(?![\d:.-]?\d| ?(?:hrs|[ap]m))`,
      'g',
    ),
    new RegExp(
      String.raw`(?<!\b(?:no|not|never|don't) )\b(?:pay|send|fee|charged?)\b[^.,\n]{0,25}\b(?:to|for|before) view(?:ing)?\b`,
      'g',
    ),
    new RegExp(String.raw`${AMOUNT} (?:to|for|per) view(?:ing)?\b`, 'g'),
    /\b(?:ada|pesa|malipo) ya ku(?:ona|tazama|angalia)\b/g,
  ],
};

function listExcerpts(text: string, type: TextFindingType): string[] {
  const normalizedText = normalizeText(text);
  return PATTERNS_BY_TYPE[type].flatMap((pattern) => normalizedText.match(pattern) ?? []);
}

/** The excerpts of `type` that occur more often in `text` than in `previousText`, in lower case. */
export function listAddedExcerpts(previousText: string, text: string, type: TextFindingType): string[] {
  const addedExcerpts = listExcerpts(text, type);
  for (const excerpt of listExcerpts(previousText, type)) {
    const index = addedExcerpts.indexOf(excerpt);
    if (index !== -1) addedExcerpts.splice(index, 1);
  }
  return [...new Set(addedExcerpts)];
}

export function hasAddedFindings(previousText: string, text: string): boolean {
  return TEXT_FINDING_TYPES.some((type) => listAddedExcerpts(previousText, text, type).length > 0);
}
