import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** One user's choices on this phone. They are not synced, because permissions are per phone. */
export interface DevicePreferences {
  /** The id of this phone's calendar connection, or null while it is not connected. */
  calendarConnectionId: string | null;
  areRemindersOn: boolean;
  reminderLeadMinutes: number[];
}

const DATABASE_NAME = 'lashline-preferences';

const DEFAULT_PREFERENCES: DevicePreferences = {
  calendarConnectionId: null,
  areRemindersOn: false,
  reminderLeadMinutes: [30],
};

export async function readPreferences(userId: string): Promise<DevicePreferences> {
  const json = await createAsyncStorage(DATABASE_NAME).getItem(userId);
  return { ...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}') };
}

export function writePreferences(userId: string, preferences: DevicePreferences): Promise<void> {
  return createAsyncStorage(DATABASE_NAME).setItem(userId, JSON.stringify(preferences));
}
