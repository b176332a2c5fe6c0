/**
 * Closed word classes, and the words for the search itself. They are trimmed from `unmatchedText` and never corrected
 * to a name. The list need not be complete, because a word must match the gazetteer to become an area.
 */
const GRAMMAR_WORDS = new Set(
  [
    'a an the any some i im me my we our you it is am are be do have has can that which there not no please pls hi hello',
    'in at near around along off within with without and or n for to from of on by next close per but either about max',
    'ya za wa la cha vya kwa na au ama kama tu ni si sio iko kuna iwe hapo huko pale hapa ndani karibu katika bila',
    'maeneo eneo mtaa side sides area yangu wangu yoyote anywhere popote tafadhali mambo niaje',
    'want need looking find show get rent rental rentals let vacant available budget ksh kshs kes',
    'house houses home homes apartment apartments flat flats room rooms unit place nyumba keja hao panga chumba kodi',
  ].flatMap((words) => words.split(' ')),
);

/** Kiswahili verbs of wanting and having with any subject and tense ("nataka", "tunatafuta"), and "-enye" (having). */
const SWAHILI_VERB_PATTERN =
  /^(?:(?:ni|tu|a|u)?(?:na|nge|ta|me|li|ku)(?:taka|tafu?ta|hitaji|saka|penda|omba|pata|panga|kodi(?:sha)?)|(?:ni|tu|i|zi|ya)(?:ko|na|kiwa)|kuna[yz]o|(?:y|z|ch|vy|kw|p)enye)$/;

/** `word` must be in lowercase, without punctuation. */
export function isGrammarWord(word: string): boolean {
  return GRAMMAR_WORDS.has(word) || SWAHILI_VERB_PATTERN.test(word);
}
