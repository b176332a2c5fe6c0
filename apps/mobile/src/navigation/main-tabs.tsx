import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSendReadState } from '../api/notification-queries';
import { useCurrentUser } from '../api/shared-queries';
import type { TabRoutes } from '../components/routes';
import { AccountScreen } from '../features/account/account-screen';
import { MyBookingsScreen } from '../features/bookings/my-bookings-screen';
import { BrowseScreen } from '../features/browse/browse-screen';
import { useResumeInterruptedForm } from '../features/listing-form/use-resume-interrupted-form';
import { MyListingsScreen } from '../features/my-listings/my-listings-screen';
import { usePaymentTracking } from '../features/payment/use-payment-tracking';
import { useResumePendingPayment } from '../features/payment/use-resume-pending-payment';
import { ReviewScreen } from '../features/review/review-screen';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  const user = useCurrentUser();
  useResumePendingPayment();
  usePaymentTracking();
  useResumeInterruptedForm();
  useSendReadState();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      <Tab.Screen name="Browse" component={BrowseScreen} />
      {/* Mounted at launch, so that an active booking's contacts are cached before the user goes offline. */}
      <Tab.Screen name="MyBookings" component={MyBookingsScreen} options={{ lazy: false }} />
      <Tab.Screen name="MyListings" component={MyListingsScreen} />
      {user.role === 'verifier' && <Tab.Screen name="Review" component={ReviewScreen} />}
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
