import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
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

/** A row of captioned pictures that scrolls to the screen edges. Each is drawn as it nears view. */
export function TileCarousel<Item extends { id: string }>({
  items,
  getLabel,
  getAccessibilityLabel,
  renderPicture,
  onSelect,
}: TileCarouselProps<Item>) {
  const windowWidth = useWindowDimensions().width;
  const countTiles = (offset: number) => Math.ceil((offset + windowWidth) / TILE_SIZE.width);
  const [pictureCount, setPictureCount] = useState(countTiles(0));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setPictureCount(Math.max(pictureCount, countTiles(nativeEvent.contentOffset.x) + 1));
  }

  return (
    <ScrollView
      horizontal
      onScroll={handleScroll}
      scrollEventThrottle={50}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {items.map((item, index) => (
        <ScalePressable
          key={item.id}
          accessibilityLabel={getAccessibilityLabel(item)}
          onPress={() => onSelect(item)}
          style={styles.tile}
        >
          {index < pictureCount && renderPicture(item)}
          <PhotoLabel label={getLabel(item)} style={styles.label} />
        </ScalePressable>
      ))}
    </ScrollView>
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
