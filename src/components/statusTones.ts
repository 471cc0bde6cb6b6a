import type { ColorName } from '../config/theme';
import type { IconName } from './Icon';

export const STATUS_TONES = {
  info: { icon: 'information-outline', foreground: 'textSecondary', background: 'surfaceRaised' },
  success: { icon: 'check-circle', foreground: 'success', background: 'successMuted' },
  warning: { icon: 'alert-outline', foreground: 'warning', background: 'warningMuted' },
  danger: { icon: 'alert-circle-outline', foreground: 'danger', background: 'dangerMuted' },
} as const satisfies Record<
  string,
  { icon: IconName; foreground: ColorName; background: ColorName }
>;

export type StatusTone = keyof typeof STATUS_TONES;
