import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../components/ActionMenu';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useBottomClearance } from '../../components/useBottomClearance';
import { sizes, spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsArtist } from '../../hooks/useStore';
import type { LibrarySection, TabScreenProps } from '../../types/navigation';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { LibraryRow } from './LibraryRow';
import type { LibraryItem } from './librarySearch';
import { useLibraryItems } from './useLibraryItems';

const SECTIONS: { section: LibrarySection; label: string; icon?: IconName }[] = [
  { section: 'looks', label: 'Looks' },
  { section: 'maps', label: 'Maps' },
  { section: 'favourites', label: 'Favourites', icon: 'star-outline' },
  { section: 'analyses', label: 'Analyses' },
  { section: 'inspiration', label: 'Inspiration' },
];

/** A record added at the top should appear, not be scrolled out of view. */
const SCROLL_ANCHORING = { disabled: true };

/** About one card beyond each edge. */
const DRAW_DISTANCE = 200;

const renderItem = ({ item }: { item: LibraryItem }) => <LibraryRow {...item} />;
const getItemKey = ({ record }: LibraryItem) => record.id;
const getItemType = ({ collection }: LibraryItem) => collection;

export function LibraryScreen({ navigation, route }: TabScreenProps<'Library'>) {
  const isArtist = useIsArtist();
  const sections = SECTIONS.filter((entry) => isArtist || entry.section !== 'inspiration');
  const section =
    sections.find((entry) => entry.section === route.params?.section)?.section ?? 'looks';
  const [searchText, setSearchText] = useState('');
  const appliedSearchText = useDeferredValue(searchText);
  const { items, loadNextPage } = useLibraryItems(section, appliedSearchText);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const paddingBottom = useBottomClearance();
  const refreshProps = usePullToRefresh();
  const list = useRef<FlashListRef<LibraryItem>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [section, appliedSearchText]);

  return (
    <Screen>
      <TabHeader
        title="Library"
        actions={
          <IconButton
            icon="plus"
            variant="primary"
            accessibilityLabel="Add to library"
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <View style={styles.filters}>
        <SearchField
          placeholder={isArtist ? 'Search looks, maps or clients' : 'Search looks or maps'}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow>
          {sections.map(({ section: chipSection, ...chipProps }) => (
            <ChoiceChip
              key={chipSection}
              {...chipProps}
              isSelected={chipSection === section}
              onPress={() => navigation.setParams({ section: chipSection })}
            />
          ))}
        </ChipRow>
      </View>
      {items.length === 0 ? (
        <ScreenScrollView>
          <LibraryPlaceholder
            section={section}
            searchText={appliedSearchText}
            onClearSearch={() => setSearchText('')}
          />
        </ScreenScrollView>
      ) : (
        <FlashList
          ref={list}
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          drawDistance={DRAW_DISTANCE}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
          {...refreshProps}
        />
      )}
      <ActionMenu
        isVisible={isMenuVisible}
        title="Add to library"
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            label: 'New analysis',
            icon: 'camera-outline',
            onPress: () => navigation.navigate('Capture'),
          },
          {
            label: 'New map',
            icon: 'eye-plus-outline',
            onPress: () => navigation.navigate('MapEditor'),
          },
          isArtist && {
            label: 'Add inspiration',
            icon: 'image-plus-outline',
            onPress: () => navigation.navigate('Inspiration'),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
