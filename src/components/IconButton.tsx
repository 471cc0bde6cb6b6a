import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../config/theme';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  color,
  size = sizes.touchTarget,
  isDisabled = false,
  hasHaptic,
  style,
}: IconButtonProps) {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      hasHaptic={hasHaptic}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill />}
      <Icon name={icon} color={color ?? foreground} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
