import { HeadlessDevice } from '../../dev/headlessDevice/HeadlessDevice';
import type { LocalImage } from '../../src/services/device/DeviceServices';
import { deleteRecord, saveMedia, savePhoto, saveRecord, updateRecord } from '../../src/store';
import { API_URL } from '../fixtures';
import type { EditedCollection, EditedRecord, EditHistory } from './editHistory';
import { createFaultyNetwork, type Fault } from './faultyNetwork';

const TRANSFORM = { x: 0, y: 0, scale: 1, rotation: 0, mirror: false };
const ZONES = [1, 2, 3].map(
  (index) => ({ index, lengthMm: 10, curl: 'C', thicknessMm: 0.07 }) as const,
);

/** Edits records on one device, and adds what it did to the history. */
export class SimulatedUser {
  readonly network = createFaultyNetwork({
    editRecord: async () => this.editQueuedRecord(),
    killApp: () => this.device.restart(),
  });
  readonly device = new HeadlessDevice({ apiUrl: API_URL, apiAdapter: this.network.adapter });

  constructor(
    private readonly deviceName: string,
    private readonly history: EditHistory,
    private readonly image: LocalImage,
  ) {}

  async createRecord(collection: EditedCollection, choice: number) {
    const { dispatch } = this.device;
    const name = this.history.createUniqueName();
    const clientId = this.chooseClientId(choice);
    if (collection === 'clients') return this.addVersion(dispatch(saveRecord('clients', { name })));
    if (collection === 'maps') {
      const fields = { eyeShape: 'almond', method: 'extensions', zones: ZONES } as const;
      return this.addVersion(dispatch(saveRecord('maps', { ...fields, name, clientId })));
    }
    const fields = {
      photoId: (await dispatch(savePhoto(this.image))).id,
      renderMediaId: await dispatch(saveMedia(this.image)),
      mapId: this.chooseRecord('maps', choice)?.id,
      transform: { left: TRANSFORM, right: TRANSFORM },
    };
    this.addVersion(dispatch(saveRecord('looks', { ...fields, name, clientId })));
  }

  editRecord(collection: EditedCollection, choice: number, changes: object = {}) {
    const id = this.chooseRecord(collection, choice)?.id;
    if (id) this.saveChanges(collection, id, changes);
  }

  moveRecord(collection: EditedCollection, choice: number) {
    if (collection === 'clients') return;
    this.editRecord(collection, choice, { clientId: this.chooseClientId(Math.floor(choice / 3)) });
  }

  deleteRecord(collection: EditedCollection, choice: number) {
    const id = this.chooseRecord(collection, choice)?.id;
    if (!id) return;
    this.device.dispatch(deleteRecord(collection, id));
    this.history.addDeletion(id);
  }

  async synchronize(faults: Fault[] = []) {
    this.network.faults = [...faults];
    this.network.isDown = false;
    await this.device.synchronize();
    // An edit during the round has requested another one, which must not outlast this step.
    this.network.isDown = true;
    await this.device.synchronize();
  }

  private editQueuedRecord() {
    for (const { collection, id } of Object.values(this.device.state.edits.entities)) {
      if (collection === 'clients' || collection === 'maps' || collection === 'looks') {
        return this.saveChanges(collection, id, {});
      }
    }
  }

  private saveChanges(collection: EditedCollection, id: string, changes: object) {
    const name = this.history.createUniqueName();
    this.device.dispatch(updateRecord(collection, id, { ...changes, name }));
    const record = this.device.listRecords(collection).find((item) => item.id === id);
    if (record) this.addVersion(record);
  }

  private addVersion(record: EditedRecord) {
    this.history.addVersion(this.deviceName, record);
  }

  /** Orders by name, since ids are random and a seed must reproduce a run. */
  private chooseRecord(collection: EditedCollection, choice: number): EditedRecord | undefined {
    const records = [...this.device.listRecords(collection)];
    records.sort((first, second) => first.name.localeCompare(second.name));
    return records[choice % records.length];
  }

  private chooseClientId(choice: number): string | null {
    return choice % 4 === 0 ? null : (this.chooseRecord('clients', choice)?.id ?? null);
  }
}
