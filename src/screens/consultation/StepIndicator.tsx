import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import {
  type ConsultationProgress,
  isStepAvailable,
  isStepComplete,
  type Step,
  STEP_LABELS,
  STEPS,
} from './steps';

interface StepIndicatorProps {
  progress: ConsultationProgress;
  activeStep: Step;
  onSelect(step: Step): void;
}

export function StepIndicator({ progress, activeStep, onSelect }: StepIndicatorProps) {
  return (
    <View role="tablist" accessibilityLabel="Consultation steps" style={styles.row}>
      {STEPS.map((step, index) => {
        const isActive = step === activeStep;
        const isComplete = isStepComplete(progress, step);
        return (
          <ScalePressable
            key={step}
            role="tab"
            accessibilityLabel={`Step ${index + 1}: ${STEP_LABELS[step]}`}
            aria-selected={isActive}
            disabled={!isStepAvailable(progress, step)}
            hasHaptic
            onPress={() => !isActive && onSelect(step)}
            style={styles.step}
          >
            <View style={[styles.bar, isComplete && styles.completeBar]}>
              {isActive && <GradientFill />}
            </View>
            <AppText
              variant="micro"
              font={isActive ? 'bold' : 'medium'}
              color={isActive ? 'accent' : 'textPrimary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {STEP_LABELS[step]}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: sizes.screenMargin },
  step: { flex: 1, minHeight: sizes.touchTarget, gap: 6, paddingTop: 6 },
  bar: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderInput,
    overflow: 'hidden',
  },
  completeBar: { backgroundColor: colors.selected },
});
