import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { EyeIllustration } from '../../components/lashes/EyeIllustration';
import { colors, radii, spacing } from '../../config/theme';

const TIPS = [
  { kind: 'good', label: 'Level, well lit' },
  { kind: 'dark', label: 'Too dark' },
  { kind: 'tilted', label: 'Tilted or blurry' },
] as const;

const SHORT_WINDOW_HEIGHT = 700;

/** One good and two bad example photos. */
export function CaptureTips() {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={styles.row}>
      {TIPS.map(({ kind, label }) => (
        <View
          key={kind}
          accessible
          accessibilityLabel={`${kind === 'good' ? 'Good photo' : 'Avoid'}: ${label}`}
          style={styles.tip}
        >
          <View style={[styles.picture, isShortWindow && styles.shortPicture]}>
            <GradientFill gradient="illustration" />
            <ExampleEye isTilted={kind === 'tilted'} />
            {kind === 'dark' && <View style={styles.shade} />}
            <View style={[styles.badge, kind === 'good' && styles.goodBadge]}>
              <Icon name={kind === 'good' ? 'check' : 'close'} size={14} color="onAccent" />
            </View>
          </View>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function ExampleEye({ isTilted }: { isTilted: boolean }) {
  const eyeProps = {
    design: null,
    hasBrow: false,
    hasBackground: false,
    detail: 'thumbnail',
  } as const;
  if (!isTilted) return <EyeIllustration {...eyeProps} style={styles.eye} />;
  // Two offset copies look like camera shake.
  return (
    <>
      <EyeIllustration {...eyeProps} style={[styles.eye, styles.tiltedEye]} />
      <EyeIllustration {...eyeProps} style={[styles.eye, styles.shakenEye]} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tip: { flex: 1, gap: spacing.xs },
  picture: { height: 56, borderRadius: radii.thumbnail, overflow: 'hidden' },
  shortPicture: { height: 40 },
  eye: { position: 'absolute', top: '-18%', bottom: '-8%', left: 0, right: 0 },
  tiltedEye: { opacity: 0.7, transform: [{ rotate: '-14deg' }] },
  shakenEye: { opacity: 0.4, transform: [{ rotate: '-14deg' }, { translateX: 4 }] },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  goodBadge: { backgroundColor: colors.success },
});
