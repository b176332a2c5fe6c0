import { describe, expect, it } from 'vitest';
import { COUNTIES, findCounty } from '../../src/gazetteer/counties.ts';

describe('COUNTIES', () => {
  it('has 47 distinct names', () => {
    expect(new Set(COUNTIES).size).toBe(47);
  });
});

describe('findCounty', () => {
  it.each([
    ['NAIROBI', 'Nairobi'],
    ['Kiambu County', 'Kiambu'],
    ['Muranga', "Murang'a"],
    ['taita taveta', 'Taita-Taveta'],
    ['homabay', 'Homa Bay'],
  ])('resolves "%s" to %s', (text, expectedCounty) => {
    expect(findCounty(text)).toBe(expectedCounty);
  });

  it.each(['', 'County', 'Eldoret'])('returns undefined for "%s"', (text) => {
    expect(findCounty(text)).toBeUndefined();
  });
});
