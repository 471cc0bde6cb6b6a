import { clientDefinition } from '../clients/clientDefinition';
import { consultationDefinition, serviceDefinition } from '../consultations/definitions';
import {
  inspirationDefinition,
  lookDefinition,
  mapDefinition,
  photoDefinition,
} from '../library/definitions';
import type { RecordDefinition } from './recordDefinition';

export const RECORD_DEFINITIONS: RecordDefinition[] = [
  clientDefinition,
  photoDefinition,
  mapDefinition,
  lookDefinition,
  inspirationDefinition,
  serviceDefinition,
  consultationDefinition,
];
