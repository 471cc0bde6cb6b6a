import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, radii, spacing } from '../../config/theme';
import type { LashDesign } from '../../types/api.generated';
import { formatCount } from '../../utils/formatCount';
import { describeSetType } from '../../utils/lashDesign';
import { countClusterPieces } from './clusters';

interface ClusterPiecesProps {
  design: LashDesign;
}

export function ClusterPieces({ design }: ClusterPiecesProps) {
  const counts = countClusterPieces(design);
  const totalCount = counts.reduce((total, { pieceCount }) => total + pieceCount, 0);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading" role="heading">
          From your tray
        </AppText>
        <AppText variant="small" color="textSecondary">
          {describeSetType(design)} · {totalCount} pieces for both eyes
        </AppText>
      </View>
      <View style={styles.row}>
        {counts.map(({ lengthMm, curl, pieceCount }) => (
          <View
            key={`${lengthMm}${curl}`}
            accessible
            accessibilityLabel={`${formatCount(pieceCount, 'piece')} of ${lengthMm} mm, ${curl} curl`}
            style={styles.tile}
          >
            <AppText variant="navigationTitle" font="bold" color="accent">
              {pieceCount}×
            </AppText>
            <AppText variant="small" font="medium" align="center">
              {lengthMm} mm
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {curl} curl
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.thumbnail,
  },
});
