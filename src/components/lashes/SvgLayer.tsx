import { formatViewBox, type Rect } from '@lashline/lash-geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface SvgLayerProps {
  /** The area shown, in the units of children. It is centred and scaled to fit. */
  viewBox: Rect;
  children: ReactNode;
}

/** A decorative Svg that fills its parent and takes no touches. */
export function SvgLayer({ viewBox, children }: SvgLayerProps) {
  return (
    <View style={styles.layer} aria-hidden>
      <Svg width="100%" height="100%" viewBox={formatViewBox(viewBox)}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
