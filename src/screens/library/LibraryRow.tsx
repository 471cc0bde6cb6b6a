import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AnalysisCard } from './AnalysisCard';
import { InspirationCard } from './InspirationCard';
import type { LibraryItem } from './librarySearch';
import { LookCard } from './LookCard';
import { MapCard } from './MapCard';
import { ITEM_NOUNS, useDeleteLibraryItem } from './useDeleteLibraryItem';

function renderCard({ collection, record }: LibraryItem, onDelete: () => void) {
  switch (collection) {
    case 'looks':
      return <LookCard look={record} onDelete={onDelete} />;
    case 'maps':
      return <MapCard map={record} onDelete={onDelete} />;
    case 'analyses':
      return <AnalysisCard analysis={record} onDelete={onDelete} />;
    case 'inspirations':
      return <InspirationCard inspiration={record} onDelete={onDelete} />;
  }
}

/** A card that is deleted by a swipe, or by a long press for those who cannot swipe. */
export const LibraryRow = memo((item: LibraryItem) => {
  const deleteItem = useDeleteLibraryItem();
  const swipeable = useRef<SwipeableMethods>(null);

  // FlashList reuses the row for another record.
  useEffect(() => swipeable.current?.reset(), [item.record.id]);

  async function requestDeletion() {
    await deleteItem(item);
    swipeable.current?.close();
  }

  const renderDeleteAction = () => (
    <ScalePressable
      accessibilityLabel={`Delete ${ITEM_NOUNS[item.collection]}`}
      onPress={requestDeletion}
      style={styles.deleteAction}
    >
      <Icon name="trash-can-outline" color="danger" />
      <AppText variant="caption" font="semiBold" color="danger">
        Delete
      </AppText>
    </ScalePressable>
  );

  return (
    <View style={styles.row}>
      <ReanimatedSwipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        childrenContainerStyle={styles.card}
      >
        {renderCard(item, requestDeletion)}
      </ReanimatedSwipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  card: { paddingHorizontal: sizes.screenMargin, backgroundColor: colors.background },
  deleteAction: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginRight: sizes.screenMargin,
    borderRadius: radii.card,
    backgroundColor: colors.dangerMuted,
  },
});
