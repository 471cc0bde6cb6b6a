import type { Eye, EyeTransforms, Size } from '@lashline/lash-geometry';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { EyeIllustration } from '../../components/lashes/EyeIllustration';
import { EyePhoto } from '../../components/lashes/EyePhoto';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { LashDesign } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { checkSameSource, includeSource, type StyleOption } from './styleOptions';
import { StyleTile, THUMBNAIL_SIZE } from './StyleTile';

interface StyleCarouselProps {
  styleOptions: StyleOption[];
  mapOptions: StyleOption[];
  initialSource: DesignSource;
  selectedSource: DesignSource;
  /** The person's own eyes. Without them the thumbnails show the vector eye. */
  photo?: { uri: string; photoSize: Size; eyes: Eye[]; transform?: EyeTransforms };
  onSelect(source: DesignSource): void;
}

export const CAROUSEL_HEIGHT = 120;

function Thumbnail({ design, photo }: { design: LashDesign } & Pick<StyleCarouselProps, 'photo'>) {
  if (!photo) {
    return (
      <EyeIllustration design={design} hasBrow={false} detail="thumbnail" style={THUMBNAIL_SIZE} />
    );
  }
  const aspectRatio = THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height;
  return (
    <EyePhoto {...photo} design={design} side="left" detail="thumbnail" aspectRatio={aspectRatio} />
  );
}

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
              <Thumbnail design={item.source.design} photo={photo} />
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
