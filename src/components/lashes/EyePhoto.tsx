import {
  getEyeCrop,
  IDENTITY_TRANSFORMS,
  transformEye,
  type LashDesign,
  type LashOptions,
  type Size,
} from '@lashline/lash-geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors } from '../../config/theme';
import { useImageFadeIn } from '../useImageFadeIn';
import { CroppedPhoto } from './CroppedPhoto';
import { LashOverlay } from './LashOverlay';
import { SvgLayer } from './SvgLayer';

interface EyePhotoProps extends Omit<LashOptions, 'design'> {
  /** null while the photo loads. */
  uri: string | null;
  photoSize: Size;
  /** Width over height. */
  aspectRatio?: number;
  design?: LashDesign | null;
  /** Omit it inside a control that has its own label. */
  accessibilityLabel?: string;
  /** Pass false for a view that is captured as a picture. */
  hasFadeIn?: boolean;
  style?: StyleProp<ViewStyle>;
  /** react-native-svg elements, in photo pixels. */
  children?: ReactNode;
}

/** The shape of a saved look's picture. */
export const LOOK_ASPECT_RATIO = 2.6;

/** A photo cropped to its eyes, or to the eye on side. The crop follows transform. */
export function EyePhoto({
  uri,
  photoSize,
  aspectRatio = LOOK_ASPECT_RATIO,
  design,
  accessibilityLabel,
  hasFadeIn = true,
  style,
  children,
  ...lashOptions
}: EyePhotoProps) {
  const { eyes, transform = IDENTITY_TRANSFORMS } = lashOptions;
  // A one-eye photo may lack the requested side.
  const side = eyes.find((eye) => eye.side === lashOptions.side)?.side;
  const framedEyes = eyes
    .filter((eye) => !side || eye.side === side)
    .map((eye) => transformEye(eye, transform[eye.side]));
  const crop = getEyeCrop(framedEyes, photoSize, aspectRatio);
  const { fadeStyle, startFade } = useImageFadeIn();

  return (
    <View
      accessible={!!accessibilityLabel}
      role={accessibilityLabel ? 'img' : undefined}
      accessibilityLabel={accessibilityLabel}
      style={[styles.frame, { aspectRatio }, style]}
    >
      {uri && (
        <Animated.View style={[StyleSheet.absoluteFill, hasFadeIn && fadeStyle]}>
          <CroppedPhoto uri={uri} photoSize={photoSize} crop={crop} onLoad={startFade} />
          {design && <LashOverlay {...lashOptions} side={side} design={design} crop={crop} />}
          {children && <SvgLayer viewBox={crop}>{children}</SvgLayer>}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceRaised },
});
