import { describe, expect, it } from 'vitest';
import { AREAS, findArea, getAreaLabel, listPopularAreas } from '../../src/gazetteer/areas.ts';
import { COUNTIES } from '../../src/gazetteer/counties.ts';
import { isWithinBounds, KENYA_BOUNDS } from '../../src/geography/coordinates.ts';

describe('AREAS', () => {
  it('has one record for each county', () => {
    const countyNames = AREAS.filter((area) => area.kind === 'county').map((area) => area.name);

    expect(countyNames).toEqual(COUNTIES.map((county) => `${county} County`));
  });

  it('has at least 400 estates', () => {
    expect(AREAS.filter((area) => area.kind === 'estate').length).toBeGreaterThanOrEqual(400);
  });

  it('uses only the declared kinds', () => {
    expect(new Set(AREAS.map((area) => area.kind))).toEqual(
      new Set(['county', 'town', 'estate', 'road', 'university', 'ward']),
    );
  });

  it('uses only the declared counties', () => {
    expect(new Set(AREAS.map((area) => area.county))).toEqual(new Set(COUNTIES));
  });

  it('ends every name below county level with its county', () => {
    expect(AREAS.filter((area) => area.kind !== 'county' && !area.name.endsWith(`, ${area.county}`))).toEqual([]);
  });

  it('locates every area in Kenya', () => {
    expect(AREAS.filter((area) => !isWithinBounds(area, KENYA_BOUNDS))).toEqual([]);
  });

  it('gives every area a positive radius', () => {
    expect(AREAS.filter((area) => !(area.radiusKm > 0))).toEqual([]);
  });
});

describe('findArea', () => {
  it('resolves every name to its own record', () => {
    expect(AREAS.filter((area) => findArea(area.name) !== area)).toEqual([]);
  });

  it.each([
    ['kilimani nairobi', 'Kilimani, Nairobi'],
    ['LANGATA', "Lang'ata, Nairobi"],
    ['Ngong Rd', 'Ngong Road, Nairobi'],
    ['Banana Hill', 'Banana, Kiambu'],
  ])('resolves "%s" to %s', (text, expectedName) => {
    expect(findArea(text)?.name).toBe(expectedName);
  });

  it.each([
    ['Rongai', 'Ongata Rongai, Kajiado'],
    ['Pipeline', 'Pipeline, Nairobi'],
    ['Kiambu', 'Kiambu County'],
  ])('resolves the ambiguous "%s" to the best rank', (text, expectedName) => {
    expect(findArea(text)?.name).toBe(expectedName);
  });

  it.each(['', 'kilim', 'kilinani', 'constructor'])('returns undefined for "%s"', (text) => {
    expect(findArea(text)).toBeUndefined();
  });
});

describe('getAreaLabel', () => {
  it.each([
    ['Kilimani, Nairobi', 'Kilimani'],
    ['Kiambu County', 'Kiambu County'],
  ])('labels "%s" as "%s"', (name, expectedLabel) => {
    expect(AREAS.filter((area) => area.name === name).map(getAreaLabel)).toEqual([expectedLabel]);
  });
});

describe('listPopularAreas', () => {
  it('returns 8 areas of rank 1', () => {
    expect(listPopularAreas().map((area) => area.rank)).toEqual(Array(8).fill(1));
  });
});
