import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { Platform } from 'react-native';

export type TravelMode = 'driving' | 'transit' | 'walking';

/** In order of preference. The last URL works without the Google Maps app. */
export function listDirectionsUrls({ lat, lng }: Coordinates, travelMode: TravelMode): string[] {
  const routeUrl = `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=${travelMode}`;
  // Google Maps has no turn-by-turn navigation for transit, so it lists the routes to choose from.
  if (travelMode === 'transit') return [routeUrl];

  const universalUrl = `${routeUrl}&dir_action=navigate`;
  if (Platform.OS !== 'android') return [universalUrl];
  return [`google.navigation:q=${lat},${lng}&mode=${travelMode === 'driving' ? 'd' : 'w'}`, universalUrl];
}

export function getExactPin(details: UnlockedListing | undefined): Coordinates | undefined {
  return details?.lat === undefined || details.lng === undefined ? undefined : { lat: details.lat, lng: details.lng };
}
