import { getEyeZones } from '@lashline/lash-geometry';
import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { spacing } from '../../config/theme';
import type { EyeSide, LashDesign } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { describeSetType, formatThickness } from '../../utils/lashDesign';
import { countClusterPieces } from './clusters';
import { EYE_SIDE_LABELS } from './EyeSideControl';

interface MapPictureProps extends Pick<ViewProps, 'onLayout'> {
  source: DesignSource;
  ref: Ref<View>;
}

function describeThickness(design: LashDesign, side: EyeSide): string {
  const values = getEyeZones(design, side).map(({ thicknessMm }) => formatThickness(thicknessMm));
  return new Set(values).size === 1
    ? `Thickness ${values[0]} mm`
    : `Thickness, inner to outer: ${values.join(' · ')}`;
}

function describePieces(design: LashDesign): string {
  const counts = countClusterPieces(design).map(
    ({ pieceCount, lengthMm, curl }) => `${pieceCount} × ${lengthMm} mm ${curl}`,
  );
  return `Both eyes: ${counts.join(', ')}`;
}

/** The shared picture. It holds everything needed to apply the map, and no client's name. */
export function MapPicture({ source: { name, design }, ref, onLayout }: MapPictureProps) {
  const sides: EyeSide[] = design.rightEyeZones ? ['left', 'right'] : ['left'];
  const isClusters = design.method === 'clusters';
  return (
    <View ref={ref} collapsable={false} onLayout={onLayout} style={styles.picture}>
      <GradientFill gradient="illustration" />
      <View style={styles.text}>
        <AppText variant="heading" color="onAccent" align="center">
          {name}
        </AppText>
        <AppText variant="small" font="medium" color="onIllustration" align="center">
          {describeSetType(design)}
        </AppText>
      </View>
      {sides.map((side) => (
        <View key={side}>
          {sides.length > 1 && (
            <AppText variant="label" color="onAccent" style={styles.text}>
              {EYE_SIDE_LABELS[side]}
            </AppText>
          )}
          <ZoneDiagram design={design} side={side} hasBackground={false} style={styles.diagram} />
          <AppText
            variant="caption"
            font="medium"
            color="onIllustration"
            align="center"
            style={styles.text}
          >
            {isClusters ? describePieces(design) : describeThickness(design, side)}
          </AppText>
        </View>
      ))}
      <AppText font="displayItalic" color="onIllustration" align="center">
        Lashline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: spacing.md, paddingVertical: spacing.lg },
  text: { paddingHorizontal: spacing.lg },
  diagram: { aspectRatio: 1.45 },
});
