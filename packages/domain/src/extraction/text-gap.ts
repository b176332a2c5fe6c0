/** Replaces what an extractor has read, so that later extractors do not join the words on both sides of it. */
export const GAP = ' ; ';
