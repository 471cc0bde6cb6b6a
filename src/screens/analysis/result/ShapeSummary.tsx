import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FeatureTag } from '../../../components/FeatureTag';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../config/theme';
import type { EyeShape, EyeSide } from '../../../types/api.generated';
import { EYE_SHAPE_LABELS } from '../../../utils/lashLabels';

interface ShapeSummaryProps {
  /** Starts the sentence, such as "You have". Without it the shape does. */
  subject?: string;
  eyeShape: EyeShape;
  features: string[];
  /** Present for a photo of one eye, whose side the server cannot detect. */
  closeUpSide?: EyeSide;
  onCorrect(): void;
  onChangeEyeSide(eyeSide: EyeSide): void;
}

export function ShapeSummary({
  subject,
  eyeShape,
  features,
  closeUpSide,
  onCorrect,
  onChangeEyeSide,
}: ShapeSummaryProps) {
  const otherSide = closeUpSide === 'left' ? 'right' : 'left';
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <AppText variant="title" role="heading" style={styles.sentence}>
          {subject && `${subject} `}
          <AppText variant="title" font="displayItalic" color="accent">
            {subject ? eyeShape : EYE_SHAPE_LABELS[eyeShape]}
          </AppText>{' '}
          eyes
        </AppText>
        <IconButton
          icon="pencil-outline"
          accessibilityLabel="Change eye shape"
          variant="plain"
          color="textSecondary"
          onPress={onCorrect}
          style={styles.editButton}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.tags}>
          {features.map((feature) => (
            <FeatureTag key={feature} label={feature} />
          ))}
        </View>
        {closeUpSide && (
          <ActionButton
            label={closeUpSide === 'left' ? 'Left eye' : 'Right eye'}
            accessibilityLabel={`Read as the ${closeUpSide} eye. Switch to the ${otherSide} eye`}
            icon="swap-horizontal"
            variant="link"
            isCompact
            onPress={() => onChangeEyeSide(otherSide)}
            style={styles.sideButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  sentence: { flex: 1 },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  sideButton: { paddingHorizontal: 0 },
  editButton: { marginRight: -spacing.sm },
});
