import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { spacing } from '../../config/theme';
import { useIsFirstSyncPending, useRecords, useStyles } from '../../hooks/useStore';
import type { Look } from '../../types/api.generated';
import { getLookName } from '../library/lookName';
import { MediaImage } from '../shared/MediaImage';
import { FirstLookPrompt } from './FirstLookPrompt';
import { TILE_SIZE, TileCarousel } from './TileCarousel';

const RECENT_LOOK_COUNT = 10;

/** A picture of both eyes is twice as wide as the tile, so that the tile shows one of them. */
function renderPicture({ renderMediaId, drawing }: Look) {
  const width = TILE_SIZE.width * (drawing?.eyes.length ?? 2);
  return <MediaImage mediaId={renderMediaId} style={[styles.picture, { width }]} />;
}

export function RecentLooks() {
  const navigation = useNavigation();
  const isLoading = useIsFirstSyncPending();
  const catalogue = useStyles();
  const looks = useRecords('looks').slice(0, RECENT_LOOK_COUNT);
  const hasLooks = looks.length > 0;

  function getName(look: Look): string {
    const style = catalogue.find(({ id }) => id === look.styleId);
    return getLookName(look, style);
  }

  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all looks',
    onPress: () => navigation.navigate('Main', { screen: 'Library', params: { section: 'looks' } }),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title="Recent looks" action={hasLooks ? seeAllAction : undefined} />
      {hasLooks && (
        <TileCarousel
          items={looks}
          getLabel={getName}
          getAccessibilityLabel={(look) => `Open look ${getName(look)}`}
          renderPicture={renderPicture}
          onSelect={({ id }) => navigation.navigate('TryOn', { lookId: id })}
        />
      )}
      {!hasLooks && isLoading && <SkeletonBlock height={TILE_SIZE.height} />}
      {!hasLooks && !isLoading && <FirstLookPrompt />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  picture: { height: TILE_SIZE.height },
});
