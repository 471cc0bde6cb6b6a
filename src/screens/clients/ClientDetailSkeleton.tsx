import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { radii, sizes, spacing } from '../../config/theme';

export function ClientDetailSkeleton() {
  return (
    <>
      <View style={styles.row}>
        <SkeletonBlock width={68} height={68} radius={radii.pill} />
        <View style={styles.texts}>
          <SkeletonBlock width="70%" height={26} />
          <SkeletonBlock width="50%" height={14} />
        </View>
      </View>
      <SkeletonBlock height={sizes.chip} radius={radii.pill} />
      <SkeletonBlock height={146} />
      <View style={styles.row}>
        <SkeletonBlock height={156} style={styles.tile} />
        <SkeletonBlock height={156} style={styles.tile} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
  tile: { flex: 1 },
});
