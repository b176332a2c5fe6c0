import type { StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import type { ListingStatus } from '@house-hunting/domain/listings/listing-enums';
import type { ListingPreview, ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import type { PhotoSet } from '@house-hunting/domain/photos/photo-schemas';
import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListingDraft } from '../api/storage/listing-drafts';
import type { SignInRequest } from '../api/storage/preferences';

export type AccountActionName = Exclude<SignInRequest['reason'], 'account'>;

export type PendingActionParams = {
  /** The action for which a guest left this screen to sign in. */
  pendingAction?: AccountActionName;
};

export type TabRoutes = {
  Browse: PendingActionParams | undefined;
  MyBookings: undefined;
  MyListings: (PendingActionParams & { listingId?: string }) | undefined;
  Review: undefined;
  Account: undefined;
};

export type StackRoutes = {
  /** It has no params as the app's first screen. */
  SignIn: SignInRequest | undefined;
  EnterCode: { phone: string; isCodeSent: boolean };
  EditName: { isFirstSignIn: boolean };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  /** The chosen workplace is added to `filters`. `text` starts the search for it. */
  Workplace: { filters: SearchFilters; text?: string };
  WorkplacePin: { filters: SearchFilters };
  SavedListings: undefined;
  Comparison: { listingIds: string[] };
  SharedComparison: { listingIds: string[] };
  SearchAlerts: undefined;
  /** `summary` lets the screen open before the listing has loaded, and offline. `ownStatus` marks it as the user's own. */
  ListingDetail: PendingActionParams & { listingId: string; summary?: ListingSummary; ownStatus?: ListingStatus };
  PhotoViewer: { photos: PhotoSet; initialIndex: number };
  Pay: {
    listingId: string;
    preview?: ListingPreview;
    /** Defaults to the account's number. Null leaves the field blank. */
    phone?: string | null;
    /** The listing's version in the attempt that this one follows. */
    seenVersion?: number;
    viewing?: ViewingSlot;
  };
  PaymentStatus: { bookingId: string; input?: StartBookingInput };
  Booking: { bookingId: string };
  AddListing: undefined;
  Import: undefined;
  ImportedDrafts: undefined;
  /** A stored draft with the same `listingId` takes precedence over `draft`. */
  ListingForm: { draft: ListingDraft };
  ReviewQueue: undefined;
  Disputes: undefined;
  ListingReports: undefined;
  RefundPayouts: undefined;
  Suspensions: undefined;
  ReviewSearch: undefined;
  /** With `isFromQueue`, a decision opens the queue's next listing. */
  ReviewListing: { listingId: string; isFromQueue?: boolean };
  Lister: { listerId: string };
  DisputeCase: { disputeId: string };
  Notifications: undefined;
  Help: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type AppNavigation = NativeStackNavigationProp<StackRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
