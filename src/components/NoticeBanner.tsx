import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { STATUS_TONES, type StatusTone } from './statusTones';
import { useIsLargeText } from './useIsLargeText';

interface NoticeBannerProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function NoticeBanner({ message, title, tone = 'info', icon, action }: NoticeBannerProps) {
  const { icon: toneIcon, foreground, background } = STATUS_TONES[tone];
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.wrappingBanner,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.texts}>
        {!!title && <AppText variant="label">{title}</AppText>}
        <AppText variant="small">{message}</AppText>
      </View>
      {action && (
        <ScalePressable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={[styles.action, isLargeText && styles.fullWidthAction]}
        >
          <AppText variant="label" color={tone === 'info' ? 'accent' : foreground}>
            {action.label}
          </AppText>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  wrappingBanner: { flexWrap: 'wrap', rowGap: 0 },
  fullWidthAction: { width: '100%', paddingBottom: spacing.sm },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
