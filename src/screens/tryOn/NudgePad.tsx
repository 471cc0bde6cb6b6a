import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { Adjustment } from './adjustment';

interface NudgePadProps {
  pixelsPerMm: number;
  onNudge(adjustment: Adjustment): void;
}

interface Nudge {
  icon: IconName;
  caption: string;
  label: string;
  adjustment: Adjustment;
}

const STEP_MM = 0.3;
const SCALE_STEP = 1.03;
const ROTATION_STEP_DEGREES = 1;

function listNudgeRows(step: number): Nudge[][] {
  return [
    [
      { icon: 'arrow-left', caption: 'Left', label: 'Move left', adjustment: { x: -step } },
      { icon: 'arrow-up', caption: 'Up', label: 'Move up', adjustment: { y: -step } },
      { icon: 'arrow-down', caption: 'Down', label: 'Move down', adjustment: { y: step } },
      { icon: 'arrow-right', caption: 'Right', label: 'Move right', adjustment: { x: step } },
    ],
    [
      {
        icon: 'rotate-left',
        caption: 'Turn',
        label: 'Turn anticlockwise',
        adjustment: { rotation: -ROTATION_STEP_DEGREES },
      },
      {
        icon: 'minus',
        caption: 'Smaller',
        label: 'Make smaller',
        adjustment: { scale: 1 / SCALE_STEP },
      },
      { icon: 'plus', caption: 'Larger', label: 'Make larger', adjustment: { scale: SCALE_STEP } },
      {
        icon: 'rotate-right',
        caption: 'Turn',
        label: 'Turn clockwise',
        adjustment: { rotation: ROTATION_STEP_DEGREES },
      },
    ],
  ];
}

/** Buttons for every gesture, for small corrections and for screen readers. */
export function NudgePad({ pixelsPerMm, onNudge }: NudgePadProps) {
  return (
    <View style={styles.pad}>
      {listNudgeRows(STEP_MM * pixelsPerMm).map((nudges, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {nudges.map(({ icon, caption, label, adjustment }) => (
            <ScalePressable
              key={label}
              accessibilityLabel={label}
              hasHaptic
              onPress={() => onNudge(adjustment)}
              style={styles.button}
            >
              <Icon name={icon} size={20} />
              <AppText variant="micro" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {caption}
              </AppText>
            </ScalePressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
});
