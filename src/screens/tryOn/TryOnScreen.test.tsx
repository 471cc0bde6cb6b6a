import {
  createDefaultEyes,
  IDENTITY_TRANSFORM,
  IDENTITY_TRANSFORMS,
} from '@lashline/lash-geometry';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { addFixedAnalysis, FIXED_STYLE_FITS } from '../../../dev/inMemoryApi/fixedAnalysis';
import { addMap, PHOTO_SIZE } from '../../../tests/libraryRecords';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import {
  addDrawnLook,
  createAccount,
  openAnalyzedPhoto,
  openEditor,
  saveLook,
  startGesture,
  submitLook,
  type Account,
} from '../../../tests/tryOnHelpers';
import { navigationRef } from '../../navigation/navigationRef';
import { createId } from '../../utils/createId';

let account: Account;

beforeEach(() => {
  account = createAccount();
});

describe('fitting', () => {
  test('opens with the best match, drawn with its personal zones', async () => {
    const analysis = addFixedAnalysis(account.api.state, account.photo);
    await openEditor(account, { photoId: account.photo.id });

    expect(screen.getByLabelText('Cat-eye, Best match')).toBeChecked();
    expect((await saveLook(account))?.drawing).toMatchObject({
      eyes: analysis.eyes,
      design: { zones: analysis.recommendations[0]?.zones },
    });
  });

  test('offers a style outside the top three with its personal zones', async () => {
    await openAnalyzedPhoto(account);
    await pressControl(/^Doll,/);

    expect((await saveLook(account))?.drawing?.design.zones).toEqual(FIXED_STYLE_FITS[3]?.zones);
  });

  test('moves the lashes during a drag without a React render', async () => {
    await openAnalyzedPhoto(account);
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

  test('commits simultaneous gestures once, when the last one ends', async () => {
    await openAnalyzedPhoto(account);
    const drag = await startGesture('fit-drag', { translationX: 20, translationY: 0 });
    const pinch = await startGesture('fit-pinch', { scale: 1.5 });
    await pinch.endGesture();
    expect(screen.getByLabelText('Undo')).toBeDisabled();

    await drag.endGesture();
    await waitFor(() => expect(screen.getByLabelText('Undo')).toBeEnabled());
    await pressControl('Undo');
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  test('turns only the selected eye', async () => {
    await openAnalyzedPhoto(account);
    await pressControl('Right');
    await (await startGesture('fit-turn', { rotation: Math.PI / 18 })).endGesture();
    await waitFor(() => expect(screen.getByLabelText('Undo')).toBeEnabled());

    expect((await saveLook(account))?.transform).toEqual({
      left: IDENTITY_TRANSFORM,
      right: { ...IDENTITY_TRANSFORM, rotation: expect.closeTo(10) },
    });
  });

  test('mirrors only the selected eye', async () => {
    await openAnalyzedPhoto(account);
    await pressControl('Left');
    await pressControl('Mirror');

    expect((await saveLook(account))?.transform).toMatchObject({
      left: { mirror: true },
      right: { mirror: false },
    });
  });

  test('reports the fit after each nudge', async () => {
    await openAnalyzedPhoto(account);
    await pressControl('Fine-tune the fit');
    await pressControl('Move up');
    await pressControl('Make larger');

    expect(screen.getByText('0.3 mm up, 103% size, 0° turn')).toBeOnTheScreen();
  });

  test("resets a reopened look to the photo's own fit", async () => {
    await openEditor(account, { lookId: addDrawnLook(account).id });
    await pressControl('Reset');

    expect((await saveLook(account, 'Save changes'))?.transform).toEqual(IDENTITY_TRANSFORMS);
  });

  test('asks before discarding a changed fit', async () => {
    await openAnalyzedPhoto(account);
    await pressControl('Mirror');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('starts from default eyes when the photo has no analysis', async () => {
    await openEditor(account, { photoId: account.photo.id });

    expect(screen.getByText('Drag and pinch onto the eyes')).toBeOnTheScreen();
    expect((await saveLook(account))?.drawing?.eyes).toEqual(createDefaultEyes(PHOTO_SIZE));
  });

  test('moves the comparison divider by an accessibility action', async () => {
    await openAnalyzedPhoto(account);
    await pressControl('Compare before and after');
    const slider = screen.getByLabelText('Before and after');
    await fireEventAsync(slider, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(slider).toHaveAccessibilityValue({ now: 25 });
  });

  test('keeps one eye of a photo fitted by hand', async () => {
    await openEditor(account, { photoId: account.photo.id });
    await pressControl('Left');
    await pressControl('More actions');
    await pressControl('Keep only the left eye');

    expect((await saveLook(account))?.drawing?.eyes).toMatchObject([{ side: 'left' }]);
  });
});

describe('saving', () => {
  test('saves a named look to the chosen client', async () => {
    const client = account.api.state.addRecord('clients', { name: 'Priya Nair' });
    await openAnalyzedPhoto(account);
    await pressControl('Save look');
    await fillField('Name', ' Party set ');
    await pressControl('Save to, Mine');
    await pressControl(/Priya Nair/);

    expect(await submitLook(account)).toMatchObject({
      name: 'Party set',
      clientId: client.id,
      styleId: 'cat-eye',
    });
  });

  test('offers to save a starred look as a favourite', async () => {
    await openAnalyzedPhoto(account);
    await pressControl('Add this look to favourites');

    expect((await submitLook(account))?.favourite).toBe(true);
  });

  test('refuses a blank name', async () => {
    await openAnalyzedPhoto(account);
    await pressControl('Save look');
    await fillField('Name', '  ');
    await pressControl('Save');

    expect(await screen.findByText('Give the look a name.')).toBeOnTheScreen();
  });

  test('asks before discarding a typed name', async () => {
    await openAnalyzedPhoto(account);
    await pressControl('Save look');
    await fillField('Name', 'Party set');
    await pressControl('Close');

    expect(await screen.findByText('Discard the name?')).toBeOnTheScreen();
  });

  test('keeps the typed name when the picture cannot be rendered', async () => {
    await openAnalyzedPhoto(
      account,
      createTestDeviceServices({ captureView: () => Promise.reject(new Error('no view')) }),
    );
    await pressControl('Save look');
    await fillField('Name', 'Party set');
    await pressControl('Save');

    expect(await screen.findByText("Couldn't save the look. Try again.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Party set')).toBeOnTheScreen();
  });

  test('links a look to the saved map that it was drawn from', async () => {
    const map = addMap(account.api, { lengthsMm: [10, 12, 14] });
    await openAnalyzedPhoto(account);
    await pressControl('Show my maps');
    await pressControl(/^Bridal,/);

    expect(await saveLook(account)).toMatchObject({
      mapId: map.id,
      styleId: null,
      drawing: { design: { zones: map.zones } },
    });
  });

  test('reopens a look unchanged after its map has changed', async () => {
    const map = addMap(account.api, { lengthsMm: [6, 6, 6] });
    const { id, drawing, transform } = addDrawnLook(account, { mapId: map.id });
    await openEditor(account, { lookId: id });

    expect(await saveLook(account, 'Save changes')).toMatchObject({
      id,
      name: 'Wedding',
      drawing,
      transform,
    });
  });

  test('keeps the saved look when another style is saved as a new one', async () => {
    await openEditor(account, { lookId: addDrawnLook(account).id });
    await pressControl(/^Squirrel,/);
    await saveLook(account, 'Save as a new look');

    expect(account.api.state.listRecords('looks').map(({ name }) => name)).toEqual([
      'Wedding',
      'Squirrel',
    ]);
  });

  test('passes the chosen style on to the map editor', async () => {
    await openAnalyzedPhoto(account);
    await pressControl(/^Squirrel,/);
    await pressControl('More actions');
    await pressControl('Make map');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'MapEditor',
      params: { source: { styleId: 'squirrel' } },
    });
  });

  test('books a look with the map that was made from it', async () => {
    await openAnalyzedPhoto(account);
    const look = await saveLook(account);
    await pressControl('Make map');
    await pressControl('Save map');
    await pressControl('Save');
    await pressControl('More actions');
    await pressControl('Book this look');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Booking',
      params: { lookId: look?.id, mapId: expect.any(String) },
    });
  });

  test('shares the rendered picture', async () => {
    const services = createTestDeviceServices();
    await openAnalyzedPhoto(account, services);
    await pressControl('More actions');
    await pressControl('Share picture');

    expect(JSON.stringify(services.device.getState().sharedItems)).toContain('file:///capture.jpg');
  });
});

describe('without a photo', () => {
  test('explores the styles on the vector eye', async () => {
    await renderApp({ api: account.api });
    await openScreen('TryOn');
    await pressControl(/^Squirrel,/);

    expect(screen.getByText('The description of Squirrel.')).toBeOnTheScreen();
  });

  test('says that a deleted look is gone', async () => {
    await renderApp({ api: account.api });
    await openScreen('TryOn', { lookId: createId() });

    expect(await screen.findByText('This look is no longer here')).toBeOnTheScreen();
  });
});
