import {
  createDefaultEyes,
  IDENTITY_TRANSFORM,
  IDENTITY_TRANSFORMS,
} from '@lashline/lash-geometry';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { createInMemoryApi, type InMemoryApi } from '../../../dev/inMemoryApi';
import { addFixedAnalysis } from '../../../dev/inMemoryApi/fixedAnalysis';
import { createZones } from '../../../dev/inMemoryApi/fixedCatalogue';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import type { Look, Photo } from '../../types/api.generated';
import { createId } from '../../utils/createId';
import type { TryOnParams } from './useTryOnInputs';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const STAGE_LAYOUT = { x: 0, y: 0, width: 390, height: 520 };
const SAVED_TRANSFORM = {
  left: { ...IDENTITY_TRANSFORM, x: 12, scale: 1.2 },
  right: IDENTITY_TRANSFORM,
};

let api: InMemoryApi;
let photo: Photo;

beforeEach(() => {
  api = createInMemoryApi();
  photo = api.state.addRecord('photos', { mediaId: createId(), ...PHOTO_SIZE });
});

async function openEditor(params: TryOnParams, services = createTestDeviceServices()) {
  await renderApp({ api, services });
  await openScreen('TryOn', params);
  await fireEventAsync(await screen.findByTestId('try-on-stage'), 'layout', {
    nativeEvent: { layout: STAGE_LAYOUT },
  });
  await screen.findByLabelText(/^Photo with/);
}

function openAnalysedPhoto(services = createTestDeviceServices()) {
  return openEditor({ analysisId: addFixedAnalysis(api.state, photo).id }, services);
}

function addLook(fields: Partial<Look> = {}): Look {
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
async function submitLook(label = 'Save'): Promise<Look | undefined> {
  const previousLooks = api.state.listRecords('looks');
  const findWrittenLook = () =>
    api.state.listRecords('looks').find((look) => !previousLooks.includes(look));
  await pressControl(label);
  await waitFor(() => expect(findWrittenLook()).toBeDefined());
  return findWrittenLook();
}

async function saveLook(label?: string) {
  await pressControl('Save look');
  return submitLook(label);
}

async function startGesture(testId: string, update: Record<string, number>) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update(update);
  });
  return { endGesture: () => act(async () => gesture.end()) };
}

