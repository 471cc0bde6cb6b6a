import type { TestAccount } from '../testServer';
import { createWallImage } from '../images';
import type { ContractOperation, RequestField } from './contractOperations';
import { createSampleFields, type RecordIds } from './sampleRequests';

/** The kind of record that an `id` names, by the first segment of the operation's path. */
const ID_KINDS_BY_RESOURCE: Record<string, keyof RecordIds> = {
  media: 'mediaId',
  clients: 'clientId',
  photos: 'photoId',
  maps: 'mapId',
  looks: 'lookId',
  inspirations: 'inspirationId',
  services: 'serviceId',
  analyses: 'analysisId',
  consultations: 'consultationId',
  appointments: 'appointmentId',
  calendars: 'deviceId',
};

/** Returns the id from `ids` that suits the field. Throws for a field that is not known yet. */
export function getIdForField(
  { path }: ContractOperation,
  { name }: Pick<RequestField, 'name'>,
  ids: RecordIds,
): string | string[] {
  if (name === 'showcaseLookIds') return [ids.lookId];
  if (name === 'renderMediaId') return ids.mediaId;
  const kind = name === 'id' ? ID_KINDS_BY_RESOURCE[path.split('/')[1] ?? ''] : name;
  const id = ids[kind as keyof RecordIds];
  if (!id) throw new Error(`RecordIds has no record for the field ${name} of ${path}`);
  return id;
}

/** Sends the operation's sample request for the records in `ids`, with `overrides` applied. */
export async function sendSampleRequest(
  api: TestAccount['api'],
  operation: ContractOperation,
  ids: RecordIds,
  overrides: Record<string, unknown> = {},
) {
  const { operationId, method, path } = operation;
  const fields = { ...createSampleFields(operationId, ids), ...overrides };
  const url = path.replace(/{(\w+)}/, (_match, name) =>
    String(fields[name] ?? getIdForField(operation, { name }, ids)),
  );
  const request = api[method](url);
  if (operationId === 'uploadMedia') {
    const id = String(fields.id ?? ids.mediaId);
    return request.field('id', id).attach('file', await createWallImage(), 'photo.jpg');
  }
  if (method === 'delete') return request;
  return method === 'get' ? request.query(url === path ? fields : {}) : request.send(fields);
}
