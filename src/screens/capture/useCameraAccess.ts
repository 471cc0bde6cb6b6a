import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../../hooks/useServices';
import type { PermissionState } from '../../services/device/DeviceServices';

interface CameraAccess {
  status: 'checking' | 'granted' | 'denied';
  /** False in the background and under another screen, where the camera must be released. */
  isActive: boolean;
}

/** Asks for the camera once, and checks again whenever the user returns, e.g. from Settings. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useDeviceServices();
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(true);
  const [permission, setPermission] = useState<PermissionState>('undetermined');

  useEffect(() => {
    const showDenial = () => setPermission('denied');
    camera.requestPermission().then(setPermission, showDenial);
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInForeground(appState === 'active');
      if (appState === 'active') camera.getPermission().then(setPermission, showDenial);
    });
    return () => subscription.remove();
  }, [camera]);

  const isActive = isFocused && isInForeground;
  if (permission === 'undetermined') return { status: 'checking', isActive };
  return { status: permission === 'granted' ? 'granted' : 'denied', isActive };
}
