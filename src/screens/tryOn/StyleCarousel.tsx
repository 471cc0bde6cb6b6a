import type { Eye, EyeTransforms, Size } from '@lashline/lash-geometry';
import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { EyeIllustration } from '../../components/lashes/EyeIllustration';
import { EyePhoto } from '../../components/lashes/EyePhoto';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { LashDesign } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { checkSameSource, includeSource, type CarouselOption } from './styleOptions';
import { StyleTile, THUMBNAIL_SIZE } from './StyleTile';

interface ThumbnailPhoto {
  uri: string;
  photoSize: Size;
  eyes: Eye[];
  transform?: EyeTransforms;
}

interface StyleCarouselProps {
  styleOptions: CarouselOption[];
  mapOptions: CarouselOption[];
  initialSource: DesignSource;
  selectedSource: DesignSource;
  /** The person's own eyes. Without them the thumbnails show the vector eye. */
  photo?: ThumbnailPhoto;
  onSelect(source: DesignSource): void;
}

export const CAROUSEL_HEIGHT = 120;

/** About one tile beyond each edge, since every thumbnail draws its own lashes. */
const DRAW_DISTANCE = 120;

function VectorThumbnail({ design }: { design: LashDesign }) {
  return (
    <EyeIllustration design={design} hasBrow={false} detail="thumbnail" style={THUMBNAIL_SIZE} />
  );
}

function PhotoThumbnail(props: ThumbnailPhoto & { design: LashDesign }) {
  const aspectRatio = THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height;
  return <EyePhoto {...props} side="left" detail="thumbnail" aspectRatio={aspectRatio} />;
}

const MemoizedVectorThumbnail = memo(VectorThumbnail);
const MemoizedPhotoThumbnail = memo(PhotoThumbnail);

/** The catalogue or, behind the leading button, the user's saved maps. */
export function StyleCarousel(props: StyleCarouselProps) {
  const { styleOptions, mapOptions, initialSource, selectedSource, photo, onSelect } = props;
  const checkSavedMap = ({ mapId }: DesignSource) => mapOptions.some(({ key }) => key === mapId);
  const [isMapListChosen, setIsMapListChosen] = useState(checkSavedMap(initialSource));
  const isMapList = isMapListChosen && mapOptions.length > 0;
  // The initial and the selected set may differ from the listed versions, which load and sync later.
  const options = [initialSource, selectedSource]
    .filter((source) => checkSavedMap(source) === isMapList)
    .reduce(includeSource, isMapList ? mapOptions : styleOptions);
  const selectedIndex = options.findIndex(({ source }) => checkSameSource(source, selectedSource));

  return (
    <View style={styles.carousel}>
      {mapOptions.length > 0 && (
        <ScalePressable
          accessibilityLabel={isMapList ? 'Show styles' : 'Show my maps'}
          hasHaptic
          onPress={() => setIsMapListChosen(!isMapList)}
          style={styles.listToggle}
        >
          <Icon name={isMapList ? 'creation-outline' : 'eye-settings-outline'} color="accent" />
          <AppText variant="micro" align="center" maxFontSizeMultiplier={1.15}>
            {isMapList ? 'Styles' : 'My maps'}
          </AppText>
        </ScalePressable>
      )}
      <View
        role="radiogroup"
        accessibilityLabel={isMapList ? 'My maps' : 'Styles'}
        style={styles.list}
      >
        <FlashList
          key={String(isMapList)}
          horizontal
          drawDistance={DRAW_DISTANCE}
          data={options}
          keyExtractor={({ key }) => key}
          initialScrollIndex={selectedIndex > 1 ? selectedIndex - 1 : undefined}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={mapOptions.length > 0 ? styles.contentAfterToggle : styles.content}
          renderItem={({ item, index }) => (
            <StyleTile
              option={item}
              isSelected={index === selectedIndex}
              onPress={() => index !== selectedIndex && onSelect(item.source)}
            >
              {photo ? (
                <MemoizedPhotoThumbnail {...photo} design={item.source.design} />
              ) : (
                <MemoizedVectorThumbnail design={item.source.design} />
              )}
            </StyleTile>
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { height: CAROUSEL_HEIGHT, flexDirection: 'row' },
  listToggle: {
    width: 64,
    height: THUMBNAIL_SIZE.height,
    marginTop: spacing.xs,
    marginLeft: sizes.screenMargin,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.md },
  contentAfterToggle: { paddingRight: spacing.md },
});
