import { describe, expect, it } from 'vitest';
import { AREAS } from '../../src/gazetteer/areas.ts';
import { findNearestArea, listAreasNear } from '../../src/gazetteer/nearby-areas.ts';
import { calculateDistanceKm, NAIROBI_CENTER } from '../../src/geography/coordinates.ts';

describe('findNearestArea', () => {
  it.each([
    ['Kilimani, Nairobi', { lat: -1.291, lng: 36.787 }],
    ['Ruaka, Kiambu', { lat: -1.204, lng: 36.782 }],
    ['Kitengela, Kajiado', { lat: -1.474, lng: 36.962 }],
    ['Section 58, Nakuru', { lat: -0.285, lng: 36.097 }],
  ])('returns %s for a pin inside its radius', (expectedName, coordinates) => {
    expect(findNearestArea(coordinates).name).toBe(expectedName);
  });

  it('prefers a covering estate to a nearer ward', () => {
    const wardCenters = AREAS.filter((area) => area.name === 'Lindi, Nairobi');

    expect(wardCenters.map((center) => findNearestArea(center).kind)).toEqual(['estate']);
  });

  it('returns a ward for a pin far from any town', () => {
    expect(findNearestArea({ lat: 3.3, lng: 38.3 }).kind).toBe('ward');
  });

  it('never returns a county, road or university, even at its center', () => {
    const excludedKinds = ['county', 'road', 'university'];
    const centers = AREAS.filter((area) => excludedKinds.includes(area.kind));

    expect(centers.map(findNearestArea).filter((area) => excludedKinds.includes(area.kind))).toEqual([]);
  });
});

describe('listAreasNear', () => {
  it('returns maxCount areas', () => {
    expect(listAreasNear(NAIROBI_CENTER, 5)).toHaveLength(5);
  });

  it('sorts by ascending distance', () => {
    const distancesKm = listAreasNear(NAIROBI_CENTER, 20).map((area) => calculateDistanceKm(NAIROBI_CENTER, area));

    expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
  });

  it('returns only estates and towns', () => {
    const kinds = listAreasNear(NAIROBI_CENTER, 300).map((area) => area.kind);

    expect(new Set(kinds)).toEqual(new Set(['estate', 'town']));
  });
});
