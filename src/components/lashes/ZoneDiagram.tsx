import {
  buildVectorEye,
  buildZoneFan,
  expandToAspectRatio,
  findNearestSectorIndex,
  getEyeZones,
  type EyeSide,
  type LashDesign,
  type Point,
  type Rect,
  type Size,
} from '@lashline/lash-geometry';
import { useMemo, useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { GradientFill } from '../GradientFill';
import { ShapeGroups } from './ShapeGroups';
import { SvgLayer } from './SvgLayer';
import { ZoneLabels, ZoneSectors } from './ZoneSectors';

interface ZoneDiagramProps {
  design: LashDesign;
  side?: EyeSide;
  /** Counted from 0 at the inner corner. */
  selectedIndex?: number;
  onSelectZone?(index: number): void;
  /** full adds curls and the corners' names. lengths has no margin. compact is for cards. */
  variant?: 'full' | 'lengths' | 'compact';
  hasBackground?: boolean;
  /** Sets the size. The diagram is centred and scaled to fit. */
  style?: StyleProp<ViewStyle>;
}

interface TapLayerProps {
  viewBox: Rect;
  /** point is in the units of viewBox. */
  onTap(point: Point): void;
}

const FONT_SIZES_MM = { full: 2.7, lengths: 2.7, compact: 3.8 };
/** Font size times the character count of all lengths, above which neighbouring labels touch. */
const LABEL_CAPACITY_MM = 70;
const CORNER_NAMES = { left: ['Inner', 'Outer'], right: ['Outer', 'Inner'] };

function TapLayer({ viewBox, onTap }: TapLayerProps) {
  const size = useRef<Size>({ width: 1, height: 1 });
  const tapGesture = useTapGesture({
    runOnJS: true,
    disableReanimated: true,
    onActivate: ({ x, y }) => {
      const { width, height } = size.current;
      const area = expandToAspectRatio(viewBox, width / height);
      onTap({ x: area.x + (x / width) * area.width, y: area.y + (y / height) * area.height });
    },
  });
  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={(event) => (size.current = event.nativeEvent.layout)}
      />
    </GestureDetector>
  );
}

/** A map as a fan of sectors over the vector eye, which wears the mapped lashes. */
export function ZoneDiagram({
  design,
  side = 'left',
  selectedIndex,
  onSelectZone,
  variant = 'full',
  hasBackground = true,
  style,
}: ZoneDiagramProps) {
  const zones = getEyeZones(design, side);
  const detail = variant === 'compact' ? 'thumbnail' : 'full';
  const fan = useMemo(() => buildZoneFan(zones, side), [zones, side]);
  const { sectors } = fan;
  const bounds = variant === 'lengths' ? fan.tightBounds : fan.bounds;
  const { groups } = useMemo(
    () => buildVectorEye({ design, side, hasBrow: false, detail }),
    [design, side, detail],
  );
  const lengthTexts = zones.map((zone) => String(zone.lengthMm));
  const characterCount = Math.max(...lengthTexts.map((text) => text.length)) * zones.length;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Lash map, inner to outer corner: ${lengthTexts.join(', ')} mm`}
      style={[styles.frame, style]}
    >
      {hasBackground && <GradientFill gradient="illustration" />}
      <SvgLayer viewBox={bounds}>
        <ZoneSectors sectors={sectors} selectedIndex={selectedIndex} />
        <ShapeGroups groups={groups} />
        <ZoneLabels
          sectors={sectors}
          lengthFontSizeMm={Math.min(FONT_SIZES_MM[variant], LABEL_CAPACITY_MM / characterCount)}
          hasCurls={variant === 'full'}
        />
      </SvgLayer>
      {variant === 'full' && (
        <View style={styles.corners}>
          {CORNER_NAMES[side].map((name) => (
            <AppText
              key={name}
              variant="caption"
              font="medium"
              color="onIllustration"
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
          ))}
        </View>
      )}
      {onSelectZone && (
        <TapLayer
          viewBox={bounds}
          onTap={(point) => onSelectZone(findNearestSectorIndex(sectors, point))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  corners: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