describe('fitting', () => {
  it('opens with the best match, drawn with its personal zones', async () => {
    const analysis = addFixedAnalysis(api.state, photo);
    await openEditor({ photoId: photo.id });

    expect(screen.getByLabelText('Cat-eye, Best match')).toBeChecked();
    expect((await saveLook())?.drawing).toMatchObject({
      eyes: analysis.eyes,
      design: { zones: analysis.recommendations[0]?.zones },
    });
  });

  it('moves the lashes during a drag without a React render', async () => {
    await openAnalysedPhoto();
    const lashes = screen.getByTestId('lashes-left');
    const renderedProps = lashes.props;
    await startGesture('fit-drag', { translationX: 20, translationY: 0 });

    await waitFor(() =>
      expect(lashes.props.jestAnimatedStyle.value.transform).toContainEqual({
        translateX: expect.closeTo(20),
      }),
    );
    expect(lashes.props).toBe(renderedProps);
  });

  it('commits simultaneous gestures once, when the last one ends', async () => {
    await openAnalysedPhoto();
    const drag = await startGesture('fit-drag', { translationX: 20, translationY: 0 });
    const pinch = await startGesture('fit-pinch', { scale: 1.5 });
    await pinch.endGesture();
    expect(screen.getByLabelText('Undo')).toBeDisabled();

    await drag.endGesture();
    await waitFor(() => expect(screen.getByLabelText('Undo')).toBeEnabled());
    await pressControl('Undo');
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('turns only the selected eye', async () => {
    await openAnalysedPhoto();
    await pressControl('Right');
    await (await startGesture('fit-turn', { rotation: Math.PI / 18 })).endGesture();
    await waitFor(() => expect(screen.getByLabelText('Undo')).toBeEnabled());

    expect((await saveLook())?.transform).toEqual({
      left: IDENTITY_TRANSFORM,
      right: { ...IDENTITY_TRANSFORM, rotation: expect.closeTo(10) },
    });
  });

  it('mirrors only the selected eye', async () => {
    await openAnalysedPhoto();
    await pressControl('Left');
    await pressControl('Mirror');

    expect((await saveLook())?.transform).toMatchObject({
      left: { mirror: true },
      right: { mirror: false },
    });
  });

  it('reports the fit after each nudge', async () => {
    await openAnalysedPhoto();
    await pressControl('Fine-tune the fit');
    await pressControl('Move up');
    await pressControl('Make larger');

    expect(screen.getByText('0.3 mm up, 103% size, 0° turn')).toBeOnTheScreen();
  });

  it("resets a reopened look to the photo's own fit", async () => {
    await openEditor({ lookId: addLook().id });
    await pressControl('Reset');

    expect((await saveLook('Save changes'))?.transform).toEqual(IDENTITY_TRANSFORMS);
  });

  it('asks before discarding a changed fit', async () => {
    await openAnalysedPhoto();
    await pressControl('Mirror');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('starts from default eyes when the photo has no analysis', async () => {
    await openEditor({ photoId: photo.id });

    expect(screen.getByText('Drag and pinch the lashes onto the eyes')).toBeOnTheScreen();
    expect((await saveLook())?.drawing?.eyes).toEqual(createDefaultEyes(PHOTO_SIZE));
  });

  it('moves the comparison divider by an accessibility action', async () => {
    await openAnalysedPhoto();
    await pressControl('Compare before and after');
    const slider = screen.getByLabelText('Before and after');
    await fireEventAsync(slider, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(slider).toHaveAccessibilityValue({ now: 25 });
  });

  it('keeps one eye of a photo fitted by hand', async () => {
    await openEditor({ photoId: photo.id });
    await pressControl('Left');
    await pressControl('More actions');
    await pressControl('Keep only the left eye');

    expect((await saveLook())?.drawing?.eyes).toMatchObject([{ side: 'left' }]);
  });
});

describe('saving', () => {
  it('saves a named look to the chosen client', async () => {
    const client = api.state.addRecord('clients', { name: 'Priya Nair' });
    await openAnalysedPhoto();
    await pressControl('Save look');
    await fillField('Name', ' Party set ');
    await pressControl('Save to, Mine');
    await pressControl(/Priya Nair/);

    expect(await submitLook()).toMatchObject({
      name: 'Party set',
      clientId: client.id,
      styleId: 'cat-eye',
    });
  });

  it('offers to save a starred look as a favourite', async () => {
    await openAnalysedPhoto();
    await pressControl('Add this look to favourites');

    expect((await submitLook())?.favourite).toBe(true);
  });

  it('refuses a blank name', async () => {
    await openAnalysedPhoto();
    await pressControl('Save look');
    await fillField('Name', '  ');
    await pressControl('Save');

    expect(await screen.findByText('Give the look a name.')).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await openAnalysedPhoto();
    await pressControl('Save look');
    await fillField('Name', 'Party set');
    await pressControl('Close');

    expect(await screen.findByText('Discard the name?')).toBeOnTheScreen();
  });

  it('keeps the typed name when the picture cannot be rendered', async () => {
    await openAnalysedPhoto(
      createTestDeviceServices({ captureView: () => Promise.reject(new Error('no view')) }),
    );
    await pressControl('Save look');
    await fillField('Name', 'Party set');
    await pressControl('Save');

    expect(await screen.findByText('The look could not be saved. Try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Party set')).toBeOnTheScreen();
  });

  it('links a look to the saved map that it was drawn from', async () => {
    const map = api.state.addRecord('maps', {
      name: 'My map',
      eyeShape: 'almond',
      method: 'clusters',
      zones: createZones([10, 12, 14]),
    });
    await openAnalysedPhoto();
    await pressControl('Show my maps');
    await pressControl(/^My map,/);

    expect(await saveLook()).toMatchObject({
      mapId: map.id,
      styleId: null,
      drawing: { design: { zones: map.zones } },
    });
  });

  it('reopens a look unchanged after its map has changed', async () => {
    const map = api.state.addRecord('maps', {
      name: 'My map',
      eyeShape: 'almond',
      method: 'extensions',
      zones: createZones([6, 6, 6]),
    });
    const { id, drawing, transform } = addLook({ mapId: map.id });
    await openEditor({ lookId: id });

    expect(await saveLook('Save changes')).toMatchObject({
      id,
      name: 'Wedding',
      drawing,
      transform,
    });
  });

  it('keeps the saved look when another style is saved as a new one', async () => {
    await openEditor({ lookId: addLook().id });
    await pressControl(/^Squirrel,/);
    await saveLook('Save as a new look');

    expect(api.state.listRecords('looks').map(({ name }) => name)).toEqual(['Wedding', 'Squirrel']);
  });

  it('shares the rendered picture', async () => {
    const services = createTestDeviceServices();
    await openAnalysedPhoto(services);
    await pressControl('More actions');
    await pressControl('Share picture');

    expect(JSON.stringify(services.device.getState().sharedItems)).toContain('file:///capture.jpg');
  });
});

describe('without a photo', () => {
  it('explores the styles on the vector eye', async () => {
    await renderApp({ api });
    await openScreen('TryOn');
    await pressControl(/^Squirrel,/);

    expect(screen.getByText('The description of Squirrel.')).toBeOnTheScreen();
  });

  it('says that a deleted look is gone', async () => {
    await renderApp({ api });
    await openScreen('TryOn', { lookId: createId() });

    expect(await screen.findByText('This look is no longer here')).toBeOnTheScreen();
  });
});
