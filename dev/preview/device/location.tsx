import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import { PERMISSION_ICONS } from '@house-hunting/mobile/src/components/permission-sheet';
import type {
  DeviceLocation,
  PermissionStatus,
  PreciseLocationButtonProps,
} from '@house-hunting/mobile/src/device/device';
import { Button } from '@house-hunting/mobile/src/ui/button';
import { MIN_TOUCH_SIZE } from '@house-hunting/mobile/src/ui/tokens';
import type { ReactElement } from 'react';

const POSITION_TIMEOUT_MS = 5_000;

export const location: DeviceLocation = {
  getPermission,
  requestPermission,
  getCoordinates,
  PreciseLocationButton,
  canButtonScroll: true,
};

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** A browser shows its permission prompt only in response to a position request. */
function requestPermission(): Promise<PermissionStatus> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: Infinity },
    );
  });
}

function getCoordinates(accuracy: 'approximate' | 'precise'): Promise<Coordinates | null> {
  const isPrecise = accuracy === 'precise';
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: POSITION_TIMEOUT_MS, enableHighAccuracy: isPrecise, maximumAge: isPrecise ? 0 : Infinity },
    );
  });
}

/** A browser has no system button, and no approximate permission. */
function PreciseLocationButton({ label, onResult }: PreciseLocationButtonProps): ReactElement {
  async function requestPreciseLocation(): Promise<void> {
    onResult((await requestPermission()) === 'granted' ? 'precise' : 'denied');
  }
  return (
    <Button
      label={label}
      icon={PERMISSION_ICONS.location}
      variant="floating"
      isSmall
      onPress={requestPreciseLocation}
      style={{ minHeight: MIN_TOUCH_SIZE }}
    />
  );
}
