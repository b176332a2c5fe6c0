import { isAreaLabelOrAlias } from '../gazetteer/areas.ts';
import {
  containsLink,
  containsMapPin,
  containsPaymentNumber,
  containsPhoneNumber,
  containsSocialHandle,
} from '../text/contact-detection.ts';
import { splitLine } from './advert-text.ts';

const DETECTORS = [containsPhoneNumber, containsLink, containsSocialHandle, containsPaymentNumber, containsMapPin];
/** "@Ksh 9,000" and "@Ruaka" mean "at". */
const HANDLE_PATTERN = /@(?!k(?:sh|es))([a-z_][\w.]*\w)/i;
/** Starts the words that lead to a link, a handle or a number. */
const REFERRAL_PATTERN =
  /\b(?:for more|more|see|visit|follow|find us|check|join|call|contact|tel|dm|inbox|e-?mail|website|photos|video|pin|map|pay(?:ments?)?|lipa|pay ?bill|till|m-?pesa|ig|insta(?:gram)?|fb|facebook|tik ?tok)\b.*/i;

/** Removes what a listing's public text may not hold, and the lines that are then left without a word. */
export function removePrivateDetails(text: string): string {
  return text
    .split('\n')
    .map((line) => splitLine(line).map(cleanSentence).filter(hasWord).join(' '))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Cuts `text` after the last sentence, or else the last word, that fits `maxLength`. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const start = text.slice(0, maxLength + 1);
  const sentenceEndIndex = Math.max(start.lastIndexOf('\n'), start.lastIndexOf('. ') + 1);
  return start.slice(0, sentenceEndIndex > maxLength / 2 ? sentenceEndIndex : start.lastIndexOf(' ') + 1).trim();
}

function cleanSentence(sentence: string): string {
  const text = sentence.replace(/ +/g, ' ').replace(/^[ ,;]+|[ ,;|(-]+$/g, '');
  if (!hasPrivateDetail(text)) return text;
  const cleanedText = text.split(', ').map(cleanClause).filter(hasWord).join(', ');
  return hasPrivateDetail(cleanedText) ? '' : cleanedText;
}

function cleanClause(clause: string): string {
  if (!hasPrivateDetail(clause)) return clause;
  const words = clause.replace(REFERRAL_PATTERN, '').split(' ');
  const cleanedClause = words.filter((word) => !hasPrivateDetail(word)).join(' ');
  return hasPrivateDetail(cleanedClause) ? '' : cleanedClause.trim();
}

function hasPrivateDetail(text: string): boolean {
  const handle = HANDLE_PATTERN.exec(text)?.[1];
  return (handle !== undefined && !isAreaLabelOrAlias(handle)) || DETECTORS.some((detectText) => detectText(text));
}

function hasWord(text: string): boolean {
  return /[a-z\d]/i.test(text);
}
