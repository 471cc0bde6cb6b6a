import { createDefaultEyes } from '@lashline/lash-geometry';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { createInMemoryApi, type InMemoryApi } from '../../../dev/inMemoryApi';
import {
  addFixedAnalysis,
  FIXED_STYLE_FITS,
  FLAGGED_PHOTO,
} from '../../../dev/inMemoryApi/fixedAnalysis';
import { addPhoto, PHOTO_SIZE } from '../../../tests/libraryRecords';
import { openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import type { Analysis, Role } from '../../types/api.generated';

const DENIED_MESSAGE = 'Camera access is off. Enable it in Settings, or pick a photo.';
const NO_EYE_MESSAGE = 'No eye found—use a front-facing, well-lit photo.';

function listBodies(api: InMemoryApi, route: string) {
  return api.requests.filter((request) => request.route === route).map(({ body }) => body);
}

async function openCapture(services = createTestDeviceServices()) {
  const app = await renderApp({ api: createInMemoryApi({ role: 'diy' }), services });
  await openScreen('Capture');
  return app;
}

async function openResult(role: Role = 'diy', overrides?: Partial<Analysis>) {
  const api = createInMemoryApi({ role });
  api.state.addRecord('clients', { name: 'Priya Nair' });
  const analysis = addFixedAnalysis(api.state, addPhoto(api), overrides);
  await renderApp({ api });
  await openScreen('Analysis', { photoId: analysis.photoId });
  return { api };
}

async function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('Capture', () => {
  test('a photo is analysed and shown with three recommendations', async () => {
    await openCapture();

    await pressControl('Take photo');

    expect(await screen.findByText('You have almond eyes')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/% match/)).toHaveLength(3);
  });

  test('a close-up is sent with its side', async () => {
    const { api } = await openCapture();

    await pressControl('One eye');
    await pressControl('Right eye');
    await pressControl('Take photo');

    await waitFor(() =>
      expect(listBodies(api, 'POST /analyses')).toMatchObject([{ eyeSide: 'right' }]),
    );
  });

  test('the camera appears after access is granted in Settings', async () => {
    const services = createTestDeviceServices();
    services.device.setState({ cameraPermission: 'blocked' });
    await openCapture(services);
    await screen.findByText(DENIED_MESSAGE);

    await pressControl('Open Settings');
    services.device.setState({ cameraPermission: 'granted' });
    await changeAppState('active');

    expect(services.device.getState().systemSettingsOpenCount).toBe(1);
    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  test('the camera pauses in the background', async () => {
    const services = createTestDeviceServices();
    await openCapture(services);
    const getIsActive = () => screen.UNSAFE_getByType(services.camera.CameraView).props.isActive;
    expect(getIsActive()).toBe(true);

    await changeAppState('background');

    expect(getIsActive()).toBe(false);
  });

  test('a photo that cannot be opened is reported', async () => {
    const pickPhoto = () => Promise.reject(new Error('Unreadable file'));
    await openCapture(createTestDeviceServices({ pickPhoto }));

    await pressControl('Pick a photo');

    expect(await screen.findByText(/Couldn't open that photo/)).toBeOnTheScreen();
  });
});

describe('a failed analysis', () => {
  test('Retry replaces it with a new analysis of the same photo', async () => {
    const { api } = await openCapture(
      createTestDeviceServices({ pickPhoto: async () => FLAGGED_PHOTO }),
    );
    await pressControl('Pick a photo');
    await screen.findByText(NO_EYE_MESSAGE);

    await pressControl('Retry');

    await waitFor(() => expect(listBodies(api, 'POST /analyses')).toHaveLength(2));
    await waitFor(() => expect(api.state.listRecords('analyses')).toHaveLength(1));
    expect(api.state.listRecords('photos')).toHaveLength(1);
  });

  test('offline, the photo can still be tried on by hand', async () => {
    const { api } = await openCapture();
    api.isOffline = true;
    await pressControl('Take photo');
    await screen.findByText('Needs a connection.');

    await pressControl('Try on by hand');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'TryOn',
      params: { photoId: expect.any(String) },
    });
  });

  test('Retry succeeds once the connection is back', async () => {
    const { api } = await openCapture();
    api.isOffline = true;
    await pressControl('Take photo');
    await screen.findByText('Needs a connection.');

    api.isOffline = false;
    await pressControl('Retry');

    expect(await screen.findByText('You have almond eyes')).toBeOnTheScreen();
    expect(api.state.listRecords('analyses')).toHaveLength(1);
  });
});

describe('the result', () => {
  test('a stored analysis reopens without a new request', async () => {
    const { api } = await openResult();

    expect(await screen.findByText('Visible crease')).toBeOnTheScreen();
    expect(listBodies(api, 'POST /analyses')).toEqual([]);
  });

  test.each([
    ['Try on', 'TryOn'],
    ['Make map', 'MapEditor'],
  ])("%s starts from the selected style's fitted zones", async (label, routeName) => {
    await openResult();

    await pressControl(/^Squirrel, 80% match/);
    await pressControl(label);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: routeName,
      params: { source: { styleId: 'squirrel', design: { zones: FIXED_STYLE_FITS[1]?.zones } } },
    });
  });

  test('the result stays usable when its photo cannot be downloaded', async () => {
    const api = createInMemoryApi();
    const { photoId } = addFixedAnalysis(api.state, addPhoto(api));
    const services = createTestDeviceServices();
    services.mediaFiles.downloadFile = () => Promise.reject(new Error('Network Error'));
    await renderApp({ api, services });

    await openScreen('Analysis', { photoId });

    expect(await screen.findByText("The photo isn't on this phone yet.")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/% match/)).toHaveLength(3);
  });

  test('a quality warning offers a retake', async () => {
    await openResult('diy', { photoQualityWarnings: ['smile'] });
    expect(await screen.findByText(/A smile can skew the result/)).toBeOnTheScreen();

    await pressControl('Retake');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Capture');
  });

  test('a close-up can be read again as the other eye', async () => {
    const eyes = createDefaultEyes(PHOTO_SIZE).filter(({ side }) => side === 'left');
    const { api } = await openResult('diy', { eyes, answers: { method: 'clusters' } });

    await pressControl(/Switch to the right eye/);

    await waitFor(() =>
      expect(listBodies(api, 'POST /analyses')).toMatchObject([
        { eyeSide: 'right', answers: { method: 'clusters' } },
      ]),
    );
  });

  test('a corrected shape replaces the measured one', async () => {
    await openResult();

    await pressControl('Change eye shape');
    await pressControl(/^Hooded/);

    expect(await screen.findByText('You have hooded eyes')).toBeOnTheScreen();
  });

  test('each answer is sent together with the earlier ones', async () => {
    const { api } = await openResult();

    await pressControl(/^Fine-tune/);
    await pressControl('Bold');
    await pressControl('Glasses');

    await waitFor(() =>
      expect(listBodies(api, 'PATCH /analyses/{id}').at(-1)).toEqual({
        answers: { intensity: 'bold', wearsGlasses: true },
      }),
    );
  });

  test('an answer that cannot be sent is reported and withdrawn', async () => {
    const { api } = await openResult();
    await pressControl(/^Fine-tune/);
    api.isOffline = true;

    await pressControl('Bold');

    expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bold')).not.toBeSelected();
  });

  test('a new photo of the same person keeps their answers', async () => {
    const { api } = await openResult('diy', { answers: { method: 'clusters' } });

    await pressControl('Retake photo');
    await pressControl('Take photo');

    await waitFor(() =>
      expect(listBodies(api, 'POST /analyses')).toMatchObject([
        { answers: { method: 'clusters' } },
      ]),
    );
  });

  test('an analysis saved to a client speaks of that client', async () => {
    await openResult('artist');

    await pressControl('Save to client');
    await pressControl('Priya Nair');

    expect(await screen.findByText('Priya has almond eyes')).toBeOnTheScreen();
  });
});
