import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionService, PermissionState } from '../services/device/DeviceServices';

/** Follows a permission, also when it changes in the system settings. null until first read. */
export function usePermission(service: PermissionService) {
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    async function readPermission() {
      const state = await service.getPermission();
      // Android reports a refused permission as undetermined until it is requested again.
      setPermission((previous) =>
        state === 'undetermined' && previous !== 'granted' ? (previous ?? state) : state,
      );
    }
    void readPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [service]);

  const requestPermission = useCallback(async () => {
    const state = await service.requestPermission();
    setPermission(state);
    return state;
  }, [service]);

  return { permission, requestPermission };
}
