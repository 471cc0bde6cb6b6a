import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { ConsultationList } from './ConsultationList';
import { useOpenConsultations } from './useOpenConsultations';

const COLLAPSED_COUNT = 3;

/** Home's offer to resume drafts and to continue the consultations that came with bookings. */
export function OpenConsultations() {
  const consultations = useOpenConsultations();
  const [isExpanded, setIsExpanded] = useState(false);
  if (consultations.length === 0) return null;

  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${consultations.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Consultations"
        action={consultations.length > COLLAPSED_COUNT ? toggleAction : undefined}
      />
      <ConsultationList
        consultations={isExpanded ? consultations : consultations.slice(0, COLLAPSED_COUNT)}
        hasClientNames
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
