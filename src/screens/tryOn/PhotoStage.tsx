import { type Size } from '@lashline/lash-geometry';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { BeforeAfterSlider } from '../../components/lashes/BeforeAfterSlider';
import { CroppedPhoto } from '../../components/lashes/CroppedPhoto';
import { useImageFadeIn } from '../../components/useImageFadeIn';
import { radii, sizes, spacing } from '../../config/theme';
import type { AdjustmentTarget } from './adjustment';
import { getFramingCrop, type Framing } from './framing';
import { LashLayer } from './LashLayer';
import type { DrawnEye } from './useDrawnEyes';
import { useFitGesture } from './useFitGesture';
import type { TryOnSession } from './useTryOnSession';

interface PhotoStageProps {
  session: TryOnSession;
  drawnEyes: DrawnEye[];
  uri: string;
  size: Size;
  framing: Framing;
  target: AdjustmentTarget;
  isComparing: boolean;
}

/** The photo with its lashes: fitted by gestures, or split by the before-and-after slider. */
export function PhotoStage(props: PhotoStageProps) {
  const { session, drawnEyes, uri, size, framing, target, isComparing } = props;
  const { photo, selection, changeState } = session;
  const { eyes, source, transform } = session.state;
  const crop = getFramingCrop(framing, eyes, selection, photo, size);
  const zoom = size.width / crop.width;
  const { fadeStyle, startFade } = useImageFadeIn();

  const liveTransform = useSharedValue(transform);
  useEffect(() => liveTransform.set(transform), [liveTransform, transform]);
  const fitGesture = useFitGesture({
    liveTransform,
    target,
    zoom,
    onEnd: (nextTransform) => changeState({ transform: nextTransform }),
  });

  const layers = drawnEyes.map(({ eye, lashes }) => (
    <LashLayer
      key={eye.side}
      eye={eye}
      lashes={lashes}
      isFramed={selection === eye.side && framing.level !== 'eye' && !isComparing}
      liveTransform={liveTransform}
      crop={crop}
      zoom={zoom}
      rasterScale={framing.transform[eye.side].scale}
    />
  ));

  return (
    <Animated.View style={[styles.stage, fadeStyle]}>
      <CroppedPhoto uri={uri} photoSize={photo} crop={crop} onLoad={startFade} />
      {isComparing ? (
        <BeforeAfterSlider
          before={null}
          after={layers}
          afterLabel={source.name}
          style={StyleSheet.absoluteFill}
          labelRowStyle={styles.compareLabels}
        />
      ) : (
        <GestureDetector gesture={fitGesture}>
          <View
            accessible
            role="img"
            accessibilityLabel={`Photo with ${source.name} lashes`}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {layers}
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  compareLabels: {
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    bottom: radii.sheet + sizes.touchTarget + spacing.md + spacing.sm,
  },
});
