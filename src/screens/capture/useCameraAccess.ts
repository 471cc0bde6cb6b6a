import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePermission } from '../../hooks/usePermission';
import { useDeviceServices } from '../../hooks/useServices';

interface CameraAccess {
  status: 'checking' | 'granted' | 'denied';
  /** False in the background and under another screen, where the camera must be released. */
  isActive: boolean;
}

/** Asks for the camera when it has not been asked for yet, and follows the answer. */
export function useCameraAccess(): CameraAccess {
  const { permission, requestPermission } = usePermission(useDeviceServices().camera);
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    if (permission === 'undetermined') void requestPermission();
  }, [permission, requestPermission]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInForeground(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  const isActive = isFocused && isInForeground;
  if (permission === null || permission === 'undetermined') return { status: 'checking', isActive };
  return { status: permission === 'granted' ? 'granted' : 'denied', isActive };
}
