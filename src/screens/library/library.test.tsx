import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { createInMemoryApi, type InMemoryApi } from '../../../dev/inMemoryApi';
import { addFixedAnalysis } from '../../../dev/inMemoryApi/fixedAnalysis';
import { addLook, addMap, addPhoto } from '../../../tests/libraryRecords';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import type { LibrarySection } from '../../types/navigation';

let api: InMemoryApi;

beforeEach(() => {
  api = createInMemoryApi();
});

async function openLibrary(section: LibrarySection, services = createTestDeviceServices()) {
  await renderApp({ api, services });
  await openScreen('Main', { screen: 'Library', params: { section } });
}

async function requestDeletion(cardLabel: RegExp) {
  await fireEventAsync(screen.getByLabelText(cardLabel), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('a search hides the looks that do not match', async () => {
  addLook(api, { name: 'Soirée' });
  addLook(api, { name: 'Office' });
  await openLibrary('looks');

  await fillField('Search looks, maps or clients', 'soiree');

  expect(screen.getByLabelText(/^Soirée,/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Office,/)).toBeNull();
});

test('a starred map appears under Favourites', async () => {
  addMap(api, { name: 'Bridal' });
  await openLibrary('maps');

  await pressControl('Add Bridal to favourites');
  await pressControl('Favourites');

  expect(await screen.findByLabelText(/^Bridal,/)).toBeOnTheScreen();
});

test('the list downloads thumbnails only', async () => {
  addLook(api);
  const services = createTestDeviceServices();
  const downloadFile = jest.spyOn(services.mediaFiles, 'downloadFile');

  await openLibrary('looks', services);

  const sizes = downloadFile.mock.calls.map(([, url]) => url.split('?')[1]);
  expect(new Set(sizes)).toEqual(new Set(['size=thumbnail']));
});

test('a cancelled deletion keeps the look', async () => {
  addLook(api, { name: 'Weekend' });
  await openLibrary('looks');

  await requestDeletion(/^Weekend,/);
  await pressControl('Cancel');

  expect(screen.getByLabelText(/^Weekend,/)).toBeOnTheScreen();
});

test('deleting the last use of a photo deletes the photo', async () => {
  addLook(api);
  await openLibrary('looks');

  await requestDeletion(/^Weekend,/);
  await pressControl('Delete');

  await waitFor(() => expect(api.state.listRecords('photos')).toEqual([]));
});

test("a photo survives when another phone's look of it has not synced yet", async () => {
  const { photoId } = addLook(api);
  await openLibrary('looks');
  addLook(api, { name: 'From the tablet', photoId });

  await requestDeletion(/^Weekend,/);
  await pressControl('Delete');

  expect(await screen.findByLabelText(/^From the tablet,/)).toBeOnTheScreen();
  expect(api.state.listRecords('photos')).toHaveLength(1);
});

test('deleting an analysis keeps the photo that a look uses', async () => {
  const photo = addPhoto(api);
  addLook(api, { photoId: photo.id });
  addFixedAnalysis(api.state, photo);
  await openLibrary('analyses');

  await requestDeletion(/^Almond eyes/);
  await pressControl('Delete');

  await waitFor(() => expect(api.state.listRecords('analyses')).toEqual([]));
  expect(api.state.listRecords('photos')).toEqual([photo]);
});

test('a DIY user reopens a past analysis', async () => {
  api = createInMemoryApi({ role: 'diy' });
  const analysis = addFixedAnalysis(api.state, addPhoto(api));
  await openLibrary('analyses');

  await pressControl(/^Almond eyes/);

  expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ analysisId: analysis.id });
});

test('a DIY user has no Inspiration section', async () => {
  api = createInMemoryApi({ role: 'diy' });

  await openLibrary('inspiration');

  expect(screen.getByLabelText('Looks')).toBeSelected();
  expect(screen.queryByLabelText('Inspiration')).toBeNull();
});

test('an inspiration is saved with its note to a client', async () => {
  const client = api.state.addRecord('clients', { name: 'Priya Nair' });
  await openLibrary('inspiration');

  await pressControl('Add inspiration');
  await pressControl('Choose a photo');
  await fillField('Note', 'Soft spikes');
  await pressControl('Save to, Mine');
  await pressControl(/^Priya Nair/);
  await pressControl('Save inspiration');

  await waitFor(() =>
    expect(api.state.listRecords('inspirations')).toMatchObject([
      { note: 'Soft spikes', clientId: client.id },
    ]),
  );
});

test('an inspiration needs a photo', async () => {
  await openLibrary('inspiration');

  await pressControl('Add inspiration');
  await pressControl('Save inspiration');

  expect(await screen.findByText('Choose a photo first.')).toBeOnTheScreen();
});

describe('Home', () => {
  test('a new account is invited to start with a photo', async () => {
    await renderApp({ api });

    expect(screen.getByText('Start with a photo of your eyes.')).toBeOnTheScreen();
  });

  test('a recent look reopens', async () => {
    const look = addLook(api, { name: 'Weekend' });
    await renderApp({ api });

    await pressControl('Open look Weekend');

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ lookId: look.id });
  });

  test('a style can be explored without a photo', async () => {
    await renderApp({ api });

    await pressControl('Explore Squirrel');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'TryOn',
      params: { source: { styleId: 'squirrel' } },
    });
  });

  test('an artist without a studio is prompted to set one up', async () => {
    await renderApp({ api });

    await pressControl(/^Set up your studio/);

    expect(navigationRef.getCurrentRoute()?.name).toBe('Studio');
  });

  test('a DIY user sees no appointments or client actions', async () => {
    await renderApp({ api: createInMemoryApi({ role: 'diy' }) });

    expect(screen.queryAllByText(/^(Today|New client|Consultation|Set up your studio)$/)).toEqual(
      [],
    );
  });
});
