import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LashDesign, EyeShape } from './api.generated';

export type LibrarySection = 'looks' | 'maps' | 'favourites' | 'analyses' | 'inspiration';

export type MainTabParamList = {
  Home: undefined;
  Library: { section?: LibrarySection } | undefined;
  Clients: undefined;
  /** date (YYYY-MM-DD) selects the week. The default is today. */
  Calendar: { date?: string } | undefined;
  Settings: undefined;
};

/** A set that an editor starts from: a recommendation, a catalogue style or a map. */
export interface DesignSource {
  name: string;
  design: LashDesign;
  styleId?: string;
  mapId?: string;
}

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;

  Main: NavigatorScreenParams<MainTabParamList> | undefined;

  /** source is the set to try on once the photo is analysed. */
  Capture: { clientId?: string; source?: DesignSource } | undefined;
  /** Shows the photo's latest analysis, or starts one. */
  Analysis: {
    photoId: string;
    analysisId?: string;
    eyeSide?: 'left' | 'right';
    source?: DesignSource;
  };
  AllStyles: { analysisId: string };
  /** lookId reopens a look. Without a photo the styles are shown on the vector eye. */
  TryOn:
    | {
        lookId?: string;
        photoId?: string;
        analysisId?: string;
        clientId?: string;
        source?: DesignSource;
      }
    | undefined;
  MapEditor:
    | {
        mapId?: string;
        /** The look that the map is attached to once it is saved. */
        lookId?: string;
        clientId?: string;
        analysisId?: string;
        eyeShape?: EyeShape;
        source?: DesignSource;
      }
    | undefined;
  MapView: { source: DesignSource };
  Inspiration: { inspirationId?: string; clientId?: string } | undefined;

  ClientDetail: { clientId: string };
  ClientForm: { clientId?: string } | undefined;
  Consultation: { consultationId?: string; clientId?: string } | undefined;

  Appointment: { appointmentId: string };
  /** appointmentId reschedules. date (YYYY-MM-DD) and time (HH:mm) are preselected. */
  Booking:
    | {
        appointmentId?: string;
        clientId?: string;
        serviceId?: string;
        lookId?: string;
        mapId?: string;
        date?: string;
        time?: string;
      }
    | undefined;
  Availability: undefined;
  Studio: undefined;
  StudioDetails: undefined;
  ServiceForm: { serviceId?: string } | undefined;

  Profile: undefined;
  CalendarConnections: undefined;
  Notifications: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof MainTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<MainTabParamList, Name>,
  ScreenProps<'Main'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
