import { createContext } from 'react';
import type { DeviceServices } from '../services/device/DeviceServices';

export const HapticsContext = createContext<DeviceServices['playHaptic']>(() => undefined);
