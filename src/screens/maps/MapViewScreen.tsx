import { getEyeZones } from '@lashline/lash-geometry';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { sizes, spacing } from '../../config/theme';
import type { EyeSide } from '../../types/api.generated';
import type { ScreenProps } from '../../types/navigation';
import { describeSetType } from '../../utils/lashDesign';
import { ClusterGuide } from './ClusterGuide';
import { ClusterPieces } from './ClusterPieces';
import { EyeSideControl } from './EyeSideControl';
import { ShareMapSheet } from './ShareMapSheet';
import { ZoneTable } from './ZoneTable';

const DIAGRAM_WINDOW_FRACTION = 0.35;

/** A read-only map to work from. The selected zone marks how far the work has got. */
export function MapViewScreen({ route }: ScreenProps<'MapView'>) {
  const { source } = route.params;
  const { design } = source;
  const diagramHeight = useWindowDimensions().height * DIAGRAM_WINDOW_FRACTION;
  const [side, setSide] = useState<EyeSide>('left');
  const [position, setPosition] = useState<number>();
  const [isShareVisible, setIsShareVisible] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        title={source.name}
        actions={
          <IconButton
            icon="share-variant-outline"
            accessibilityLabel="Share as a picture"
            onPress={() => setIsShareVisible(true)}
          />
        }
      />
      <ZoneDiagram
        design={design}
        side={side}
        selectedIndex={position}
        onSelectZone={setPosition}
        style={{ height: diagramHeight }}
      />
      <View style={styles.sideControl}>
        <EyeSideControl side={side} onChange={setSide} />
      </View>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SectionHeader title={describeSetType(design)} />
        <ZoneTable
          zones={getEyeZones(design, side)}
          method={design.method}
          selectedPosition={position}
          onSelectPosition={setPosition}
        />
        {design.method === 'clusters' && (
          <>
            <ClusterPieces design={design} />
            <ClusterGuide />
          </>
        )}
      </ScreenScrollView>
      <ShareMapSheet
        isVisible={isShareVisible}
        source={source}
        onClose={() => setIsShareVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideControl: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.sm, paddingTop: 0 },
});
