import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { STATUS_TONES, type StatusTone } from './statusTones';

interface ToastBannerProps {
  message: string;
  tone: StatusTone;
}

const VISIBILITY_MS = { success: 2500, info: 4000, warning: 6000, danger: 6000 };
/** The toast lies below the header, so that the title and the Back button stay visible. */
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.md;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastBanner({ message, tone }: ToastBannerProps) {
  const { icon, foreground } = STATUS_TONES[tone];
  return (
    <View style={styles.banner}>
      <Icon name={icon} color={foreground} />
      <AppText variant="label" font="medium" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { banner: ({ props }) => <ToastBanner {...props} /> };

export function showToast(message: string, tone: StatusTone = 'success'): void {
  Toast.show({ type: 'banner', visibilityTime: VISIBILITY_MS[tone], props: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Rendered once, above the screens and the overlays. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      topOffset={insets.top + HEADER_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    // The controls under it must stay usable.
    pointerEvents: 'none',
    alignSelf: 'stretch',
    marginHorizontal: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderInput,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1 },
});
