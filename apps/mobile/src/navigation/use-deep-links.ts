import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { StackRoutes } from '../components/routes';
import { useDevice } from '../device/device-context';
import { isSigningIn, removeSignInRoutes } from './sign-in-navigation';

const LISTING_LINK_PATTERN = /\/homes\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/i;

/** A link closes Sign-in, and waits for the name step to end. Call the returned function whenever navigation changes. */
export function useDeepLinks(navigationRef: NavigationContainerRefWithCurrent<StackRoutes>): () => void {
  const { links } = useDevice();
  const pendingListingIdRef = useRef<string>(undefined);

  const openPendingLink = useCallback(() => {
    const listingId = pendingListingIdRef.current;
    const state = navigationRef.isReady() && navigationRef.getRootState();
    if (!listingId || !state) return;
    if (isSigningIn(state)) return navigationRef.reset(removeSignInRoutes(state));
    if (state.routes[0]?.name !== 'Tabs') return;

    pendingListingIdRef.current = undefined;
    navigationRef.navigate('ListingDetail', { listingId });
  }, [navigationRef]);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      pendingListingIdRef.current = LISTING_LINK_PATTERN.exec(url ?? '')?.[1];
      openPendingLink();
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribeToUrls(handleUrl);
  }, [links, openPendingLink]);

  return openPendingLink;
}
