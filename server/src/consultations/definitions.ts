import { CLIENT_REFERENCE, type RecordDefinition } from '../sync/recordDefinition';
import type {
  Consultation,
  ConsultationInput,
  Service,
  ServiceInput,
} from '../types/api.generated';

export const serviceDefinition: RecordDefinition<ServiceInput, Service> = {
  collection: 'services',
  tableName: 'services',
  parseFields: ({ name, durationMin, priceText = '' }) => ({
    name: name.trim(),
    durationMin,
    priceText: priceText.trim(),
  }),
};

export const consultationDefinition: RecordDefinition<ConsultationInput, Consultation> = {
  collection: 'consultations',
  tableName: 'consultations',
  references: {
    clientId: CLIENT_REFERENCE,
    photoId: { collection: 'photos', onDeleted: 'setNull' },
    analysisId: { collection: 'analyses', onDeleted: 'setNull' },
    lookId: { collection: 'looks', onDeleted: 'setNull' },
    mapId: { collection: 'maps', onDeleted: 'setNull' },
  },
  parseFields: (input) => ({
    clientId: input.clientId ?? null,
    answers: input.answers ?? {},
    currentStep: input.currentStep ?? 'client',
    photoId: input.photoId ?? null,
    analysisId: input.analysisId ?? null,
    styleId: input.styleId ?? null,
    lookId: input.lookId ?? null,
    mapId: input.mapId ?? null,
    status: input.status,
  }),
};
