import {
  completeGoogleAuthorization,
  deleteDeviceConnection,
  deleteGoogleConnection,
  startGoogleAuthorization,
} from '../../services/api/calendars';
import { removeAppointmentEvents } from '../../services/calendar/deviceCalendar';
import type { DeviceCalendarService, DeviceServices } from '../../services/device/DeviceServices';
import { createId } from '../../utils/createId';
import { selectPreferences } from '../connectionSelectors';
import { selectUser } from '../selectors';
import { updateConnections } from '../slices/connectionsSlice';
import type { AppThunk } from '../types';
import { loadCalendars, syncCalendars } from './calendarSync';
import { updatePreferences } from './preferences';

/** Resolves to false when the user closes the browser or refuses consent. */
export function connectGoogle(
  openAuthSession: DeviceServices['openAuthSession'],
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api }) => {
    const returnUrl = await openAuthSession(await startGoogleAuthorization(api));
    const parameters = new URLSearchParams(returnUrl?.split('?')[1] ?? '');
    const code = parameters.get('code');
    const state = parameters.get('state');
    if (!code || !state) return false;
    await completeGoogleAuthorization(api, { code, state });
    await dispatch(loadCalendars());
    return true;
  };
}

export function disconnectGoogle(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await deleteGoogleConnection(api);
    dispatch(updateConnections({ googleError: null }));
    await dispatch(loadCalendars());
  };
}

/** Connects this phone's calendar. The caller has obtained the permission. */
export function connectDeviceCalendar(calendar: DeviceCalendarService): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const calendarConnectionId = selectPreferences(getState())?.calendarConnectionId ?? createId();
    await dispatch(updatePreferences({ calendarConnectionId }));
    await dispatch(syncCalendars(calendar));
  };
}

/** Removes a phone's busy times. For this phone it also removes the events that it wrote. */
export function disconnectDevice(
  calendar: DeviceCalendarService,
  connectionId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const user = selectUser(getState());
    await deleteDeviceConnection(api, connectionId);
    if (user && selectPreferences(getState())?.calendarConnectionId === connectionId) {
      await dispatch(updatePreferences({ calendarConnectionId: null }));
      dispatch(updateConnections({ isDeviceAccessRevoked: false, deviceError: null }));
      await removeAppointmentEvents(calendar, user.id);
    }
    await dispatch(loadCalendars());
  };
}
