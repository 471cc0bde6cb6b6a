import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FeatureTag } from '../../components/FeatureTag';
import { Icon, type IconName } from '../../components/Icon';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { ScalePressable } from '../../components/ScalePressable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, radii, spacing } from '../../config/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Analysis, LashMap } from '../../types/api.generated';
import { formatRelativeDay } from '../../utils/dateTime';
import { createMapSource, describeDesign } from '../../utils/lashDesign';
import { EYE_SHAPE_LABELS } from '../../utils/lashLabels';

interface OverviewTilesProps {
  /** With it, a missing map or analysis is offered instead of left out. */
  clientId?: string;
  map: LashMap | undefined;
  analysis: Analysis | undefined;
}

interface AddTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

const MAX_FEATURE_COUNT = 2;

function AddTile({ icon, title, subtitle, onPress }: AddTileProps) {
  return (
    <ScalePressable accessibilityLabel={title} onPress={onPress} style={styles.tile}>
      <View style={[styles.texts, styles.filling]}>
        <Icon name={icon} size={26} color="accent" />
        <View>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
    </ScalePressable>
  );
}

function MapTile({ map }: { map: LashMap }) {
  const navigation = useNavigation();
  const { design } = useMemo(() => createMapSource(map), [map]);
  return (
    <ScalePressable
      accessibilityLabel={`Last map: ${map.name}, ${describeDesign(design)}`}
      onPress={() => navigation.navigate('MapEditor', { mapId: map.id })}
      style={styles.tile}
    >
      <ZoneDiagram design={design} variant="compact" style={styles.diagram} />
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={2}>
          {map.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeDesign(design)}
        </AppText>
      </View>
    </ScalePressable>
  );
}

function AnalysisTile({ analysis }: { analysis: Analysis }) {
  const navigation = useNavigation();
  const { id, photoId, eyeShape, features, createdAt } = analysis;
  const shapeLabel = eyeShape ? EYE_SHAPE_LABELS[eyeShape] : '';
  const day = formatRelativeDay(createdAt, useTimeZone());
  return (
    <ScalePressable
      accessibilityLabel={`Eye shape: ${shapeLabel}, ${day}`}
      onPress={() => navigation.navigate('Analysis', { photoId, analysisId: id })}
      style={styles.tile}
    >
      <View style={[styles.texts, styles.filling]}>
        <View>
          <AppText variant="caption" color="textSecondary">
            Eye shape · {day}
          </AppText>
          <AppText variant="heading">{shapeLabel}</AppText>
        </View>
        <View style={styles.features}>
          {features.slice(0, MAX_FEATURE_COUNT).map((feature) => (
            <FeatureTag key={feature} label={feature} />
          ))}
        </View>
      </View>
    </ScalePressable>
  );
}

export function OverviewTiles({ clientId, map, analysis }: OverviewTilesProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const cellStyle = !isLargeText && styles.halfWidth;

  const mapTile = map ? (
    <MapTile map={map} />
  ) : (
    !!clientId && (
      <AddTile
        icon="vector-curve"
        title="Make a map"
        subtitle="Lengths, curls and zones"
        onPress={() => navigation.navigate('MapEditor', { clientId, analysisId: analysis?.id })}
      />
    )
  );
  const analysisTile = analysis ? (
    <AnalysisTile analysis={analysis} />
  ) : (
    !!clientId && (
      <AddTile
        icon="eye-outline"
        title="Analyse their eyes"
        subtitle="Shape and styles to suit"
        onPress={() => navigation.navigate('Capture', { clientId })}
      />
    )
  );

  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {mapTile && <View style={cellStyle}>{mapTile}</View>}
      {analysisTile && <View style={cellStyle}>{analysisTile}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
  tile: {
    flexGrow: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  diagram: { flexGrow: 1, height: 104 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  texts: { gap: spacing.md, padding: 14 },
  filling: { flexGrow: 1, justifyContent: 'space-between' },
  features: { alignItems: 'flex-start', gap: 6 },
});
