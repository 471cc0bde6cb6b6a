import { type ReactNode, useId, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../config/theme';
import type { EyeSide } from '../../types/api.generated';

interface CaptureGuideProps {
  /** Absent for both eyes. */
  eyeSide?: EyeSide;
  /** The height of whatever covers the top of the camera. */
  topInset: number;
  /** Controls under the window. */
  children?: ReactNode;
}

const WINDOW = { maxWidth: 342, aspectRatio: 342 / 140, radius: 36, edgeWidth: 3 };
const ONE_EYE_WINDOW_WIDTH_RATIO = 0.7;
/** The height of the texts above the window, and of the controls under it. */
const CAPTION_HEIGHT = 64;
/** Keeps both texts within CAPTION_HEIGHT. */
const MAX_CAPTION_FONT_SCALE = 1.15;
const SCRIM_OPACITY = 0.64;

/** An eye 100 wide, centred on the origin. */
const EYE_OUTLINE = 'M-50 4C-28-26 24-26 50 4C26 24-26 24-50 4Z';
/** Offsets from the window's centre and the eye's width, as shares of the window's width. */
const EYE_LAYOUTS = {
  both: { offsets: [-0.255, 0.255], width: 0.23 },
  one: { offsets: [0], width: 0.62 },
};

function getWindowFrame(area: LayoutRectangle, topInset: number, isOneEye: boolean) {
  const fullWidth = Math.min(WINDOW.maxWidth, area.width - 2 * spacing.xl);
  const width = isOneEye ? fullWidth * ONE_EYE_WINDOW_WIDTH_RATIO : fullWidth;
  const height = fullWidth / WINDOW.aspectRatio;
  // A little above the middle, which leaves room for the rest of the face in the photo.
  const y = Math.max(topInset + CAPTION_HEIGHT, area.height * 0.45 - height / 2);
  return { x: (area.width - width) / 2, y, width, height };
}

function buildScrimPath(area: LayoutRectangle, { x, y, width, height }: LayoutRectangle): string {
  const { radius } = WINDOW;
  const buildCorner = (signX: number, signY: number) =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  const edgeWidth = width - 2 * radius;
  const edgeHeight = height - 2 * radius;
  return [
    `M0 0H${area.width}V${area.height}H0Z`,
    `M${x + radius} ${y}h${edgeWidth}${buildCorner(1, 1)}v${edgeHeight}${buildCorner(-1, 1)}`,
    `h${-edgeWidth}${buildCorner(-1, -1)}v${-edgeHeight}${buildCorner(1, -1)}Z`,
  ].join('');
}

/** Dims the camera around a window with the outline of one or both eyes. */
export function CaptureGuide({ eyeSide, topInset, children }: CaptureGuideProps) {
  const gradientId = useId();
  const [area, setArea] = useState<LayoutRectangle>({ x: 0, y: 0, width: 390, height: 600 });
  const frame = getWindowFrame(area, topInset, Boolean(eyeSide));
  const eyeLayout = EYE_LAYOUTS[eyeSide ? 'one' : 'both'];
  const eyeScale = (frame.width * eyeLayout.width) / 100;

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <Svg width={area.width} height={area.height} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentEnd} />
          </LinearGradient>
        </Defs>
        <Path
          d={buildScrimPath(area, frame)}
          fill={colors.background}
          fillOpacity={SCRIM_OPACITY}
          fillRule="evenodd"
        />
        <Rect
          {...frame}
          rx={WINDOW.radius}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={WINDOW.edgeWidth}
        />
        <G testID="eye-outlines">
          {eyeLayout.offsets.map((offset) => (
            <G
              key={offset}
              transform={`translate(${area.width / 2 + offset * frame.width} ${frame.y + frame.height * 0.55}) scale(${eyeScale})`}
            >
              <Path
                d={EYE_OUTLINE}
                fill="none"
                stroke={colors.textPrimary}
                strokeWidth={2.5 / eyeScale}
                strokeLinecap="round"
                strokeDasharray={[0.1, 6 / eyeScale]}
              />
            </G>
          ))}
        </G>
      </Svg>
      <View style={[styles.overlay, { bottom: area.height - frame.y + spacing.md }]}>
        <AppText variant="heading" align="center" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
          {eyeSide ? `Line up the ${eyeSide} eye` : 'Line up both eyes'}
        </AppText>
        <AppText variant="small" align="center" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
          {eyeSide ? 'Eye open, brow in the frame' : 'Look straight ahead, face relaxed'}
        </AppText>
      </View>
      <View style={[styles.overlay, { top: frame.y + frame.height + spacing.md }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    gap: 2,
  },
});
