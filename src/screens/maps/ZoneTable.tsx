import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, sizes, spacing } from '../../config/theme';
import type { LashMethod, Zone } from '../../types/api.generated';
import { formatThickness } from '../../utils/lashDesign';
import { ZONE_NOUNS } from './zones';

interface ZoneTableProps {
  zones: Zone[];
  method: LashMethod;
  selectedPosition: number | undefined;
  onSelectPosition(position: number): void;
}

/** The zones in type large enough to read at arm's length. */
export function ZoneTable({ zones, method, selectedPosition, onSelectPosition }: ZoneTableProps) {
  return (
    <ListCard>
      {zones.map(({ index, lengthMm, curl, thicknessMm }, position) => {
        const zoneName = `${ZONE_NOUNS[method]} ${index}`;
        const thickness = method === 'extensions' ? formatThickness(thicknessMm) : '';
        const isSelected = position === selectedPosition;
        return (
          <ScalePressable
            key={index}
            accessibilityLabel={`${zoneName}: ${lengthMm} mm, ${curl} curl ${thickness}`.trim()}
            aria-selected={isSelected}
            pressedScale={1}
            hasHaptic
            onPress={() => onSelectPosition(position)}
            style={[styles.row, isSelected && styles.selected]}
          >
            <AppText color={isSelected ? 'accent' : 'textSecondary'} style={styles.cell}>
              {zoneName}
            </AppText>
            <View style={styles.wideCell}>
              <AppText variant="title" font="bold">
                {lengthMm} <AppText color="textSecondary">mm</AppText>
              </AppText>
            </View>
            <AppText variant="heading" font="semiBold" style={styles.curlCell}>
              {curl}
            </AppText>
            {thickness !== '' && (
              <AppText variant="heading" font="medium" align="right" style={styles.cell}>
                {thickness}
              </AppText>
            )}
          </ScalePressable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  selected: { backgroundColor: colors.accentMuted },
  cell: { flex: 3 },
  wideCell: { flex: 4 },
  curlCell: { flex: 2 },
});
