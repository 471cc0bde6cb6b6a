import type { AxiosAdapter } from 'axios';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HapticsContext } from './src/components/HapticsContext';
import { ToastHost } from './src/components/ToastBanner';
import { colors } from './src/config/theme';
import { AppNavigation } from './src/navigation/AppNavigation';
import { BackgroundTasks } from './src/screens/connections/BackgroundTasks';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import type { DeviceServices } from './src/services/device/DeviceServices';
import { StoreProvider } from './src/store/StoreProvider';

interface AppProps {
  services: DeviceServices;
  /** Replaces axios's network transport. */
  apiAdapter?: AxiosAdapter;
}

export function App({ services, apiAdapter }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <HapticsContext value={services.playHaptic}>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={services.hideSplashScreen}>
              <StoreProvider services={services} apiAdapter={apiAdapter}>
                <BackgroundTasks />
                <AppNavigation />
              </StoreProvider>
            </ErrorBoundary>
            <ToastHost />
          </HapticsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
