import type { Mention } from './find-area-mentions.ts';

const EXCLUSION_PATTERN =
  /(?:^| )((?:but |lakini )?(?:not?|except(?: for)?|excluding|exclude|avoid|(?:apart|away|(?<!not )far) from|other than|(?<=anywhere )but|outside|sio?|sitaki|isiwe|isipokuwa|kando na|mbali na|nje ya)(?: (?:in|at|around|near|huko|pale))?)$/;
const MAX_EXCLUSION_WORD_COUNT = 4;
const CONJUNCTIONS = new Set(['or', 'nor', 'and', 'ama', 'au', 'na', 'wala', '/', '&']);

/** Removes "not Kayole or Dandora" from `mentions`, and also "not Kayo", where the last word may be unfinished. */
export function splitExclusions(mentions: Mention[]): { keptMentions: Mention[]; excludedMentions: Mention[] } {
  const keptMentions: Mention[] = [];
  const excludedMentions: Mention[] = [];

  for (const [index, mention] of mentions.entries()) {
    if (excludedMentions.includes(mention)) continue;
    const wordsBefore = keptMentions.slice(-MAX_EXCLUSION_WORD_COUNT).map(getWord);
    const exclusion = mayBeName(mentions, index) ? EXCLUSION_PATTERN.exec(wordsBefore.join(' '))?.[1] : undefined;
    if (exclusion === undefined) {
      keptMentions.push(mention);
    } else {
      keptMentions.splice(-exclusion.split(' ').length);
      excludedMentions.push(...mentions.slice(index, findListEnd(mentions, index) + 1));
    }
  }
  return { keptMentions, excludedMentions };
}

/** A comma continues the list only before a conjunction: "not Kayole, Ruaka" asks for Ruaka. */
function findListEnd(mentions: Mention[], startIndex: number): number {
  let endIndex = startIndex;
  for (let index = startIndex + 2; mayBeName(mentions, index); index += 2) {
    const separator = getWord(mentions[index - 1]);
    if (CONJUNCTIONS.has(separator)) endIndex = index;
    else if (separator !== ',') break;
  }
  return endIndex;
}

function mayBeName(mentions: Mention[], index: number): boolean {
  return index === mentions.length - 1 || Boolean(mentions[index]?.candidates.length);
}

function getWord(mention: Mention | undefined): string {
  return mention ? mention.key || mention.text : '';
}
