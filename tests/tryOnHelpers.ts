import { createDefaultEyes, IDENTITY_TRANSFORM } from '@lashline/lash-geometry';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestDeviceServices } from '../dev/device/testDeviceServices';
import { createInMemoryApi } from '../dev/inMemoryApi';
import { addFixedAnalysis } from '../dev/inMemoryApi/fixedAnalysis';
import { createZones } from '../dev/inMemoryApi/fixedCatalogue';
import type { TryOnParams } from '../src/screens/tryOn/useTryOnInputs';
import type { Look } from '../src/types/api.generated';
import { addLook, addPhoto, PHOTO_SIZE } from './libraryRecords';
import { openScreen, pressControl, renderApp } from './renderApp';

const STAGE_LAYOUT = { x: 0, y: 0, width: 390, height: 520 };
const SAVED_TRANSFORM = {
  left: { ...IDENTITY_TRANSFORM, x: 12, scale: 1.2 },
  right: IDENTITY_TRANSFORM,
};

/** An artist's account with one photo. */
export function createAccount() {
  const api = createInMemoryApi();
  return { api, photo: addPhoto(api) };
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

export function openAnalyzedPhoto(account: Account, services = createTestDeviceServices()) {
  const analysis = addFixedAnalysis(account.api.state, account.photo);
  return openEditor(account, { analysisId: analysis.id }, services);
}

/** Adds a look of the account's photo with its own drawing and a changed fit. */
export function addDrawnLook({ api, photo }: Account, fields: Partial<Look> = {}): Look {
  const design = {
    zones: createZones([9, 12, 15]),
    rightEyeZones: null,
    texture: 'wet',
    method: 'extensions',
  } as const;
  return addLook(api, {
    name: 'Wedding',
    photoId: photo.id,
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
