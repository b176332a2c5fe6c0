import { describe, expect, it } from 'vitest';
import { AREAS } from '../../src/gazetteer/areas.ts';
import { suggestAreas } from '../../src/gazetteer/suggest-areas.ts';

function suggestNames(text: string) {
  return suggestAreas(text).map((area) => area.name);
}

describe('suggestAreas', () => {
  it.each([
    ['a prefix', 'kil', 'Kilimani, Nairobi'],
    ['an unfinished second word', 'kahawa su', 'Kahawa Sukari, Kiambu'],
    ['a substring', 'sukari', 'Kahawa Sukari, Kiambu'],
    ['the county first', 'Nairobi, Kilimani', 'Kilimani, Nairobi'],
    ['reversed words', 'sukari kahawa', 'Kahawa Sukari, Kiambu'],
    ['punctuation', "lang'ata", "Lang'ata, Nairobi"],
    ['a missing space', 'Ngongroad', 'Ngong Road, Nairobi'],
    ['an extra space', 'Buru Buru', 'Buruburu, Nairobi'],
    ['an abbreviation', 'Ngong Rd', 'Ngong Road, Nairobi'],
    ['an alias', 'rongai', 'Ongata Rongai, Kajiado'],
    ['an acronym', 'KU', 'Kenyatta University, Nairobi'],
    ['a number', 'Githurai 44', 'Githurai 44, Nairobi'],
    ['extra words', 'Sunrise Court Utawala phase 2', 'Utawala, Nairobi'],
    ['an inserted letter', 'Zimmermann', 'Zimmerman, Nairobi'],
    ['a replaced letter', 'kilinani', 'Kilimani, Nairobi'],
    ['a deleted letter', 'roysmbu', 'Roysambu, Nairobi'],
    ['transposed letters', 'kitegnela', 'Kitengela, Kajiado'],
    ['a neighboring county', 'Ruaka Nairobi', 'Ruaka, Kiambu'],
  ])('matches %s: "%s"', (_description, text, expectedName) => {
    expect(suggestNames(text)[0]).toBe(expectedName);
  });

  it.each(['Nairobi', 'Mombasa', 'Nakuru'])('ranks the county first for "%s"', (county) => {
    expect(suggestNames(county)[0]).toBe(`${county} County`);
  });

  it.each([
    ['Milimani Nakuru', 'Milimani, Nakuru'],
    ['Kisumu Milimani', 'Milimani, Kisumu'],
    ['Machakos, Eastleigh', 'Eastleigh, Machakos'],
    ['huruma eldoret', 'Huruma, Uasin Gishu'],
    ['Rongai Nakuru', 'Rongai, Nakuru'],
  ])('disambiguates "%s" by its town or county', (text, expectedName) => {
    expect(suggestNames(text)[0]).toBe(expectedName);
  });

  it.each(['Parklands Westlands', 'Westlands Parklands'])('ranks the smaller area first in "%s"', (text) => {
    expect(suggestNames(text).slice(0, 2)).toEqual(['Parklands, Nairobi', 'Westlands, Nairobi']);
  });

  it.each([
    ['Sarit Centre, Westlands, Nairobi', 'Westlands, Nairobi'],
    ['Kasarani, Kasarani, Nairobi', 'Kasarani, Nairobi'],
    ['Jogoo Rd, Jogoo Road, Nairobi', 'Jogoo Road, Nairobi'],
  ])('suggests the area that "%s" names twice', (text, expectedName) => {
    expect(suggestNames(text)[0]).toBe(expectedName);
  });

  it('ranks an estate above the town that a street is named after', () => {
    expect(suggestNames('Nyali Close, Loresho')[0]).toBe('Loresho, Nairobi');
  });

  it('ranks a prefix of a label above a prefix of an alias', () => {
    expect(suggestNames('nai')[0]).toBe('Nairobi County');
  });

  it('treats an abbreviation as a prefix too', () => {
    expect(suggestNames('mt')).toContain('Mtwapa, Kilifi');
  });

  it('ranks every area first for its full name', () => {
    expect(AREAS.map((area) => area.name).filter((name) => suggestNames(name)[0] !== name)).toEqual([]);
  });

  it('returns at most 6 areas', () => {
    expect(suggestAreas('k')).toHaveLength(6);
  });

  it.each(['', ' , ', 'xqzvw'])('returns no area for "%s"', (text) => {
    expect(suggestAreas(text)).toEqual([]);
  });
});
