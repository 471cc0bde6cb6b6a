import { createDefaultEyes, IDENTITY_TRANSFORM } from '@lashline/lash-geometry';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestDeviceServices } from '../dev/device/testDeviceServices';
import { createInMemoryApi } from '../dev/inMemoryApi';
import { addFixedAnalysis } from '../dev/inMemoryApi/fixedAnalysis';
import { createZones } from '../dev/inMemoryApi/fixedCatalogue';
import type { TryOnParams } from '../src/screens/tryOn/useTryOnInputs';
import type { Look } from '../src/types/api.generated';
import { createId } from '../src/utils/createId';
import { openScreen, pressControl, renderApp } from './renderApp';

export const PHOTO_SIZE = { width: 1200, height: 1600 };
const STAGE_LAYOUT = { x: 0, y: 0, width: 390, height: 520 };
const SAVED_TRANSFORM = {
  left: { ...IDENTITY_TRANSFORM, x: 12, scale: 1.2 },
  right: IDENTITY_TRANSFORM,
};

/** An artist's account with one photo. */
export function createAccount() {
  const api = createInMemoryApi();
  return { api, photo: api.state.addRecord('photos', { mediaId: createId(), ...PHOTO_SIZE }) };
}

export type Account = ReturnType<typeof createAccount>;

export async function openEditor(
  { api }: Account,
  params: TryOnParams,
  services = createTestDeviceServices(),
) {
  await renderApp({ api, services });
  await openScreen('TryOn', params);
  await fireEventAsync(await screen.findByTestId('try-on-stage'), 'layout', {
    nativeEvent: { layout: STAGE_LAYOUT },
  });
  await screen.findByLabelText(/^Photo with/);
}

export function openAnalysedPhoto(account: Account, services = createTestDeviceServices()) {
  const analysis = addFixedAnalysis(account.api.state, account.photo);
  return openEditor(account, { analysisId: analysis.id }, services);
}

export function addMap({ api }: Account, lengthsMm: number[]) {
  const zones = createZones(lengthsMm);
  return api.state.addRecord('maps', {
    name: 'My map',
    eyeShape: 'almond',
    method: 'extensions',
    zones,
  });
}

export function addLook({ api, photo }: Account, fields: Partial<Look> = {}): Look {
  const design = {
    zones: createZones([9, 12, 15]),
    rightEyeZones: null,
    texture: 'wet',
    method: 'extensions',
  } as const;
  return api.state.addRecord('looks', {
    name: 'Wedding',
    photoId: photo.id,
    renderMediaId: createId(),
    transform: SAVED_TRANSFORM,
    drawing: { eyes: createDefaultEyes(PHOTO_SIZE), design, seed: 42 },
    ...fields,
  });
}

/** Presses a button of the open save sheet, and returns the look that reached the server. */
export async function submitLook({ api }: Account, label = 'Save'): Promise<Look | undefined> {
  const previousLooks = api.state.listRecords('looks');
  const findWrittenLook = () =>
    api.state.listRecords('looks').find((look) => !previousLooks.includes(look));
  await pressControl(label);
  await waitFor(() => expect(findWrittenLook()).toBeDefined());
  return findWrittenLook();
}

export async function saveLook(account: Account, label?: string) {
  await pressControl('Save look');
  return submitLook(account, label);
}

export async function startGesture(testId: string, update: Record<string, number>) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update(update);
  });
  return { endGesture: () => act(async () => gesture.end()) };
}
