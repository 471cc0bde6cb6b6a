import { trigger } from 'react-native-haptic-feedback';
import type { DeviceServices } from '../DeviceServices';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const playHaptic: DeviceServices['playHaptic'] = (kind) => trigger(FEEDBACK_TYPES[kind]);
