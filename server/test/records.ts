import { randomUUID } from 'node:crypto';
import type { Client, LashMap, Look, Photo, SyncPage, Zone } from '../src/types/api.generated';
import { uploadImage } from './images';
import type { TestAccount } from './testServer';

const IDENTITY_TRANSFORM = { x: 0, y: 0, scale: 1, rotation: 0, mirror: false };

export function createZones(zoneCount: number): Zone[] {
  return Array.from({ length: zoneCount }, (_, index) => ({
    index: index + 1,
    lengthMm: 10,
    curl: 'C',
    thicknessMm: 0.07,
  }));
}

export const MAP_FIELDS = {
  name: 'Soft squirrel',
  eyeShape: 'almond',
  method: 'extensions',
  zones: createZones(7),
};

/** Sends PUT /collection/:id with the current time, and a new id unless fields has one. */
export function sendEdit(
  { api }: TestAccount,
  collection: string,
  fields: { id?: string; [field: string]: unknown },
) {
  const { id = randomUUID() } = fields;
  return api.put(`/${collection}/${id}`).send({ updatedAt: new Date().toISOString(), ...fields });
}

export async function createClient(account: TestAccount, fields = {}): Promise<Client> {
  return (await sendEdit(account, 'clients', { name: 'Priya Nair', ...fields }).expect(200)).body;
}

export async function createMap(account: TestAccount, fields = {}): Promise<LashMap> {
  return (await sendEdit(account, 'maps', { ...MAP_FIELDS, ...fields }).expect(200)).body;
}

export async function createPhoto(account: TestAccount, fields = {}): Promise<Photo> {
  const media = await uploadImage(account);
  return (await sendEdit(account, 'photos', { ...media, ...fields }).expect(200)).body;
}

export async function createLookFields(account: TestAccount, photoId: string) {
  return {
    photoId,
    renderMediaId: (await uploadImage(account)).mediaId,
    transform: { left: IDENTITY_TRANSFORM, right: IDENTITY_TRANSFORM },
  };
}

export async function createLook(
  account: TestAccount,
  photoId: string,
  fields = {},
): Promise<Look> {
  const lookFields = await createLookFields(account, photoId);
  return (await sendEdit(account, 'looks', { ...lookFields, ...fields }).expect(200)).body;
}

export async function pullPage({ api }: TestAccount, cursor = 0): Promise<SyncPage> {
  return (await api.get('/sync').query({ cursor }).expect(200)).body;
}
