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
