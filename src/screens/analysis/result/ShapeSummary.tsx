import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FeatureTag } from '../../../components/FeatureTag';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../config/theme';
import type { EyeShape } from '../../../types/api.generated';
import { EYE_SHAPE_LABELS } from '../../../utils/lashLabels';

interface ShapeSummaryProps {
  /** Starts the sentence, such as "You have". Without it the shape does. */
  subject?: string;
  eyeShape: EyeShape;
  features: string[];
  onCorrect(): void;
}

export function ShapeSummary({ subject, eyeShape, features, onCorrect }: ShapeSummaryProps) {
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
      <View style={styles.tags}>
        {features.map((feature) => (
          <FeatureTag key={feature} label={feature} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  sentence: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  editButton: { marginRight: -spacing.sm },
});
