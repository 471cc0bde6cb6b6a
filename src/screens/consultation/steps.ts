import type { Consultation } from '../../types/api.generated';

export type Step = Consultation['currentStep'];

export const STEPS: Step[] = ['client', 'capture', 'analysis', 'try-on', 'map', 'book'];

export const STEP_LABELS: Record<Step, string> = {
  client: 'Client',
  capture: 'Capture',
  analysis: 'Analysis',
  'try-on': 'Try-on',
  map: 'Map',
  book: 'Book',
};

export type ConsultationProgress = Omit<Consultation, 'ownerId' | 'createdAt' | 'updatedAt'>;

function needsPhoto(step: Step): boolean {
  return step === 'analysis' || step === 'try-on';
}

/** Returns currentStep, or an earlier step when a record that it needs has been deleted. */
export function getActiveStep({ currentStep, clientId, photoId }: ConsultationProgress): Step {
  if (!clientId) return 'client';
  return needsPhoto(currentStep) && !photoId ? 'capture' : currentStep;
}

export function isStepComplete(progress: ConsultationProgress, step: Step): boolean {
  const results: Record<Step, unknown> = {
    client: progress.clientId,
    capture: progress.photoId,
    analysis: progress.analysisId,
    'try-on': progress.lookId,
    map: progress.mapId,
    book: progress.status === 'complete',
  };
  return Boolean(results[step]);
}

/**
 * A step can be opened up to the active one, and beyond it when the previous one has a result.
 * The try-on and the map can hold unsaved work, so only their own buttons lead past them.
 */
export function isStepAvailable(progress: ConsultationProgress, step: Step): boolean {
  if (needsPhoto(step) && !progress.photoId) return false;
  const index = STEPS.indexOf(step);
  const previousStep = STEPS[index - 1];
  if (!previousStep || index <= STEPS.indexOf(getActiveStep(progress))) return true;
  return index <= STEPS.indexOf('try-on') && isStepComplete(progress, previousStep);
}
