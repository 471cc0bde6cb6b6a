import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../components/useIsLargeText';
import { spacing } from '../../config/theme';
import type { LashMethod, Zone } from '../../types/api.generated';
import { formatLengthRange } from '../../utils/lashDesign';
import { getTotalLengthMm, ZONE_NOUNS } from './zones';

interface MapTotalsProps {
  zones: Zone[];
  method: LashMethod;
}

export function MapTotals({ zones, method }: MapTotalsProps) {
  const isLargeText = useIsLargeText();
  const totalLengthMm = getTotalLengthMm(zones);
  const totals = [
    { label: `${ZONE_NOUNS[method]}s`, value: zones.length },
    { label: 'Range', value: formatLengthRange(zones) },
    { label: 'Average', value: `${(totalLengthMm / zones.length).toFixed(1)} mm` },
    { label: 'Total', value: `${totalLengthMm} mm` },
  ];
  return (
    <View style={styles.row}>
      {totals.map(({ label, value }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          style={[styles.total, isLargeText && styles.halfWidth]}
        >
          <AppText font="semiBold">{value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  total: { alignItems: 'center' },
  halfWidth: { width: '50%', marginBottom: spacing.sm },
});
