import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PhotoLabelProps {
  label: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A dark badge over a photo. The caller positions it with style. */
export function PhotoLabel({ label, icon, style }: PhotoLabelProps) {
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={16} />}
      <AppText
        variant="caption"
        font="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
