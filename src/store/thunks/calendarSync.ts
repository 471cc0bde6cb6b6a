import { updateAppointment } from '../../services/api/booking';
import {
  deleteDeviceConnection,
  fetchBusyBlocks,
  fetchCalendarConnections,
  putDeviceBusyBlocks,
  requestGoogleSync,
} from '../../services/api/calendars';
import { getErrorMessage, isNetworkError } from '../../services/api/errors';
import {
  getSyncRange,
  readBusyBlocks,
  writeAppointmentEvents,
} from '../../services/calendar/deviceCalendar';
import type { DeviceCalendarService } from '../../services/device/DeviceServices';
import { selectNamedAppointments, selectPreferences } from '../connectionSelectors';
import type { RootState } from '../rootReducer';
import { selectHasAllRecords, selectUser } from '../selectors';
import { updateConnections } from '../slices/connectionsSlice';
import type { AppThunk } from '../types';
import { synchronizeRecords } from './sync';

function selectDeviceConnection(state: RootState) {
  const user = selectUser(state);
  const id = selectPreferences(state)?.calendarConnectionId;
  return user?.role === 'artist' && id ? { id, ownerId: user.id } : undefined;
}

/** Runs step and stores its outcome under errorKey. A network error shows as the offline state. */
function runStep(
  errorKey: 'googleError' | 'deviceError',
  step: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const message = await step().then(
      () => null,
      (error) => (isNetworkError(error) ? null : getErrorMessage(error)),
    );
    dispatch(updateConnections({ [errorKey]: message }));
  };
}

/** Reads the connections and their busy times from the server. Never rejects. */
export function loadCalendars(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const { startTime, endTime } = getSyncRange();
    const range = { from: new Date(startTime).toISOString(), to: new Date(endTime).toISOString() };
    try {
      const [calendars, busyBlocks] = await Promise.all([
        fetchCalendarConnections(api),
        fetchBusyBlocks(api, range),
      ]);
      dispatch(updateConnections({ calendars, busyBlocks, loadError: null }));
    } catch (error) {
      dispatch(updateConnections({ loadError: getErrorMessage(error) }));
    }
  };
}

function writeDeviceEvents(calendar: DeviceCalendarService): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const isGranted = (await calendar.getPermission()) === 'granted';
    const state = getState();
    const connection = selectDeviceConnection(state);
    // Until the first sync's last page, an appointment that is not pulled yet would look deleted.
    if (!isGranted || !connection || !selectHasAllRecords(state)) return;
    const appointments = selectNamedAppointments(state);
    const idChanges = await writeAppointmentEvents(calendar, connection.ownerId, appointments);
    for (const { appointmentId, deviceEventId } of idChanges) {
      await updateAppointment(api, appointmentId, { deviceEventId });
    }
    // Storing each response instead would start one more export per event.
    if (idChanges.length > 0) await dispatch(synchronizeRecords());
  };
}

function uploadDeviceBusyTimes(calendar: DeviceCalendarService): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const connection = selectDeviceConnection(getState());
    if (!connection) return;
    const isDeviceAccessRevoked = (await calendar.getPermission()) !== 'granted';
    dispatch(updateConnections({ isDeviceAccessRevoked }));
    if (isDeviceAccessRevoked) return deleteDeviceConnection(api, connection.id);
    const busyBlocks = await readBusyBlocks(calendar, connection.ownerId);
    // An upload after a disconnect would create the connection again.
    if (selectDeviceConnection(getState())?.id !== connection.id) return;
    await putDeviceBusyBlocks(api, connection.id, busyBlocks);
  };
}

/** Writes the appointments to the phone's calendar, if it is connected. Never rejects. */
export function exportAppointments(calendar: DeviceCalendarService): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(writeDeviceEvents(calendar)).catch((error) => {
      if (isNetworkError(error)) return;
      dispatch(updateConnections({ deviceError: getErrorMessage(error) }));
    });
}

/** Syncs both calendars in both directions. Never rejects: each failure is stored. */
export function syncCalendars(calendar: DeviceCalendarService): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await Promise.all([
      dispatch(runStep('googleError', () => requestGoogleSync(api))),
      dispatch(runStep('deviceError', () => dispatch(uploadDeviceBusyTimes(calendar)))),
    ]);
    await Promise.all([dispatch(exportAppointments(calendar)), dispatch(loadCalendars())]);
  };
}
