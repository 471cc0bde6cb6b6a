import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, typography, type ColorName } from '../config/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Overrides the variant's font file. fontWeight has no effect on bundled fonts. */
  font?: keyof typeof fonts;
  align?: TextStyle['textAlign'];
}

export const MAX_FONT_SCALE = { display: 1.4, text: 2 };

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  font,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const variantStyle = typography[variant];
  const isDisplay = variantStyle.fontFamily === fonts.display;
  const fontFamily = font ? fonts[font] : variantStyle.fontFamily;
  return (
    <Text
      maxFontSizeMultiplier={isDisplay ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text}
      style={[variantStyle, { color: colors[color], fontFamily, textAlign: align }, style]}
      {...textProps}
    />
  );
}
