import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, radii, spacing } from '../../config/theme';
import type { LashDesign } from '../../types/api.generated';
import { formatCount } from '../../utils/formatCount';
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
          {totalCount} pieces for both eyes
        </AppText>
      </View>
      <View style={styles.row}>
        {counts.map(({ lengthMm, pieceCount }) => (
          <View
            key={lengthMm}
            accessible
            accessibilityLabel={`${formatCount(pieceCount, 'piece')} of ${lengthMm} mm`}
            style={styles.tile}
          >
            <AppText variant="navigationTitle" font="bold" color="accent">
              {pieceCount}×
            </AppText>
            <AppText variant="small" font="medium" align="center">
              {lengthMm} mm
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.thumbnail,
  },
});
