import { describe, expect, it } from 'vitest';
import { normalizeAreaName } from '../../src/gazetteer/normalize-area-name.ts';

describe('normalizeAreaName', () => {
  it.each([
    ["Lang'ata", 'langata'],
    ['Mũrang’a', 'muranga'],
    ['Ngong Rd.', 'ngongroad'],
    ['msa rd', 'mombasaroad'],
    [' Buru  Buru ', 'buruburu'],
    ['Githurai-44', 'githurai44'],
    ['?!', ''],
  ])('normalizes "%s" to "%s"', (text, expectedKey) => {
    expect(normalizeAreaName(text)).toBe(expectedKey);
  });
});
