import uuid from 'react-native-uuid';
import type {
  DeviceCalendarService,
  DeviceServices,
  NotificationService,
  PermissionService,
  SharingService,
} from '../../src/services/device/DeviceServices';
import type { DeviceStateStore, SharedItem } from './deviceState';

export function createPermissionService(
  { getState, setState }: DeviceStateStore,
  key: 'cameraPermission' | 'calendarPermission' | 'notificationPermission',
): PermissionService {
  return {
    getPermission: async () => getState()[key],
    async requestPermission() {
      if (getState()[key] === 'undetermined') setState({ [key]: getState().permissionAnswer });
      return getState()[key];
    },
  };
}

function createCalendarService(store: DeviceStateStore): DeviceCalendarService {
  function readEvents() {
    const { calendarPermission, calendarEvents } = store.getState();
    if (calendarPermission !== 'granted') {
      throw new Error(`Calendar access needs permission "granted", not "${calendarPermission}"`);
    }
    return calendarEvents;
  }

  return {
    ...createPermissionService(store, 'calendarPermission'),
    listEvents: async (startTime, endTime) =>
      readEvents().filter((event) => event.startTime < endTime && event.endTime > startTime),
    async saveEvent(details, eventId = uuid.v4()) {
      const otherEvents = readEvents().filter(({ id }) => id !== eventId);
      store.setState({
        calendarEvents: [...otherEvents, { ...details, id: eventId, isBusy: true }],
      });
      return eventId;
    },
    async deleteEvent(eventId) {
      store.setState({ calendarEvents: readEvents().filter(({ id }) => id !== eventId) });
    },
  };
}

function createNotificationService(store: DeviceStateStore): NotificationService {
  return {
    ...createPermissionService(store, 'notificationPermission'),
    setScheduledNotifications: async (scheduledNotifications) =>
      store.setState({ scheduledNotifications }),
    subscribeToTaps: (listener) =>
      store.subscribe(() => {
        const { tappedNotification } = store.getState();
        if (!tappedNotification) return;
        store.setState({ tappedNotification: null });
        listener(tappedNotification.appointmentId);
      }),
  };
}

function createSharingService({ getState, setState }: DeviceStateStore): SharingService {
  async function recordItem(item: SharedItem) {
    setState({ sharedItems: [...getState().sharedItems, item] });
  }

  return {
    shareLink: (url, message) => recordItem({ kind: 'link', url, message }),
    shareImage: (uri) => recordItem({ kind: 'image', uri }),
    shareDownload: ({ url, fileName }) => recordItem({ kind: 'download', url, fileName }),
    copyText: async (clipboardText) => setState({ clipboardText }),
  };
}

/** The services that the preview and the Jest tests share. They only read and write the state. */
export function createStateBackedServices(store: DeviceStateStore) {
  const { getState, setState } = store;
  return {
    calendar: createCalendarService(store),
    sharing: createSharingService(store),
    notifications: createNotificationService(store),
    sessionToken: {
      load: async () => getState().sessionToken,
      save: async (sessionToken) => setState({ sessionToken }),
      clear: async () => setState({ sessionToken: null }),
    },
    openSystemSettings: async () =>
      setState({ systemSettingsOpenCount: getState().systemSettingsOpenCount + 1 }),
    playHaptic: () => {},
    deleteTemporaryFiles: async () => {},
    hideSplashScreen: async () => {},
    startBackgroundFetch: () => () => {},
  } satisfies Partial<DeviceServices>;
}
