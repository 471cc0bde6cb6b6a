import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AllStylesScreen } from '../screens/analysis/AllStylesScreen';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { BookingScreen } from '../screens/booking/BookingScreen';
import { AppointmentScreen } from '../screens/calendar/AppointmentScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { CalendarConnectionsScreen } from '../screens/connections/CalendarConnectionsScreen';
import { NotificationsScreen } from '../screens/connections/NotificationsScreen';
import { ConsultationScreen } from '../screens/consultation/ConsultationScreen';
import { InspirationScreen } from '../screens/library/InspirationScreen';
import { MapEditorScreen } from '../screens/maps/MapEditorScreen';
import { MapViewScreen } from '../screens/maps/MapViewScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { ServiceFormScreen } from '../screens/studio/ServiceFormScreen';
import { StudioDetailsScreen } from '../screens/studio/StudioDetailsScreen';
import { StudioScreen } from '../screens/studio/StudioScreen';
import { TryOnScreen } from '../screens/tryOn/TryOnScreen';
import type { RootStackParamList } from '../types/navigation';
import { MainTabs } from './MainTabs';

interface RootNavigatorProps {
  isSignedIn: boolean;
}

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ isSignedIn }: RootNavigatorProps) {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Analysis" component={AnalysisScreen} />
          <Stack.Screen name="AllStyles" component={AllStylesScreen} />
          <Stack.Screen name="TryOn" component={TryOnScreen} />
          <Stack.Screen name="MapEditor" component={MapEditorScreen} />
          <Stack.Screen name="MapView" component={MapViewScreen} />
          <Stack.Screen name="Inspiration" component={InspirationScreen} />
          <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
          <Stack.Screen name="ClientForm" component={ClientFormScreen} />
          <Stack.Screen name="Consultation" component={ConsultationScreen} />
          <Stack.Screen name="Appointment" component={AppointmentScreen} />
          <Stack.Screen name="Booking" component={BookingScreen} />
          <Stack.Screen name="Availability" component={AvailabilityScreen} />
          <Stack.Screen name="Studio" component={StudioScreen} />
          <Stack.Screen name="StudioDetails" component={StudioDetailsScreen} />
          <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="CalendarConnections" component={CalendarConnectionsScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
