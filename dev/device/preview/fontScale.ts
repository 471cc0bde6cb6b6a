import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type RenderFunction = (props: TextProps, ref: Ref<unknown>) => ReactNode;

/** Multiplies fontSize and lineHeight by fontScale, within the limits that props set. */
function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * multiplier }),
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates the phone's font size setting, which react-native-web fixes at 1. Call it before the
 * first render: it wraps the forwardRef render functions of Text and TextInput.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  for (const component of [Text, TextInput]) {
    const renderUnscaled: RenderFunction = Reflect.get(component, 'render');
    const render: RenderFunction = (props, ref) =>
      renderUnscaled(scaleTextProps(props, fontScale), ref);
    Object.assign(component, { render });
  }
}
