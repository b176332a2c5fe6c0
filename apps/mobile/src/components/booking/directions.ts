import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { Platform } from 'react-native';

export type TravelMode = 'driving' | 'walking';

/** In order of preference. The last URL works without the Google Maps app. */
export function listDirectionsUrls({ lat, lng }: Coordinates, travelMode: TravelMode): string[] {
  const universalUrl = `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=${travelMode}&dir_action=navigate`;
  if (Platform.OS !== 'android') return [universalUrl];
  return [`google.navigation:q=${lat},${lng}&mode=${travelMode === 'driving' ? 'd' : 'w'}`, universalUrl];
}

export function getExactPin(details: UnlockedListing | undefined): Coordinates | undefined {
  return details?.lat === undefined || details.lng === undefined ? undefined : { lat: details.lat, lng: details.lng };
}
