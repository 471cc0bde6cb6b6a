import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GradientFill } from '../../components/GradientFill';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii } from '../../config/theme';

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

const DIAMETER = 80;
const RING_WIDTH = 4;

export function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps) {
  return (
    <ScalePressable
      accessibilityLabel="Take photo"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hasHaptic
      onPress={() => onPress()}
      style={styles.ring}
    >
      <GradientFill />
      <View style={styles.centre}>{isBusy && <ActivityIndicator color={colors.onAccent} />}</View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: RING_WIDTH,
    borderColor: colors.background,
    backgroundColor: colors.selected,
  },
});
