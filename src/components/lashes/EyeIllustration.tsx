import {
  buildVectorEye,
  type EyeSide,
  type LashDesign,
  type LevelOfDetail,
} from '@lashline/lash-geometry';
import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GradientFill } from '../GradientFill';
import { ShapeGroups } from './ShapeGroups';
import { SvgLayer } from './SvgLayer';

interface EyeIllustrationProps {
  /** Defaults to ILLUSTRATION_DESIGN. null draws the bare eye. */
  design?: LashDesign | null;
  side?: EyeSide;
  hasBrow?: boolean;
  hasBackground?: boolean;
  detail?: LevelOfDetail;
  /** Sets the size. The eye is centred and scaled to fit. */
  style?: StyleProp<ViewStyle>;
}

/** The set shown where the eye is only artwork. */
export const ILLUSTRATION_DESIGN: LashDesign = {
  zones: [7, 8, 9, 10, 12, 14, 15].map((lengthMm, index) => ({
    index: index + 1,
    lengthMm,
    curl: 'CC',
    thicknessMm: 0.07,
  })),
  rightEyeZones: null,
  texture: 'volume',
  method: 'extensions',
};

/** The vector eye. It is decorative, so the enclosing element carries any accessible name. */
export function EyeIllustration({
  design = ILLUSTRATION_DESIGN,
  side,
  hasBrow,
  hasBackground = true,
  detail,
  style,
}: EyeIllustrationProps) {
  const { groups, bounds } = useMemo(
    () => buildVectorEye({ design, side, hasBrow, detail }),
    [design, side, hasBrow, detail],
  );
  return (
    <View style={[styles.frame, style]}>
      {hasBackground && <GradientFill gradient="illustration" />}
      <SvgLayer viewBox={bounds}>
        <ShapeGroups groups={groups} />
      </SvgLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
