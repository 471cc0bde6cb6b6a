import {
  type DevicePreferences,
  readPreferences,
  writePreferences,
} from '../../services/device/preferences';
import { selectPreferences } from '../connectionSelectors';
import { selectUser } from '../selectors';
import { updateConnections } from '../slices/connectionsSlice';
import type { AppThunk } from '../types';

export function loadPreferences(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const preferences = await readPreferences(userId);
    if (selectUser(getState())?.id === userId) dispatch(updateConnections({ preferences }));
  };
}

export function updatePreferences(changes: Partial<DevicePreferences>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    const storedPreferences = selectPreferences(getState());
    if (!user || !storedPreferences) throw new Error('updatePreferences needs loaded preferences');
    const preferences = { ...storedPreferences, ...changes };
    dispatch(updateConnections({ preferences }));
    await writePreferences(user.id, preferences);
  };
}
