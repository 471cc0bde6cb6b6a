import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AxiosAdapter } from 'axios';
import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import type { DeviceServices } from '../services/device/DeviceServices';
import { startBackgroundSync } from './backgroundSync';
import { createAppStore } from './createAppStore';
import { ServicesContext } from './servicesContext';
import { restoreSession } from './thunks/session';

interface StoreProviderProps {
  services: DeviceServices;
  apiAdapter?: AxiosAdapter;
  children: ReactNode;
}

/** Renders its children once the stored session and cache are loaded. */
export function StoreProvider({ services, apiAdapter, children }: StoreProviderProps) {
  const [app] = useState(() => ({
    ...createAppStore({ services, apiAdapter, openStorage: createAsyncStorage }),
    device: services,
  }));
  const [restoration, setRestoration] = useState<{ error?: unknown }>();

  useEffect(() => {
    app.store.dispatch(restoreSession()).then(
      () => setRestoration({}),
      (error) => setRestoration({ error }),
    );
    return startBackgroundSync(app.store);
  }, [app]);

  // The error boundary offers a retry; starting empty would hide unsent edits.
  if (restoration?.error) throw restoration.error;

  return (
    <ServicesContext value={app}>
      <Provider store={app.store}>{restoration && children}</Provider>
    </ServicesContext>
  );
}
