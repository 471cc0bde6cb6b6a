import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PhotoLabel } from '../../components/PhotoLabel';
import { radii, sizes, spacing } from '../../config/theme';

export type EditorMode = 'styles' | 'nudge' | 'compare';

interface StageToolsProps {
  hint: string | null;
  mode: EditorMode;
  canUndo: boolean;
  canZoomIn: boolean;
  onChangeMode(mode: EditorMode): void;
  onUndo(): void;
  onZoom(): void;
}

/** The round buttons along the bottom of the photo. */
export function StageTools(props: StageToolsProps) {
  const { hint, mode, canUndo, canZoomIn, onChangeMode, onUndo, onZoom } = props;
  const getToggleProps = (buttonMode: EditorMode) => ({
    variant: mode === buttonMode ? ('light' as const) : ('overlay' as const),
    hasHaptic: true,
    onPress: () => onChangeMode(mode === buttonMode ? 'styles' : buttonMode),
  });
  return (
    <View style={styles.tools}>
      {hint !== null && (
        <PhotoLabel
          label={hint}
          icon={mode === 'nudge' ? undefined : 'gesture-pinch'}
          style={styles.hint}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon="undo"
          accessibilityLabel="Undo"
          variant="overlay"
          hasHaptic
          isDisabled={!canUndo}
          onPress={onUndo}
          style={styles.leadingButton}
        />
        <IconButton
          icon={canZoomIn ? 'magnify-plus-outline' : 'magnify-minus-outline'}
          accessibilityLabel={canZoomIn ? 'Zoom in' : 'Show the whole photo'}
          variant="overlay"
          onPress={onZoom}
        />
        <IconButton
          icon="arrow-all"
          accessibilityLabel={mode === 'nudge' ? 'Finish fine-tuning' : 'Fine-tune the fit'}
          {...getToggleProps('nudge')}
        />
        <IconButton
          icon="compare"
          accessibilityLabel={mode === 'compare' ? 'Finish comparing' : 'Compare before and after'}
          {...getToggleProps('compare')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    bottom: radii.sheet + spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: { alignSelf: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  leadingButton: { marginRight: 'auto' },
});
