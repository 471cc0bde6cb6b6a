import { NavigationContainer } from '@react-navigation/native';
import { OverlayProvider } from '../components/ConfirmationAlert';
import { useDeviceServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectSessionStatus } from '../store';
import { navigationRef } from './navigationRef';
import { navigationTheme } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { hideSplashScreen } = useDeviceServices();
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={hideSplashScreen}>
      <OverlayProvider>
        <RootNavigator isSignedIn={isSignedIn} />
      </OverlayProvider>
    </NavigationContainer>
  );
}
