import { DefaultTheme, NavigationContainer, useNavigationContainerRef, type Theme } from '@react-navigation/native';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useSession } from '../api/session-provider';
import { SignedInProvider } from '../api/signed-in-provider';
import type { StackRoutes } from '../components/routes';
import { useColors, useIsDarkTheme } from '../ui/theme';
import { useAppFonts } from '../ui/use-app-fonts';
import { SignedInStack, SignedOutStack } from './stacks';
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
  const { state } = useSession();
  const theme = useNavigationTheme();
  const areFontsReady = useAppFonts();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const openPendingLink = useDeepLinks(navigationRef);
  if (!areFontsReady || state.status === 'loading') return null;

  function handleReady(): void {
    hideSplashScreen();
    openPendingLink();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={handleReady} onStateChange={openPendingLink}>
      {state.status === 'signed_in' ? (
        <SignedInProvider key={state.user.id} state={state}>
          <SignedInStack />
        </SignedInProvider>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}
