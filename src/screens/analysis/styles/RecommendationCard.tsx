import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GradientFill } from '../../../components/GradientFill';
import { ScalePressable } from '../../../components/ScalePressable';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors, radii, spacing } from '../../../config/theme';
import { formatMatch, type StyleOption } from './styleOption';
import { type AnalyzedPhoto, StyleThumbnail } from './StyleThumbnail';

interface RecommendationCardProps {
  option: StyleOption;
  analyzedPhoto: AnalyzedPhoto;
  /** Counted from 1. Absent for a style that is shown outside the ranking. */
  rank?: number;
  /** When given, the card is a radio button. */
  isSelected?: boolean;
  onPress(): void;
}

const THUMBNAIL_ASPECT_RATIO = 1.32;

export function RecommendationCard({
  option: { style, fit, source },
  analyzedPhoto,
  rank,
  isSelected,
  onPress,
}: RecommendationCardProps) {
  const match = fit && formatMatch(fit.score);
  const reason = fit?.reason ?? style.description;
  const isLargeText = useIsLargeText();
  const reasonText = (
    <AppText variant="small" color="textSecondary" style={isLargeText && styles.reasonRow}>
      {reason}
    </AppText>
  );
  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={[style.name, match, reason].filter(Boolean).join(', ')}
      pressedScale={0.98}
      hasHaptic
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.picture}>
        <StyleThumbnail
          analyzedPhoto={analyzedPhoto}
          design={source.design}
          aspectRatio={THUMBNAIL_ASPECT_RATIO}
          style={styles.thumbnail}
        />
        {rank !== undefined && (
          <View style={styles.rank}>
            {rank === 1 && <GradientFill />}
            <AppText
              variant="micro"
              font="bold"
              color={rank === 1 ? 'onAccent' : 'textPrimary'}
              maxFontSizeMultiplier={1.2}
            >
              {rank}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText font="semiBold">{style.name}</AppText>
          <AppText
            variant="caption"
            font="semiBold"
            color={isSelected ? 'accent' : 'textSecondary'}
          >
            {match}
          </AppText>
        </View>
        {!isLargeText && reasonText}
      </View>
      {isLargeText && reasonText}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  picture: { width: '32%' },
  thumbnail: { borderRadius: radii.thumbnail },
  rank: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  reasonRow: { width: '100%', padding: 6 },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
