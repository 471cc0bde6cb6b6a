import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { STATUS_TONES, type StatusTone } from './statusTones';

interface NoticeBannerProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function NoticeBanner({ message, title, tone = 'info', icon, action }: NoticeBannerProps) {
  const { icon: toneIcon, foreground, background } = STATUS_TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.texts}>
        {!!title && <AppText variant="label">{title}</AppText>}
        <AppText variant="small">{message}</AppText>
      </View>
      {action && (
        <ScalePressable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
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
  texts: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
