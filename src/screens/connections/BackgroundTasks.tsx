import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../../components/ToastBanner';
import { useDeviceServices } from '../../hooks/useServices';
import {
  useAppDispatch,
  useAppSelector,
  useIsArtist,
  useIsOnline,
  useUser,
} from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { navigationRef } from '../../navigation/navigationRef';
import { selectHasAllRecords, synchronizeRecords } from '../../store';
import { selectNamedAppointments, selectPreferences } from '../../store/connectionSelectors';
import { exportAppointments, syncCalendars } from '../../store/thunks/calendarSync';
import { loadPreferences } from '../../store/thunks/preferences';
import { scheduleReminders } from '../../store/thunks/reminders';
import { MINUTE_MS } from '../../utils/dateTime';
import { useSignOutCleanup } from './useSignOutCleanup';

const CALENDAR_SYNC_INTERVAL_MS = 15 * MINUTE_MS;

function useLoadedPreferences() {
  const dispatch = useAppDispatch();
  const userId = useUser()?.id;
  useEffect(() => {
    if (userId) void dispatch(loadPreferences(userId));
  }, [dispatch, userId]);
  return useAppSelector(selectPreferences);
}

/**
 * Keeps reminders and calendars current. It stays mounted while signed out, because that is when
 * it cancels the reminders.
 */
export function BackgroundTasks() {
  const { calendar, notifications, startBackgroundFetch } = useDeviceServices();
  const dispatch = useAppDispatch();
  const preferences = useLoadedPreferences();
  const appointments = useAppSelector(selectNamedAppointments);
  const hasAllRecords = useAppSelector(selectHasAllRecords);
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const isArtist = useIsArtist();
  const isSyncActive = isArtist && preferences !== null;
  useSignOutCleanup();

  const updateReminders = useCallback(
    () =>
      dispatch(scheduleReminders(notifications, timeZone)).catch(() =>
        showToast("We couldn't update your reminders.", 'danger'),
      ),
    [dispatch, notifications, timeZone],
  );

  useEffect(() => {
    void updateReminders();
  }, [updateReminders, appointments, preferences, isArtist]);

  useEffect(() => {
    if (!isSyncActive) return;
    return notifications.subscribeToTaps((appointmentId) =>
      navigationRef.navigate('Appointment', { appointmentId }),
    );
  }, [notifications, isSyncActive]);

  useEffect(() => {
    if (isSyncActive && hasAllRecords) void dispatch(exportAppointments(calendar));
  }, [dispatch, calendar, appointments, hasAllRecords, isSyncActive]);

  useEffect(() => {
    if (isSyncActive && isOnline) void dispatch(syncCalendars(calendar));
  }, [dispatch, calendar, isSyncActive, isOnline]);

  useEffect(() => {
    if (!isSyncActive) return;
    async function syncEverything() {
      await dispatch(synchronizeRecords());
      await Promise.all([dispatch(syncCalendars(calendar)), updateReminders()]);
    }
    const timer = setInterval(syncEverything, CALENDAR_SYNC_INTERVAL_MS);
    const stopBackgroundFetch = startBackgroundFetch(syncEverything);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void syncEverything();
    });
    return () => {
      clearInterval(timer);
      stopBackgroundFetch();
      subscription.remove();
    };
  }, [dispatch, calendar, startBackgroundFetch, updateReminders, isSyncActive]);

  return null;
}
