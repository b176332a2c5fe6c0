import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { useSession } from '../api/session-provider';
import { ViewerProvider } from '../api/viewer-provider';
import type { StackRoutes } from '../components/routes';
import { useColors, useIsDarkTheme } from '../ui/theme';
import { useAppFonts } from '../ui/use-app-fonts';
import {
  clearFinishedSignIn,
  getGuestInitialState,
  getSignedInInitialState,
  listRestorableRoutes,
  removeSignInRoutes,
  storeGuestNavigation,
  type RouteList,
} from './sign-in-navigation';
import { AppStack } from './stacks';
import { useDeepLinks } from './use-deep-links';

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...DefaultTheme,
    dark: useIsDarkTheme(),
    colors: { ...colors, card: colors.background, notification: colors.error },
  };
}

export function RootNavigator(): ReactElement | null {
  const { state, endedSessionCount } = useSession();
  const theme = useNavigationTheme();
  const areFontsReady = useAppFonts();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const openPendingLink = useDeepLinks(navigationRef);
  const [restorableRoutes, setRestorableRoutes] = useState<RouteList>([]);

  const newUser = state?.status === 'signed_in' && state.isNew ? state.user : undefined;
  useEffect(() => {
    const navigationState = newUser && navigationRef.isReady() && navigationRef.getRootState();
    if (navigationState) navigationRef.reset(removeSignInRoutes(navigationState, newUser));
  }, [navigationRef, newUser]);

  if (!areFontsReady || !state) return null;

  function handleStateChange(navigationState: NavigationState | undefined): void {
    if (!navigationState) return;
    const routes = listRestorableRoutes(navigationState);
    if (!isEqual(routes, restorableRoutes)) setRestorableRoutes(routes);
    if (state?.status === 'guest') storeGuestNavigation(state, navigationState);
    if (state?.status === 'signed_in') clearFinishedSignIn(state, navigationState);
    openPendingLink();
  }

  function handleReady(): void {
    hideSplashScreen();
    handleStateChange(navigationRef.getRootState());
  }

  return (
    <ViewerProvider key={endedSessionCount} state={state}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={
          state.status === 'guest' ? getGuestInitialState(state, restorableRoutes) : getSignedInInitialState(state)
        }
        onReady={handleReady}
        onStateChange={handleStateChange}
      >
        <AppStack />
      </NavigationContainer>
    </ViewerProvider>
  );
}
