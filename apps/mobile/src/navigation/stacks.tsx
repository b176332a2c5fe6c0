import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useIsGuest } from '../api/viewer-context';
import type { StackRoutes } from '../components/routes';
import { EditNameScreen } from '../features/account/edit-name-screen';
import { HelpScreen } from '../features/account/help-screen';
import { AddListingScreen } from '../features/add-listing/add-listing-screen';
import { BookingScreen } from '../features/bookings/booking-screen';
import { SearchAlertsScreen } from '../features/browse/saved/search-alerts-screen';
import { SearchScreen } from '../features/browse/search/search-screen';
import { WorkplacePinScreen } from '../features/browse/workplace/workplace-pin-screen';
import { WorkplaceScreen } from '../features/browse/workplace/workplace-screen';
import { GuestNotificationsScreen } from '../features/guest/guest-screens';
import { ListingDetailScreen } from '../features/listing-detail/listing-detail-screen';
import { PhotoViewerScreen } from '../features/listing-detail/photo-viewer-screen';
import { ImportedDraftsScreen } from '../features/listing-form/import/drafts/imported-drafts-screen';
import { ImportScreen } from '../features/listing-form/import/import-screen';
import { ListingFormScreen } from '../features/listing-form/listing-form-screen';
import { NotificationsScreen } from '../features/notifications/notifications-screen';
import { PayScreen } from '../features/payment/pay-screen';
import { PaymentStatusScreen } from '../features/payment/payment-status-screen';
import { DisputeCaseScreen } from '../features/review/disputes/dispute-case-screen';
import {
  DisputesScreen,
  ListingReportsScreen,
  RefundPayoutsScreen,
  ReviewQueueScreen,
  ReviewSearchScreen,
  SuspensionsScreen,
} from '../features/review/list-screens';
import { ListerScreen } from '../features/review/listers/lister-screen';
import { ReviewListingScreen } from '../features/review/listings/review-listing-screen';
import { ComparisonScreen, SharedComparisonScreen } from '../features/saved-listings/comparison/comparison-screen';
import { SavedListingsScreen } from '../features/saved-listings/saved-listings-screen';
import { EnterCodeScreen } from '../features/sign-in/enter-code-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { MainTabs } from './main-tabs';

const Stack = createNativeStackNavigator<StackRoutes>();
const SCREEN_OPTIONS = { headerShown: false };
// From iOS 26 a swipe anywhere on a screen goes back, which conflicts with dragging a map or a zoomed photo.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** One stack serves the guest and the user, so that signing in leaves her screens as they are. */
export function AppStack(): ReactElement {
  const isGuest = useIsGuest();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Workplace" component={WorkplaceScreen} />
      <Stack.Screen name="WorkplacePin" component={WorkplacePinScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="SavedListings" component={SavedListingsScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="SharedComparison" component={SharedComparisonScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} getId={({ params }) => params.listingId} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ ...EDGE_SWIPE_OPTIONS, animation: 'fade' }}
      />
      <Stack.Screen name="Notifications" component={isGuest ? GuestNotificationsScreen : NotificationsScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      {!isGuest && (
        <>
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="SearchAlerts" component={SearchAlertsScreen} />
          <Stack.Screen name="Pay" component={PayScreen} />
          <Stack.Screen name="PaymentStatus" component={PaymentStatusScreen} />
          <Stack.Screen name="Booking" component={BookingScreen} />
          <Stack.Screen name="AddListing" component={AddListingScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="ImportedDrafts" component={ImportedDraftsScreen} />
          <Stack.Screen name="ListingForm" component={ListingFormScreen} options={EDGE_SWIPE_OPTIONS} />
          <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
          <Stack.Screen name="Disputes" component={DisputesScreen} />
          <Stack.Screen name="ListingReports" component={ListingReportsScreen} />
          <Stack.Screen name="RefundPayouts" component={RefundPayoutsScreen} />
          <Stack.Screen name="Suspensions" component={SuspensionsScreen} />
          <Stack.Screen name="ReviewSearch" component={ReviewSearchScreen} />
          <Stack.Screen name="Lister" component={ListerScreen} />
          <Stack.Screen name="ReviewListing" component={ReviewListingScreen} />
          <Stack.Screen name="DisputeCase" component={DisputeCaseScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
