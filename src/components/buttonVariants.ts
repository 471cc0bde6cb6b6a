import type { ColorName } from '../config/theme';

/** The primary variant is covered by the accent gradient. */
export const BUTTON_VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'textPrimary' },
  light: { background: 'selected', foreground: 'onAccent' },
  dark: { background: 'onAccent', foreground: 'textPrimary' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
  overlay: { background: 'scrim', foreground: 'textPrimary' },
  plain: { background: 'transparent', foreground: 'textPrimary' },
  link: { background: 'transparent', foreground: 'accent' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
