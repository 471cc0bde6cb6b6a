import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { spacing } from '../../../config/theme';
import { BLOCK_RADIUS, GRID_INSETS, HOUR_HEIGHT } from './gridMetrics';

/** For each column, the hours between the top of the grid and its block. */
const BLOCK_OFFSETS_HOURS = [0, 1, 3, 0.5, 2, 1, 3.5];

export function WeekSkeleton() {
  return (
    <View style={styles.week}>
      {BLOCK_OFFSETS_HOURS.map((offsetHours, index) => (
        <SkeletonBlock
          key={index}
          height={2 * HOUR_HEIGHT}
          radius={BLOCK_RADIUS}
          style={[styles.block, { marginTop: offsetHours * HOUR_HEIGHT }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingLeft: GRID_INSETS.left,
    paddingRight: GRID_INSETS.right,
  },
  block: { flex: 1, marginHorizontal: 1 },
});
