import type { AxiosInstance } from 'axios';
import { createContext } from 'react';
import type { DeviceServices } from '../services/device/DeviceServices';
import type { MediaCache } from '../services/sync/mediaCache';

export interface AppServices {
  device: DeviceServices;
  api: AxiosInstance;
  mediaCache: MediaCache;
}

export const ServicesContext = createContext<AppServices | null>(null);
