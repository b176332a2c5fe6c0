import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSendReadState } from '../api/notification-queries';
import { useOptionalUser } from '../api/shared-queries';
import { useAccountAction } from '../components/actions/use-account-action';
import { useListingFormOpener } from '../components/listing/use-listing-form-opener';
import type { TabRoutes } from '../components/routes';
import { AccountScreen } from '../features/account/account-screen';
import { MyBookingsScreen } from '../features/bookings/my-bookings-screen';
import { BrowseScreen } from '../features/browse/browse-screen';
import { GuestBookingsScreen, GuestListingsScreen } from '../features/guest/guest-screens';
import { useResumeInterruptedForm } from '../features/listing-form/use-resume-interrupted-form';
import { MyListingsScreen } from '../features/my-listings/my-listings-screen';
import { usePaymentTracking } from '../features/payment/use-payment-tracking';
import { useResumePendingPayment } from '../features/payment/use-resume-pending-payment';
import { ReviewScreen } from '../features/review/review-screen';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

function AccountTasks(): null {
  useResumePendingPayment();
  usePaymentTracking();
  useResumeInterruptedForm();
  useSendReadState();
  return null;
}

/** Stays mounted across a sign-in, after which it opens the form for a guest who tapped "List a home". */
function MyListingsTab(screenProps: BottomTabScreenProps<TabRoutes, 'MyListings'>): ReactElement {
  const user = useOptionalUser();
  const { addListing } = useListingFormOpener();
  const startListing = useAccountAction('list', () => {
    if (user?.suspensionReason === null) addListing();
  });
  return user ? <MyListingsScreen {...screenProps} /> : <GuestListingsScreen onAddListing={startListing} />;
}

export function MainTabs(): ReactElement {
  const user = useOptionalUser();
  return (
    <>
      {user && <AccountTasks />}
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
        <Tab.Screen name="Browse" component={BrowseScreen} />
        {/* Mounted at launch, so that an active booking's contacts are cached before the user goes offline. */}
        <Tab.Screen
          name="MyBookings"
          component={user ? MyBookingsScreen : GuestBookingsScreen}
          options={{ lazy: false }}
        />
        <Tab.Screen name="MyListings" component={MyListingsTab} />
        {user?.role === 'verifier' && <Tab.Screen name="Review" component={ReviewScreen} />}
        <Tab.Screen name="Account" component={AccountScreen} />
      </Tab.Navigator>
    </>
  );
}
