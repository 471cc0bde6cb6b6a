import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
        <AppText variant="navigationTitle" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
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
  side: { flexGrow: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end', gap: spacing.sm },
  title: { flexShrink: 1 },
});
