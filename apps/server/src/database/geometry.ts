// PostgreSQL's geometric types are planar, with x as longitude and y as latitude, both in degrees.
import { KM_PER_DEGREE, type Bounds, type Coordinates } from '@house-hunting/domain/geography/coordinates';

export function toPoint({ lat, lng }: Coordinates): string {
  return `(${lng},${lat})`;
}

export function toCircle(center: Coordinates, radiusKm: number): string {
  return `<${toPoint(center)},${radiusKm / KM_PER_DEGREE}>`;
}

export function toBox({ south, west, north, east }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}
