import { useEffect } from 'react';
import { showToast } from '../../components/ToastBanner';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppSelector, useAppStore, useUser } from '../../hooks/useStore';
import { removeAppointmentEvents } from '../../services/calendar/deviceCalendar';
import { selectSessionStatus } from '../../store';
import { selectPreferences } from '../../store/connectionSelectors';

/**
 * Removes clients' photos from the phone's temporary files when the session ends, and their names
 * from its calendar. An expired session keeps the events, which other devices may share.
 */
export function useSignOutCleanup(): void {
  const { calendar, deleteTemporaryFiles } = useDeviceServices();
  const store = useAppStore();
  const userId = useUser()?.id;
  const isCalendarConnected = !!useAppSelector(selectPreferences)?.calendarConnectionId;

  useEffect(() => {
    if (!userId) return;
    return () => {
      const status = selectSessionStatus(store.getState());
      if (status === 'signedIn') return;
      Promise.all([
        deleteTemporaryFiles(),
        status === 'signedOut' && isCalendarConnected && removeAppointmentEvents(calendar, userId),
      ]).catch(() => showToast("We couldn't remove everything from this phone.", 'danger'));
    };
  }, [calendar, deleteTemporaryFiles, isCalendarConnected, store, userId]);
}
