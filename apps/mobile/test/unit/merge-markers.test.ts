import { mergeOverlappingMarkers } from '../../src/features/browse/map/merge-markers';

const SINGLE_MARKER = {
  lat: -1.205,
  lng: 36.778,
  listingCount: 1,
  minRentKes: 8000,
  bounds: { south: -1.21, west: 36.77, north: -1.2, east: 36.78 },
};
const CLUSTER_MARKER = {
  lat: -1.205,
  lng: 36.782,
  listingCount: 3,
  minRentKes: 12_000,
  bounds: { south: -1.21, west: 36.78, north: -1.2, east: 36.79 },
};

it('merges overlapping markers at the position of the larger one', () => {
  expect(mergeOverlappingMarkers([SINGLE_MARKER, CLUSTER_MARKER], 14)).toEqual([
    {
      lat: -1.205,
      lng: 36.782,
      listingCount: 4,
      minRentKes: 8000,
      bounds: { south: -1.21, west: 36.77, north: -1.2, east: 36.79 },
    },
  ]);
});

it('keeps markers apart at a zoom where they do not overlap', () => {
  expect(mergeOverlappingMarkers([CLUSTER_MARKER, SINGLE_MARKER], 16)).toEqual([CLUSTER_MARKER, SINGLE_MARKER]);
});
