import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import type { Analysis, EyeSide } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { AnalysisView } from '../analysis/AnalysisView';
import type { CapturedPhoto } from '../capture/CaptureView';
import { BookStep } from './BookStep';
import { CaptureStep } from './CaptureStep';
import { ClientStep } from './ClientStep';
import { MapStep, TryOnStep } from './EditorSteps';
import { StepIndicator } from './StepIndicator';
import { type Step, STEPS } from './steps';
import { StudioRequestNotice } from './StudioRequestNotice';
import type { ConsultationSession } from './useConsultation';

interface ConsultationStepsProps {
  session: ConsultationSession;
}

export function ConsultationSteps({ session }: ConsultationStepsProps) {
  const { progress, step, photo, analysis, saveProgress } = session;
  const [eyeSide, setEyeSide] = useState<EyeSide>();
  const [isRetake, setIsRetake] = useState(false);
  // A visited step stays mounted, so going back keeps its undo history and its form.
  const [visitedSteps, setVisitedSteps] = useState([step]);
  if (!visitedSteps.includes(step)) setVisitedSteps([...visitedSteps, step]);

  const hasAnswers = Object.keys(progress.answers).length > 0;

  function openStep(currentStep: Step, shouldRetake = false) {
    Keyboard.dismiss();
    setIsRetake(shouldRetake);
    saveProgress({ currentStep });
  }

  function finishCapture({ photoId, eyeSide: capturedSide }: CapturedPhoto) {
    setEyeSide(capturedSide);
    const resets = photoId === photo?.id ? {} : { analysisId: null, lookId: null };
    saveProgress({ ...resets, photoId, currentStep: 'analysis' });
  }

  function finishAnalysis({ styleId }: DesignSource, result: Analysis) {
    // Another style starts a new look and map. The previous ones stay with the client.
    const resets = styleId === progress.styleId ? {} : { lookId: null, mapId: null };
    const { id: analysisId, answers } = result;
    saveProgress({ ...resets, analysisId, answers, styleId, currentStep: 'try-on' });
  }

  const contents: Record<Step, ReactNode> = {
    client: step === 'client' && <ClientStep session={session} />,
    capture: step === 'capture' && (
      <CaptureStep session={session} isRetake={isRetake} onDone={finishCapture} />
    ),
    analysis: photo && (
      <AnalysisView
        photoId={photo.id}
        analysisId={analysis?.id}
        eyeSide={eyeSide}
        answers={hasAnswers ? progress.answers : undefined}
        preferredStyleId={progress.styleId}
        primaryLabel="Next: try on"
        onAnalyzed={({ id }) => id !== analysis?.id && saveProgress({ analysisId: id })}
        onDone={finishAnalysis}
        onRetake={() => openStep('capture', true)}
        onSkip={() => openStep('try-on')}
      />
    ),
    'try-on': photo && <TryOnStep session={session} />,
    map: <MapStep session={session} />,
    book: <BookStep session={session} />,
  };

  return (
    <>
      <StepIndicator progress={progress} activeStep={step} onSelect={openStep} />
      {progress.status === 'submitted' && (
        <View style={styles.notice}>
          <StudioRequestNotice session={session} />
        </View>
      )}
      {STEPS.filter((name) => visitedSteps.includes(name)).map((name) => (
        <View key={name} style={name === step ? styles.activeStep : styles.hiddenStep}>
          {contents[name]}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  activeStep: { flex: 1 },
  hiddenStep: { display: 'none' },
});
