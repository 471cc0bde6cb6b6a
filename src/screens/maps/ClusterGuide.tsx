import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InlineMessage } from '../../components/InlineMessage';
import { spacing } from '../../config/theme';

const PLACEMENT_STEPS = [
  'Clean and dry your lashes, and lay out the pieces in map order.',
  'Brush a thin coat of bond on your natural lashes, and let it turn tacky.',
  'Start at the outer corner. Place each cluster under your lashes, 1–2 mm from the waterline.',
  'Work inwards, edge to edge, and leave the inner corner bare.',
  'Pinch the clusters to your lashes, then seal. Take them off with remover within a week.',
];

export function ClusterGuide() {
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        How to place them
      </AppText>
      {PLACEMENT_STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText font="bold" color="accent" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
      <InlineMessage
        tone="warning"
        message="Patch test a new bond 48 hours ahead. Remove the clusters if your eye stings or swells."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  step: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.lg },
  text: { flex: 1 },
});
