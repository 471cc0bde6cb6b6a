import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, spacing } from '../../config/theme';
import type { CarouselOption } from './styleOptions';

interface StyleTileProps {
  option: CarouselOption;
  isSelected: boolean;
  onPress(): void;
  /** The thumbnail. It has THUMBNAIL_SIZE. */
  children: ReactNode;
}

export const THUMBNAIL_SIZE = { width: 96, height: 72 };
const OUTLINE_WIDTH = 2;

export function StyleTile({ option, isSelected, onPress, children }: StyleTileProps) {
  const { source, caption, isBestMatch } = option;
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${source.name}, ${caption}`}
      hasHaptic
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <View style={styles.thumbnail}>{children}</View>
      </View>
      <AppText variant="small" font="semiBold" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {source.name}
      </AppText>
      <AppText
        variant="micro"
        color={isBestMatch ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {caption}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tile: { width: THUMBNAIL_SIZE.width + 4 * OUTLINE_WIDTH, alignItems: 'center' },
  outline: {
    marginBottom: spacing.xs,
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail + 2 * OUTLINE_WIDTH,
  },
  selectedOutline: { borderColor: colors.accent },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.thumbnail, overflow: 'hidden' },
});
