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

/** Above this, the four columns do not fit a 360 pt screen. */
const MAX_CELL_FONT_SCALE = 1.2;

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
            <AppText
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              color={isSelected ? 'accent' : 'textSecondary'}
              style={styles.cell}
            >
              {zoneName}
            </AppText>
            <View style={styles.wideCell}>
              <AppText maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} variant="title" font="bold">
                {lengthMm}{' '}
                <AppText maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} color="textSecondary">
                  mm
                </AppText>
              </AppText>
            </View>
            <AppText
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              variant="heading"
              font="semiBold"
              style={styles.curlCell}
            >
              {curl}
            </AppText>
            {thickness !== '' && (
              <AppText
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                variant="heading"
                font="medium"
                align="right"
                style={styles.cell}
              >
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
