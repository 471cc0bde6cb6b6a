import { IDENTITY_TRANSFORMS } from '@lashline/lash-geometry';
import type { InMemoryApi } from '../dev/inMemoryApi';
import { createZones } from '../dev/inMemoryApi/fixedCatalogue';
import type { LashMap, Look, Photo } from '../src/types/api.generated';
import { createId } from '../src/utils/createId';

type StateHolder = Pick<InMemoryApi, 'state'>;

export const PHOTO_SIZE = { width: 1200, height: 1600 };

export function addPhoto(api: StateHolder, clientId: string | null = null): Photo {
  return api.state.addRecord('photos', {
    mediaId: createId(),
    ...PHOTO_SIZE,
    clientId,
  });
}

export function addLook(api: StateHolder, fields: Partial<Look> = {}): Look {
  return api.state.addRecord('looks', {
    name: 'Weekend',
    photoId: fields.photoId ?? addPhoto(api, fields.clientId).id,
    renderMediaId: createId(),
    transform: IDENTITY_TRANSFORMS,
    ...fields,
  });
}

export function addMap(
  api: StateHolder,
  { lengthsMm = [8, 10, 12], ...fields }: Partial<LashMap> & { lengthsMm?: number[] } = {},
): LashMap {
  return api.state.addRecord('maps', {
    name: 'Bridal',
    eyeShape: 'almond',
    method: 'extensions',
    zones: createZones(lengthsMm),
    ...fields,
  });
}
