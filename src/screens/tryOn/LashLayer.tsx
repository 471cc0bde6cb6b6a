import {
  getBounds,
  getLidCenter,
  getPixelsPerMm,
  type EyeTransforms,
  type Rect,
} from '@lashline/lash-geometry';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { ShapeGroups } from '../../components/lashes/ShapeGroups';
import { SvgLayer } from '../../components/lashes/SvgLayer';
import { SelectionFrame } from './SelectionFrame';
import type { DrawnEye } from './useDrawnEyes';

interface LashLayerProps extends DrawnEye {
  isFramed: boolean;
  liveTransform: SharedValue<EyeTransforms>;
  /** The part of the photo that the parent shows, in photo pixels. */
  crop: Rect;
  /** Screen points per photo pixel. */
  zoom: number;
  /** The transform scale at which the layer is rasterised, and therefore sharpest. */
  rasterScale: number;
}

/** No fibre reaches further from the lid. */
const LASH_REACH_MM = 20;

/** One eye's lashes in their own view, which a gesture transforms without drawing them again. */
export function LashLayer(props: LashLayerProps) {
  const { eye, lashes, isFramed, liveTransform, crop, zoom, rasterScale } = props;
  const { side } = eye;
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale, rotation } = liveTransform.value[side];
    return {
      transform: [
        { translateX: x * zoom },
        { translateY: y * zoom },
        { rotate: `${rotation}deg` },
        { scale: scale / rasterScale },
      ],
    };
  });

  // The view is centred on the lid, so its transform origin is the pivot of EyeTransform.
  const pivot = getLidCenter(eye);
  const lidBounds = getBounds(eye.upperLidPoints);
  const width = lidBounds.width + 2 * LASH_REACH_MM * getPixelsPerMm(eye);
  const height = lidBounds.height + 2 * LASH_REACH_MM * getPixelsPerMm(eye);
  const viewBox = { x: pivot.x - width / 2, y: pivot.y - height / 2, width, height };
  const frame = {
    left: (pivot.x - crop.x - (width * rasterScale) / 2) * zoom,
    top: (pivot.y - crop.y - (height * rasterScale) / 2) * zoom,
    width: width * rasterScale * zoom,
    height: height * rasterScale * zoom,
  };

  return (
    <Animated.View testID={`lashes-${side}`} style={[styles.layer, frame, transformStyle]}>
      <SvgLayer viewBox={viewBox}>
        <ShapeGroups groups={[lashes]} />
        {isFramed && <SelectionFrame eye={eye} pixelsPerPoint={1 / (zoom * rasterScale)} />}
      </SvgLayer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
