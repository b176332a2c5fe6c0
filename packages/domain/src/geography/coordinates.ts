export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const KM_PER_DEGREE = 111.195;
export const KENYA_BOUNDS: Bounds = { south: -4.9, west: 33.9, north: 5.1, east: 41.95 };
export const NAIROBI_CENTER: Coordinates = { lat: -1.286, lng: 36.817 };

/** Planar distance. Kenya straddles the equator, so the error is below 0.6% anywhere in the country. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.hypot(from.lat - to.lat, from.lng - to.lng) * KM_PER_DEGREE;
}

/** Rounds to 3 decimals (about 110 m), the precision of every public coordinate. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function getBoundsAround({ lat, lng }: Coordinates, radiusKm: number): Bounds {
  const degrees = radiusKm / KM_PER_DEGREE;
  return { south: lat - degrees, west: lng - degrees, north: lat + degrees, east: lng + degrees };
}
