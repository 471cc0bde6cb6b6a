import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { PhotoLabel } from '../../components/PhotoLabel';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';

interface TileCarouselProps<Item> {
  items: readonly Item[];
  getLabel(item: Item): string;
  getAccessibilityLabel(item: Item): string;
  renderPicture(item: Item): ReactElement;
  onSelect(item: Item): void;
}

export const TILE_SIZE = { width: 148, height: 120 };

/** A row of captioned pictures that scrolls to the screen edges. */
export function TileCarousel<Item extends { id: string }>({
  items,
  getLabel,
  getAccessibilityLabel,
  renderPicture,
  onSelect,
}: TileCarouselProps<Item>) {
  return (
    <FlatList
      horizontal
      data={items}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <ScalePressable
          accessibilityLabel={getAccessibilityLabel(item)}
          onPress={() => onSelect(item)}
          style={styles.tile}
        >
          {renderPicture(item)}
          <PhotoLabel label={getLabel(item)} style={styles.label} />
        </ScalePressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -sizes.screenMargin },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  tile: {
    ...TILE_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  label: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: TILE_SIZE.width - 2 * spacing.sm,
  },
});
