export const colors = {
  background: '#131313',
  surface: '#1F1D1E',
  surfaceRaised: '#2C292A',
  border: '#3A3637',
  borderInput: '#7A7275',
  scrim: 'rgba(19, 19, 19, 0.76)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
  textPrimary: '#FFFFFF',
  textSecondary: '#BDB5B8',
  textTertiary: '#9C9497',
  accent: '#FF6B9D',
  accentEnd: '#FF6B35',
  accentMuted: '#3F2630',
  /** Every label on the accent gradient or on white. White text fails WCAG AA on the gradient. */
  onAccent: '#1A0B10',
  selected: '#FFFFFF',
  success: '#7BDCA8',
  successMuted: '#1C2C24',
  warning: '#FFC466',
  warningMuted: '#332A1A',
  danger: '#FF8F8F',
  dangerMuted: '#382122',
  illustrationStart: '#FBD5D6',
  illustrationEnd: '#F9C0A2',
  onIllustration: '#6B2834',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  accent: [colors.accent, colors.accentEnd],
  illustration: [colors.illustrationStart, colors.illustrationEnd],
} as const;

/** Each value is both the PostScript name and the file name in src/assets/fonts. */
export const fonts = {
  display: 'DMSerifDisplay-Regular',
  displayItalic: 'DMSerifDisplay-Italic',
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.display, fontSize: 40, lineHeight: 44 },
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  navigationTitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  thumbnail: 14,
  field: 16,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  screenMargin: 16,
  touchTarget: 44,
  button: 52,
  chip: 36,
  icon: 22,
  tabBar: 64,
} as const;

/** Milliseconds. */
export const durations = {
  press: 80,
  fade: 200,
  sheet: 250,
  imageFade: 300,
  lidLine: 600,
  scanLoop: 1600,
} as const;
