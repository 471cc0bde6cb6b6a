import { HeadlessDevice } from '../dev/headlessDevice/HeadlessDevice';
import { ApiRefusal, createInMemoryApi, TEST_TOKEN } from '../dev/inMemoryApi';
import { createZones } from '../dev/inMemoryApi/fixedCatalogue';
import { saveMedia, savePhoto, saveRecord, updateRecord } from '../src/store';

const IMAGE = { uri: 'data:image/jpeg;base64,AAAA', width: 1200, height: 1600 };
const TRANSFORM = { x: 0, y: 0, scale: 1, rotation: 0, mirror: false };
export const MAP_FIELDS = {
  name: 'Doll',
  eyeShape: 'round',
  method: 'extensions',
  zones: createZones([8, 9, 10]),
} as const;

/** A signed-in device, offline, that has pulled one client. */
export async function setUpDevice() {
  const api = createInMemoryApi();
  const client = api.state.addRecord('clients', { name: 'Priya', notes: 'stored' });
  const device = new HeadlessDevice({ apiUrl: 'http://api.test', apiAdapter: api.adapter });
  await device.signIn({ token: TEST_TOKEN, user: api.state.user });
  await device.synchronize();

  async function saveLook(fields: { clientId?: string; mapId?: string }) {
    const photoId = (await device.dispatch(savePhoto(IMAGE))).id;
    const renderMediaId = await device.dispatch(saveMedia(IMAGE));
    const transform = { left: TRANSFORM, right: TRANSFORM };
    return device.dispatch(saveRecord('looks', { ...fields, photoId, renderMediaId, transform }));
  }

  return {
    api,
    client,
    device,
    saveLook,
    editNotes: (notes: string) => device.dispatch(updateRecord('clients', client.id, { notes })),
    getLocalNotes: () => device.listRecords('clients').map(({ notes }) => notes),
    getServerNotes: () => api.state.listRecords('clients').map(({ notes }) => notes),
    listWrites: () => api.requests.map(({ route }) => route).filter((route) => !/^GET/.test(route)),
    refuseClientEdits(status: number, message = 'Refused.') {
      const handler = api.handlers['PUT /clients/{id}'];
      api.handlers['PUT /clients/{id}'] = () => {
        throw new ApiRefusal(status, 'refused', message);
      };
      return () => (api.handlers['PUT /clients/{id}'] = handler);
    },
  };
}
