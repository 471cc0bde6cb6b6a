import {
  checkMultiple,
  checkNotifications,
  type Permission,
  type PermissionStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionService, PermissionState } from '../DeviceServices';

/**
 * The library's "denied" means that a prompt can still be shown. Android reports "blocked" only in
 * answer to a request.
 */
function convertStatuses(statuses: PermissionStatus[], wasRequested: boolean): PermissionState {
  if (statuses.includes('blocked') || statuses.includes('unavailable')) return 'blocked';
  if (statuses.includes('denied')) return wasRequested ? 'denied' : 'undetermined';
  return statuses.includes('limited') ? 'limited' : 'granted';
}

/** Reports the most restrictive state among the permissions. */
export function createPermissionService(permissions: Permission[]): PermissionService {
  return {
    getPermission: async () =>
      convertStatuses(Object.values(await checkMultiple(permissions)), false),
    requestPermission: async () =>
      convertStatuses(Object.values(await requestMultiple(permissions)), true),
  };
}

export const notificationPermission: PermissionService = {
  getPermission: async () => convertStatuses([(await checkNotifications()).status], false),
  requestPermission: async () =>
    convertStatuses([(await requestNotifications(['alert', 'sound'])).status], true),
};
