import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsOffline } from '../../../api/api-context';
import { usePreference, useSetPreferences } from '../../../api/use-preferences';
import { useHasPassed } from '../../../api/use-server-time';

const MAX_STORED_ID_COUNT = 20;

/** Calls `onPrompt` once for a booking on this phone, when its outcome is due and an answer could be sent. */
export function useOutcomePrompt({ id, outcomeDueAt }: Booking, isEnabled: boolean, onPrompt: () => void): void {
  const isDue = useHasPassed(outcomeDueAt);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const promptedIds = usePreference('outcomePromptBookingIds') ?? [];
  const setPreferences = useSetPreferences();
  const shouldPrompt = isEnabled && isDue && isFocused && !isOffline && !promptedIds.includes(id);

  const showPrompt = useEffectEvent(() => {
    setPreferences({ outcomePromptBookingIds: [id, ...promptedIds].slice(0, MAX_STORED_ID_COUNT) });
    onPrompt();
  });
  useEffect(() => {
    if (shouldPrompt) showPrompt();
  }, [shouldPrompt]);
}
