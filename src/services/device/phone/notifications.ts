import notifee, { AndroidImportance, TriggerType } from 'react-native-notify-kit';
import { colors } from '../../../config/theme';
import type { NotificationService } from '../DeviceServices';
import { notificationPermission } from './permissions';

export const notifications: NotificationService = {
  ...notificationPermission,

  async setScheduledNotifications(scheduledNotifications) {
    await notifee.cancelTriggerNotifications();
    const channelId = await notifee.createChannel({
      id: 'appointments',
      name: 'Appointment reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    for (const { timestamp, ...content } of scheduledNotifications) {
      // The library rejects a time that has passed.
      if (timestamp <= Date.now()) continue;
      await notifee.createTriggerNotification(
        {
          ...content,
          android: { channelId, smallIcon: 'ic_notification', color: colors.accent },
          ios: { sound: 'default' },
        },
        { type: TriggerType.TIMESTAMP, timestamp },
      );
    }
  },
};
