import fc from 'fast-check';
import sharp from 'sharp';
import type { LocalImage } from '../../src/services/device/DeviceServices';
import { selectEdits } from '../../src/store';
import { expect, test, TestAccount } from '../fixtures';
import { EDITED_COLLECTIONS, type EditedRecord, EditHistory } from './editHistory';
import { FAULTS } from './faultyNetwork';
import { SimulatedUser } from './SimulatedUser';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 2027);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 12);
const ACTION_WEIGHTS = {
  create: 3,
  edit: 6,
  move: 2,
  delete: 1,
  synchronize: 6,
  restart: 1,
  deliverDelayedRequests: 1,
};

type Action = keyof typeof ACTION_WEIGHTS;

const stepArbitrary = fc.record({
  isFirstDevice: fc.boolean(),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Action),
      weight,
    })),
  ),
  collection: fc.constantFrom(...EDITED_COLLECTIONS),
  choice: fc.nat(23),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 4 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(user: SimulatedUser, { action, collection, choice, faults }: Step) {
  const actions: Record<Action, () => unknown> = {
    create: () => user.createRecord(collection, choice),
    edit: () => user.editRecord(collection, choice),
    move: () => user.moveRecord(collection, choice),
    delete: () => user.deleteRecord(collection, choice),
    synchronize: () => user.synchronize(faults),
    restart: () => user.device.restart(),
    deliverDelayedRequests: () => user.network.deliverDelayedRequests(),
  };
  await actions[action]();
  await user.device.waitUntilSaved();
}

async function createImage(): Promise<LocalImage> {
  const size = { width: 16, height: 16 };
  const jpeg = await sharp({ create: { ...size, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  return { ...size, uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
}

function indexById(records: readonly { id: string }[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

async function checkScenario(steps: Step[]) {
  const account = await TestAccount.create();
  const history = new EditHistory();
  const image = await createImage();
  const first = new SimulatedUser('first', history, image);
  const second = new SimulatedUser('second', history, image);
  const users = [first, second];
  for (const { device } of users) await device.signIn({ ...account });
  for (const collection of EDITED_COLLECTIONS) await first.createRecord(collection, 1);
  for (const user of users) await user.synchronize();

  for (const step of steps) await runStep(step.isFirstDevice ? first : second, step);

  for (const user of users) await user.synchronize();
  for (const user of users) await user.network.deliverDelayedRequests();
  for (const user of users) await user.synchronize();
  await second.device.restart();

  const finalRecords: EditedRecord[] = [];
  for (const collection of [...EDITED_COLLECTIONS, 'photos'] as const) {
    const { items } = await account.request<{ items: EditedRecord[] }>('GET', `/${collection}`);
    for (const { device } of users) {
      expect(indexById(device.listRecords(collection))).toEqual(indexById(items));
    }
    finalRecords.push(...items);
  }
  expect(users.flatMap(({ device }) => selectEdits(device.state))).toEqual([]);
  expect(history.listViolations(finalRecords)).toEqual([]);
}

test('two devices converge, and lose an edit only to a newer edit or a deletion', async () => {
  test.setTimeout(RUN_COUNT * 10_000);
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkScenario), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
