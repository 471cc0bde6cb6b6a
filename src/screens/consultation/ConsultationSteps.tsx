import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import type { Analysis, EyeSide, Look } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { AnalysisView } from '../analysis/AnalysisView';
import type { CapturedPhoto } from '../capture/CaptureView';
import { MapEditor } from '../maps/MapEditor';
import { TryOnEditor } from '../tryOn/TryOnEditor';
import { BookStep } from './BookStep';
import { CaptureStep } from './CaptureStep';
import { ClientStep } from './ClientStep';
import { getDesignKey } from './designKey';
import { StepIndicator } from './StepIndicator';
import { type Step, STEPS } from './steps';
import { StudioRequestNotice } from './StudioRequestNotice';
import type { ConsultationSession } from './useConsultation';

interface ConsultationStepsProps {
  session: ConsultationSession;
}

export function ConsultationSteps({ session }: ConsultationStepsProps) {
  const { progress, step, client, photo, analysis, look, map, chosenSource, saveProgress } =
    session;
  const [eyeSide, setEyeSide] = useState<EyeSide>();
  const [isRetake, setIsRetake] = useState(false);
  // A visited step stays mounted, so going back keeps its unsaved work.
  const [visitedSteps, setVisitedSteps] = useState([step]);
  if (!visitedSteps.includes(step)) setVisitedSteps([...visitedSteps, step]);

  const mapSource = look?.drawing ? { name: look.name, design: look.drawing.design } : chosenSource;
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

  /** mapSource is still the one from before savedLook was saved. */
  function finishTryOn(savedLook: Look) {
    const isSameDesign =
      getDesignKey(savedLook.drawing?.design) === getDesignKey(mapSource?.design);
    const mapId = isSameDesign ? progress.mapId : null;
    saveProgress({ lookId: savedLook.id, mapId, currentStep: 'map' });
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
    'try-on': photo && (
      <TryOnEditor
        key={[photo.id, progress.styleId, getDesignKey(chosenSource?.design)].join()}
        lookId={look?.id}
        photoId={photo.id}
        analysisId={analysis?.id}
        clientId={client?.id}
        source={chosenSource}
        primaryLabel="Next: map"
        onDone={finishTryOn}
      />
    ),
    map: (
      <MapEditor
        key={map?.id ?? getDesignKey(mapSource?.design)}
        mapId={map?.id}
        clientId={client?.id}
        analysisId={analysis?.id}
        source={mapSource}
        primaryLabel="Next: book"
        onDone={({ id }) => saveProgress({ mapId: id, currentStep: 'book' })}
      />
    ),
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
