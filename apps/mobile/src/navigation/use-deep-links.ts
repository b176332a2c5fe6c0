import { parseSharedListingIds } from '@house-hunting/domain/links/shared-links';
import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { StackRoutes } from '../components/routes';
import { useDevice } from '../device/device-context';
import { findOpenListingId, isSigningIn, removeSignInRoutes } from './sign-in-navigation';

/** A link closes Sign-in, and waits for the name step to end. Call the returned function whenever navigation changes. */
export function useDeepLinks(navigationRef: NavigationContainerRefWithCurrent<StackRoutes>): () => void {
  const { links } = useDevice();
  const pendingListingIdsRef = useRef<string[]>([]);

  const openPendingLink = useCallback(() => {
    const listingIds = pendingListingIdsRef.current;
    const [listingId] = listingIds;
    const state = navigationRef.isReady() && navigationRef.getRootState();
    if (!listingId || !state) return;
    // Android delivers the launch link again when it restarts the app, which must not close that listing's Sign-in.
    const isAlreadyOpen = isSigningIn(state) && listingIds.length === 1 && findOpenListingId(state) === listingId;
    if (isSigningIn(state) && !isAlreadyOpen) return navigationRef.reset(removeSignInRoutes(state));
    if (state.routes[0]?.name !== 'Tabs') return;

    pendingListingIdsRef.current = [];
    if (isAlreadyOpen) return;
    if (listingIds.length > 1) navigationRef.navigate('SharedComparison', { listingIds });
    else navigationRef.navigate('ListingDetail', { listingId });
  }, [navigationRef]);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      pendingListingIdsRef.current = parseSharedListingIds(url ?? '');
      openPendingLink();
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribeToUrls(handleUrl);
  }, [links, openPendingLink]);

  return openPendingLink;
}
