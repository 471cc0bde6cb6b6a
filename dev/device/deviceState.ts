import type {
  DeviceCalendarEvent,
  PermissionState,
  ScheduledNotification,
} from '../../src/services/device/DeviceServices';

export type SharedItem =
  | { kind: 'link'; url: string; message: string }
  | { kind: 'image'; uri: string }
  | { kind: 'download'; url: string; fileName: string };

/** What a stand-in device holds. Tests set it to arrange a case and read it to check the result. */
export interface DeviceState {
  cameraPermission: PermissionState;
  calendarPermission: PermissionState;
  notificationPermission: PermissionState;
  /** The user's answer to the next permission prompt. */
  permissionAnswer: PermissionState;
  /** The image in front of the preview's camera. null shows a drawn scene. */
  cameraPhotoUrl: string | null;
  calendarEvents: DeviceCalendarEvent[];
  scheduledNotifications: ScheduledNotification[];
  /** Setting it taps that notification. */
  tappedNotification: ScheduledNotification | null;
  sharedItems: SharedItem[];
  clipboardText: string;
  sessionToken: string | null;
  systemSettingsOpenCount: number;
}

export interface DeviceStateStore {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  subscribe(listener: () => void): () => void;
}

const INITIAL_STATE: DeviceState = {
  cameraPermission: 'granted',
  calendarPermission: 'undetermined',
  notificationPermission: 'undetermined',
  permissionAnswer: 'granted',
  cameraPhotoUrl: null,
  calendarEvents: [],
  scheduledNotifications: [],
  tappedNotification: null,
  sharedItems: [],
  clipboardText: '',
  sessionToken: null,
  systemSettingsOpenCount: 0,
};

export function createDeviceStateStore(initialState?: Partial<DeviceState>): DeviceStateStore {
  let state = { ...INITIAL_STATE, ...initialState };
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
