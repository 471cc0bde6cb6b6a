import { useEffect } from 'react';
import { showToast } from '../../components/ToastBanner';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppSelector, useAppStore, useUser } from '../../hooks/useStore';
import { removeAppointmentEvents } from '../../services/calendar/deviceCalendar';
import { selectSessionStatus } from '../../store';
import { selectPreferences } from '../../store/connectionSelectors';

/**
 * Removes clients' names from the phone's calendar, and their photos from its temporary files,
 * when the user signs out or deletes the account. An expired session keeps both.
 */
export function useSignOutCleanup(): void {
  const { calendar, deleteTemporaryFiles } = useDeviceServices();
  const store = useAppStore();
  const userId = useUser()?.id;
  const isCalendarConnected = !!useAppSelector(selectPreferences)?.calendarConnectionId;

  useEffect(() => {
    if (!userId) return;
    return () => {
      if (selectSessionStatus(store.getState()) !== 'signedOut') return;
      Promise.all([
        deleteTemporaryFiles(),
        isCalendarConnected && removeAppointmentEvents(calendar, userId),
      ]).catch(() => showToast("We couldn't remove everything from this phone.", 'danger'));
    };
  }, [calendar, deleteTemporaryFiles, isCalendarConnected, store, userId]);
}
