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
