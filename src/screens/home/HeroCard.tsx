import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { EyeIllustration } from '../../components/lashes/EyeIllustration';
import { radii, spacing } from '../../config/theme';

interface HeroCardProps {
  title: string;
  onNewAnalysis(): void;
}

export function HeroCard({ title, onNewAnalysis }: HeroCardProps) {
  return (
    <View style={styles.card}>
      <GradientFill gradient="illustration" />
      <View style={styles.content}>
        <AppText variant="heading" color="onAccent" style={styles.title}>
          {title}
        </AppText>
        <ActionButton
          label="New analysis"
          icon="camera-outline"
          variant="dark"
          isCompact
          onPress={onNewAnalysis}
        />
      </View>
      <EyeIllustration hasBackground={false} style={styles.eye} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 156, flexDirection: 'row', borderRadius: radii.hero, overflow: 'hidden' },
  content: {
    flexShrink: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
  title: { fontSize: 25 },
  eye: { flex: 1, minWidth: 96, margin: spacing.sm },
});
