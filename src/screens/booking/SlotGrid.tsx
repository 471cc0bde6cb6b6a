import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScalePressable } from '../../components/ScalePressable';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { Slot } from '../../types/api.generated';
import { formatTime } from '../../utils/dateTime';

interface SlotGridProps {
  slots: Slot[];
  selectedStart: string | null;
  timeZone: string;
  onSelect(start: string): void;
}

const SKELETON_SLOT_COUNT = 8;

export function SlotGrid({ slots, selectedStart, timeZone, onSelect }: SlotGridProps) {
  return (
    <View role="radiogroup" accessibilityLabel="Free times" style={styles.grid}>
      {slots.map(({ start }) => {
        const time = formatTime(start, timeZone);
        const isSelected = start === selectedStart;
        return (
          <View key={start} style={styles.cell}>
            <ScalePressable
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={time}
              hasHaptic
              onPress={() => onSelect(start)}
              style={[styles.slot, isSelected && styles.selected]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'onAccent' : 'textPrimary'}
                maxFontSizeMultiplier={1.5}
              >
                {time}
              </AppText>
            </ScalePressable>
          </View>
        );
      })}
    </View>
  );
}

export function SlotGridSkeleton() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_SLOT_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  slot: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
});
