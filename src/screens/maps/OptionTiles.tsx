import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing, type ColorName } from '../../config/theme';

interface OptionTilesProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect(value: Value): void;
  getAccessibilityLabel(value: Value): string;
  renderContent(value: Value, color: ColorName): ReactNode;
}

/** One row of equal tiles, of which one is selected. */
export function OptionTiles<Value extends string | number>({
  label,
  values,
  selectedValue,
  onSelect,
  getAccessibilityLabel,
  renderContent,
}: OptionTilesProps<Value>) {
  return (
    <View style={styles.field}>
      <AppText color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View role="radiogroup" accessibilityLabel={label} style={styles.row}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <ScalePressable
              key={value}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={getAccessibilityLabel(value)}
              hasHaptic
              onPress={() => onSelect(value)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              {renderContent(value, isSelected ? 'onAccent' : 'textPrimary')}
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.selected },
});
