import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Defaults to navigation.goBack. */
  onBack?(): void;
  backIcon?: 'chevron-left' | 'close';
  /** IconButtons at the trailing edge. */
  actions?: ReactNode;
  isOverPhoto?: boolean;
}

/** The header of a pushed screen. Tabs use TabHeader. */
export function ScreenHeader({
  title,
  onBack,
  backIcon = 'chevron-left',
  actions,
  isOverPhoto = false,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  // Both sides grow equally, which centres the title; a long title stops at the actions.
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon}
          accessibilityLabel={backIcon === 'close' ? 'Close' : 'Back'}
          variant={isOverPhoto ? 'overlay' : 'secondary'}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      {!!title && (
        <AppText
          variant="navigationTitle"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View
        style={[
          styles.side,
          styles.trailingSide,
          { minWidth: Math.max(actionsWidth, sizes.touchTarget) },
        ]}
      >
        <View
          style={styles.actions}
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1, minWidth: 0 },
});
