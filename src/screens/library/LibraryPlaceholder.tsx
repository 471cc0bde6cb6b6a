import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { spacing } from '../../config/theme';
import { useIsFirstSyncPending } from '../../hooks/useStore';
import type { LibrarySection } from '../../types/navigation';

interface LibraryPlaceholderProps {
  section: LibrarySection;
  searchText: string;
  onClearSearch(): void;
}

const NEW_ANALYSIS = { label: 'New analysis', icon: 'camera-outline', route: 'Capture' } as const;

const EMPTY_SECTIONS = {
  looks: {
    title: 'No looks yet',
    message: 'Start with a photo of your eyes.',
    button: NEW_ANALYSIS,
  },
  maps: {
    title: 'No maps yet',
    message: 'Pick a template, or set every length yourself.',
    button: { label: 'New map', icon: 'eye-plus-outline', route: 'MapEditor' },
  },
  favourites: {
    title: 'No favourites yet',
    message: 'Tap the star on a look or a map to keep it here.',
    button: { label: 'Explore styles', icon: 'eye-outline', route: 'TryOn' },
  },
  analyses: {
    title: 'No analyses yet',
    message: 'One photo shows the eye shape and the styles that suit it.',
    button: NEW_ANALYSIS,
  },
  inspiration: {
    title: 'No inspiration yet',
    message: 'Keep photos of sets you love, or that a client sent you.',
    button: { label: 'Add inspiration', icon: 'image-plus-outline', route: 'Inspiration' },
  },
} as const satisfies Record<LibrarySection, object>;

/** What the list shows in place of cards: while loading, without matches, or without records. */
export function LibraryPlaceholder({
  section,
  searchText,
  onClearSearch,
}: LibraryPlaceholderProps) {
  const navigation = useNavigation();
  if (useIsFirstSyncPending()) {
    return (
      <View style={styles.skeletons}>
        <SkeletonBlock height={190} />
        <SkeletonBlock height={190} />
      </View>
    );
  }
  if (searchText.trim() !== '') {
    return (
      <EmptyState icon="magnify" title="No matches" message="Try a name, a style or a client.">
        <ActionButton label="Show all" variant="secondary" isCompact onPress={onClearSearch} />
      </EmptyState>
    );
  }
  const { title, message, button } = EMPTY_SECTIONS[section];
  const { route, ...action } = button;
  return (
    <EmptyState
      title={title}
      message={message}
      action={{ ...action, onPress: () => navigation.navigate(route) }}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.sm },
});
