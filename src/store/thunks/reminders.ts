import type { NotificationService } from '../../services/device/DeviceServices';
import { listReminders } from '../../utils/reminders';
import { createMutex } from '../../utils/tasks';
import { selectNamedAppointments, selectPreferences } from '../connectionSelectors';
import { selectUser } from '../selectors';
import type { AppThunk } from '../types';

/** Replacing the schedule takes several native calls, which must not interleave. */
const runExclusive = createMutex();

/** Replaces the scheduled reminders. There are none unless an artist has turned them on. */
export function scheduleReminders(
  notifications: NotificationService,
  timeZone: string,
): AppThunk<Promise<void>> {
  return (_dispatch, getState) =>
    runExclusive(async () => {
      const state = getState();
      const preferences = selectPreferences(state);
      const isOn = selectUser(state)?.role === 'artist' && preferences?.areRemindersOn;
      const leadMinutes = isOn ? preferences.reminderLeadMinutes : [];
      await notifications.setScheduledNotifications(
        listReminders(selectNamedAppointments(state), { leadMinutes, timeZone, now: Date.now() }),
      );
    });
}
