import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../config/theme';

interface ClosedHoursProps {
  top: number;
  height: number;
  label?: string;
}

const HATCH_SPACING = 8;
/** Wider than a column on any phone or tablet. */
const HATCH_WIDTH = 200;

function createHatchPath(height: number): string {
  const lineCount = Math.ceil((height + HATCH_WIDTH) / HATCH_SPACING);
  return Array.from(
    { length: lineCount },
    (_, index) => `M0 ${index * HATCH_SPACING}l${HATCH_WIDTH} ${-HATCH_WIDTH}`,
  ).join('');
}

export function ClosedHours({ top, height, label }: ClosedHoursProps) {
  return (
    <View aria-hidden style={[styles.area, { top, height }]}>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        <Path d={createHatchPath(height)} stroke={colors.surfaceRaised} />
      </Svg>
      {!!label && (
        <AppText variant="micro" color="textTertiary" align="center" allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, right: 0, paddingTop: spacing.sm, overflow: 'hidden' },
});
