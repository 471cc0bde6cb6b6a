import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { colors } from '../../../config/theme';
import type { NotificationService } from '../DeviceServices';
import { notificationPermission } from './permissions';

let tapListener: ((appointmentId: string) => void) | undefined;
/** A tap that started the app arrives before anything has subscribed. */
let pendingAppointmentId: string | undefined;

function deliverPendingTap() {
  if (!tapListener || !pendingAppointmentId) return;
  tapListener(pendingAppointmentId);
  pendingAppointmentId = undefined;
}

function handleTap(notification: Notification | undefined) {
  const appointmentId = notification?.data?.appointmentId;
  if (typeof appointmentId !== 'string') return;
  pendingAppointmentId = appointmentId;
  deliverPendingTap();
}

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) handleTap(detail.notification);
}

// Which of these reports a tap depends on whether the app was open, suspended or closed.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));

export const notifications: NotificationService = {
  ...notificationPermission,

  subscribeToTaps(listener) {
    tapListener = listener;
    deliverPendingTap();
    return () => {
      tapListener = undefined;
    };
  },

  async setScheduledNotifications(scheduledNotifications) {
    await notifee.cancelTriggerNotifications();
    const channelId = await notifee.createChannel({
      id: 'appointments',
      name: 'Appointment reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    for (const { timestamp, appointmentId, ...content } of scheduledNotifications) {
      // The library rejects a time that has passed.
      if (timestamp <= Date.now()) continue;
      await notifee.createTriggerNotification(
        {
          ...content,
          data: { appointmentId },
          android: { channelId, smallIcon: 'ic_notification', color: colors.accent },
          ios: { sound: 'default' },
        },
        { type: TriggerType.TIMESTAMP, timestamp },
      );
    }
  },
};
