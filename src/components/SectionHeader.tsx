import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../config/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { ScalePressable } from './ScalePressable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void; accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <ScalePressable
          accessibilityLabel={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText
            variant="label"
            font="medium"
            color="accent"
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          >
            {action.label}
          </AppText>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
