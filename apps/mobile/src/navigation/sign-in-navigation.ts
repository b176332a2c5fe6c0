import type { InitialState, NavigationState, PartialState } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { ignoreError } from '../api/ignore-error';
import type { GuestState, SignedInState } from '../api/session-state';
import { hasBrowsed } from '../api/storage/guest-storage';
import type { SignInRequest } from '../api/storage/preferences';
import type { UserStorage } from '../api/storage/user-storage';
import type { StackRoutes } from '../components/routes';

export type RouteList = InitialState['routes'];

const OPEN_SIGN_IN_LIFETIME_MS = 30 * millisecondsInMinute;
const SIGN_IN_ROUTE_NAMES = ['SignIn', 'EnterCode'];
const COMPARISON_ROUTE_NAMES = ['SavedListings', 'Comparison', 'SharedComparison'];

/** The screens beneath Sign-in, as `useAccountAction` leaves them. */
function listOriginRoutes({ reason, listingId }: SignInRequest): RouteList {
  const params = reason === 'account' ? undefined : { pendingAction: reason };
  if (listingId) return [{ name: 'Tabs' }, { name: 'ListingDetail', params: { listingId, ...params } }];
  return [{ name: 'Tabs', state: { routes: [{ name: reason === 'list' ? 'MyListings' : 'Browse', params }] } }];
}

function createSignInState(request: SignInRequest): InitialState {
  return { routes: [...listOriginRoutes(request), { name: 'SignIn', params: request }] };
}

function findOpenSignIn({ preferenceStore }: UserStorage): SignInRequest | undefined {
  const { openSignIn } = preferenceStore.getState();
  return openSignIn && Date.now() - openSignIn.updatedAtMs < OPEN_SIGN_IN_LIFETIME_MS ? openSignIn : undefined;
}

export function findOpenListingId({ routes }: { routes: { name: string; params?: object }[] }): string | undefined {
  const params = routes.filter(({ name }) => name === 'ListingDetail').at(-1)?.params;
  return (params as StackRoutes['ListingDetail'] | undefined)?.listingId;
}

/** The open screens to which an expired session returns. A listing keeps only its id, because the account may change. */
export function listRestorableRoutes({ routes }: NavigationState): RouteList {
  return routes.flatMap(({ name, params }) => {
    if (name === 'ListingDetail')
      return { name, params: { listingId: (params as StackRoutes['ListingDetail']).listingId } };
    return COMPARISON_ROUTE_NAMES.includes(name) ? { name, params } : [];
  });
}

/** `restorableRoutes` are those that were open when the session ended. */
export function getGuestInitialState({ storage, endReason }: GuestState, restorableRoutes: RouteList): InitialState {
  if (endReason === 'expired' && restorableRoutes.length > 0) {
    const request: SignInRequest = { reason: 'account', listingId: findOpenListingId({ routes: restorableRoutes }) };
    return { routes: [{ name: 'Tabs' }, ...restorableRoutes, { name: 'SignIn', params: request }] };
  }

  const openSignIn = findOpenSignIn(storage);
  if (openSignIn) return createSignInState(openSignIn);
  return { routes: [{ name: hasBrowsed(storage) ? 'Tabs' : 'SignIn' }] };
}

/** Stores what `getGuestInitialState` needs at the next launch. */
export function storeGuestNavigation({ storage }: GuestState, { routes }: NavigationState): void {
  const { preferenceStore } = storage;
  const request = routes.find(({ name }) => name === 'SignIn')?.params as SignInRequest | undefined;
  const isUnchanged = hasBrowsed(storage) && !request && !preferenceStore.getState().openSignIn;
  if (routes[0]?.name !== 'Tabs' || isUnchanged) return;

  const openSignIn = request && { ...request, updatedAtMs: Date.now() };
  preferenceStore.saveState({ isBrowsingAsGuest: true, openSignIn }).catch(ignoreError);
}

/** Resumes the action of a new user whose app closed at the name step. */
export function getSignedInInitialState({ storage }: SignedInState): InitialState | undefined {
  const openSignIn = findOpenSignIn(storage);
  return openSignIn && { routes: listOriginRoutes(openSignIn) };
}

export function clearFinishedSignIn({ storage }: SignedInState, state: NavigationState): void {
  const isUnfinished = isSigningIn(state) || state.routes.some(({ name }) => name === 'EditName');
  if (isUnfinished || !storage.preferenceStore.getState().openSignIn) return;
  storage.preferenceStore.saveState({ openSignIn: undefined }).catch(ignoreError);
}

export function isSigningIn({ routes }: NavigationState): boolean {
  return routes.some(({ name }) => SIGN_IN_ROUTE_NAMES.includes(name));
}

/** Keeps the screens beneath Sign-in mounted. A `user` without a name is asked for one first. */
export function removeSignInRoutes(
  { routes }: NavigationState,
  user?: SignedInState['user'],
): PartialState<NavigationState> {
  const originRoutes = routes.filter(({ name }) => !SIGN_IN_ROUTE_NAMES.includes(name)) as RouteList;
  if (user?.displayName === '')
    return { routes: [...originRoutes, { name: 'EditName', params: { isFirstSignIn: true } }] };
  return { routes: originRoutes.length > 0 ? originRoutes : [{ name: 'Tabs' }] };
}
