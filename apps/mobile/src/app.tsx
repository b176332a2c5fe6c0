import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { ApiClient } from './api/api-client';
import { ApiProvider } from './api/api-context';
import { SessionProvider } from './api/session-provider';
import { OfflineAnnouncement } from './components/screen/offline-banner';
import type { Device } from './device/device';
import { DeviceContext } from './device/device-context';
import { LanguageProvider } from './i18n/language-provider';
import { CrashScreen } from './navigation/crash-screen';
import { RootNavigator } from './navigation/root-navigator';
import { IsDarkThemeContext } from './ui/theme';
import { ToastProvider } from './ui/toast';

export function App({ device, apiClient }: { device: Device; apiClient: ApiClient }): ReactElement {
  const colorScheme = useColorScheme();
  return (
    <IsDarkThemeContext value={colorScheme === 'dark'}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <DeviceContext value={device}>
              <LanguageProvider>
                <ApiProvider apiClient={apiClient}>
                  <SessionProvider>
                    <ToastProvider>
                      <StatusBar style="auto" />
                      <OfflineAnnouncement />
                      <ErrorBoundary FallbackComponent={CrashScreen} onError={hideSplashScreen}>
                        <RootNavigator />
                      </ErrorBoundary>
                    </ToastProvider>
                  </SessionProvider>
                </ApiProvider>
              </LanguageProvider>
            </DeviceContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </IsDarkThemeContext>
  );
}
