import { screen, waitFor } from '@testing-library/react-native';
import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { createInMemoryApi } from '../../../dev/inMemoryApi';
import { addFixedAnalysis, FLAGGED_PHOTO } from '../../../dev/inMemoryApi/fixedAnalysis';
import { addPhoto } from '../../../tests/libraryRecords';
import { openScreen, pressControl, renderApp } from '../../../tests/renderApp';

test('leaving a try-on without saving deletes a photo that has no analysis', async () => {
  const api = createInMemoryApi();
  const photo = addPhoto(api);
  await renderApp({ api });
  await openScreen('TryOn', { photoId: photo.id });

  await pressControl('Back');

  await waitFor(() => expect(api.state.listRecords('photos')).toEqual([]));
});

test('leaving a result keeps its photo', async () => {
  const api = createInMemoryApi();
  const { photoId } = addFixedAnalysis(api.state, addPhoto(api));
  await renderApp({ api });
  await openScreen('Analysis', { photoId });

  await pressControl('Back');

  expect(api.requests.filter(({ route }) => route.startsWith('DELETE'))).toEqual([]);
});

test('going on by hand from an offline analysis keeps the photo', async () => {
  const { api } = await renderApp();
  await openScreen('Capture');
  api.isOffline = true;
  await pressControl('Take photo');

  await pressControl('Try on by hand');

  expect(await screen.findByTestId('try-on-stage')).toBeOnTheScreen();
});

test('replacing a photo without eyes deletes it', async () => {
  const services = createTestDeviceServices({ pickPhoto: async () => FLAGGED_PHOTO });
  const { api } = await renderApp({ services });
  await openScreen('Capture');
  await pressControl('Pick a photo');

  await pressControl('New photo');

  await waitFor(() => expect(api.state.listRecords('photos')).toEqual([]));
});

describe('after the app was killed', () => {
  async function restartApp(app: Awaited<ReturnType<typeof renderApp>>) {
    await screen.unmountAsync();
    await renderApp(app);
  }

  test('a photo that was open without an analysis is deleted', async () => {
    const api = createInMemoryApi();
    const photo = addPhoto(api);
    const app = await renderApp({ api });
    await openScreen('TryOn', { photoId: photo.id });

    await restartApp(app);

    await waitFor(() => expect(api.state.listRecords('photos')).toEqual([]));
  });

  test("an open result's photo and another phone's unused photo are kept", async () => {
    const api = createInMemoryApi();
    const { photoId } = addFixedAnalysis(api.state, addPhoto(api));
    addPhoto(api);
    const app = await renderApp({ api });
    await openScreen('Analysis', { photoId });

    await restartApp(app);

    expect(api.requests.filter(({ route }) => route.startsWith('DELETE'))).toEqual([]);
  });
});
