import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import { useState } from 'react';
import { useAction } from '../../../api/use-action';
import type { LocationGrant } from '../../../device/device';
import { useDevice } from '../../../device/device-context';

type LocateFailure = 'denied' | 'approximate' | 'unavailable';

export interface Locator {
  isLocating: boolean;
  failure: LocateFailure | undefined;
  setFailure(failure: LocateFailure | undefined): void;
  locatePhone(grant: LocationGrant): void;
}

/** The state that `LocateButton` and `LocateStatus` share. */
export function useLocator(onLocate: (coordinates: Coordinates) => void): Locator {
  const { location } = useDevice();
  const [failure, setFailure] = useState<LocateFailure>();

  const locateAction = useAction(async (grant: LocationGrant) => {
    if (grant !== 'precise') return setFailure(grant);
    setFailure(undefined);
    const coordinates = await location.getCoordinates('precise');
    return coordinates ? onLocate(coordinates) : setFailure('unavailable');
  });

  return { isLocating: locateAction.isRunning, failure, setFailure, locatePhone: locateAction.runAction };
}
