import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { useAppSelector } from '../../hooks/useStore';
import { selectLatestAnalysis } from '../analysis/latestAnalysis';
import { AnalysisCard } from '../library/AnalysisCard';

/** A DIY user's way back to their own result, to try further styles without a new photo. */
export function LatestAnalysis() {
  const analysis = useAppSelector((state) => selectLatestAnalysis(state, null));
  if (!analysis) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Your eyes" />
      <AnalysisCard analysis={analysis} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
