import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsLargeText } from '../../components/useIsLargeText';
import { sizes, spacing } from '../../config/theme';
import type { Eye } from '../../types/api.generated';
import type { EyeSelection } from './adjustment';

interface FitControlsProps {
  eyes: readonly Eye[];
  selection: EyeSelection;
  isMirrored: boolean;
  onSelect(selection: EyeSelection): void;
  onToggleMirror(): void;
}

const SELECTION_OPTIONS = [
  { value: 'both', label: 'Both' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;

export function FitControls({
  eyes,
  selection,
  isMirrored,
  onSelect,
  onToggleMirror,
}: FitControlsProps) {
  const isLargeText = useIsLargeText();
  const hasBothEyes = eyes.length > 1;
  return (
    <View style={styles.row}>
      {hasBothEyes && (
        <SegmentedControl
          accessibilityLabel="Eye to adjust"
          options={SELECTION_OPTIONS}
          value={selection}
          onChange={onSelect}
          style={styles.selector}
        />
      )}
      <ActionButton
        label="Mirror"
        accessibilityLabel={isMirrored ? 'Mirror, on' : 'Mirror'}
        icon={isLargeText ? undefined : 'flip-horizontal'}
        variant={isMirrored ? 'light' : 'secondary'}
        isCompact
        isExpanded={!hasBothEyes}
        onPress={onToggleMirror}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  selector: { flex: 1 },
});
