import type { Transaction } from '../database/transaction';
import { createFieldError } from '../http/HttpError';
import { CLIENT_REFERENCE, type RecordDefinition, type Reference } from '../sync/recordDefinition';
import type {
  Inspiration,
  InspirationInput,
  LashMap,
  LashMapInput,
  Look,
  LookInput,
  Photo,
  PhotoInput,
} from '../types/api.generated';
import { keepPhotoIfUsed, movePhotoToClient } from './photoQueries';

const MAX_CLUSTER_ZONE_COUNT = 6;

const PHOTO_REFERENCE: Reference = { collection: 'photos', onDeleted: 'refuse' };

async function movePhotoWithRecord<Row extends Look | Inspiration>(
  transaction: Transaction,
  record: Row,
  previousRecord: Row | undefined,
): Promise<void> {
  if (record.clientId !== previousRecord?.clientId || record.photoId !== previousRecord.photoId) {
    await movePhotoToClient(transaction, record);
  }
}

function validateClusterZones(input: LashMapInput): void {
  for (const field of ['zones', 'rightEyeZones'] as const) {
    if ((input[field]?.length ?? 0) > MAX_CLUSTER_ZONE_COUNT) {
      throw createFieldError(field, `A clusters map has 3 to ${MAX_CLUSTER_ZONE_COUNT} zones.`);
    }
  }
}

export const photoDefinition: RecordDefinition<PhotoInput, Photo> = {
  collection: 'photos',
  tableName: 'photos',
  references: { clientId: CLIENT_REFERENCE },
  parseFields: ({ clientId = null, mediaId, width, height }) => ({
    clientId,
    mediaId,
    width,
    height,
  }),
  keepIfUsed: keepPhotoIfUsed,
  async afterSave(transaction, photo, previousPhoto) {
    if (previousPhoto && photo.clientId !== previousPhoto.clientId) {
      await movePhotoToClient(transaction, { ...photo, photoId: photo.id });
    }
  },
};

export const mapDefinition: RecordDefinition<LashMapInput, LashMap> = {
  collection: 'maps',
  tableName: 'lash_maps',
  references: { clientId: CLIENT_REFERENCE },
  parseFields(input) {
    if (input.method === 'clusters') validateClusterZones(input);
    return {
      clientId: input.clientId ?? null,
      name: input.name.trim(),
      eyeShape: input.eyeShape,
      zones: input.zones,
      rightEyeZones: input.rightEyeZones ?? null,
      method: input.method,
      texture: input.texture ?? 'classic',
      overlayAsset: input.overlayAsset ?? 'standard',
      favourite: input.favourite ?? false,
    };
  },
};

export const lookDefinition: RecordDefinition<LookInput, Look> = {
  collection: 'looks',
  tableName: 'looks',
  references: {
    clientId: CLIENT_REFERENCE,
    photoId: PHOTO_REFERENCE,
    mapId: { collection: 'maps', onDeleted: 'setNull' },
  },
  parseFields: (input) => ({
    clientId: input.clientId ?? null,
    name: input.name?.trim() ?? '',
    photoId: input.photoId,
    styleId: input.styleId ?? null,
    mapId: input.mapId ?? null,
    transform: input.transform,
    drawing: input.drawing ?? null,
    favourite: input.favourite ?? false,
    renderMediaId: input.renderMediaId,
  }),
  afterSave: movePhotoWithRecord,
};

export const inspirationDefinition: RecordDefinition<InspirationInput, Inspiration> = {
  collection: 'inspirations',
  tableName: 'inspirations',
  references: { clientId: CLIENT_REFERENCE, photoId: PHOTO_REFERENCE },
  parseFields: ({ clientId = null, photoId, note = '' }) => ({ clientId, photoId, note }),
  afterSave: movePhotoWithRecord,
};
