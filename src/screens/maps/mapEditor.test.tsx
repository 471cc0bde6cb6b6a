import { screen, waitFor } from '@testing-library/react-native';
import { createInMemoryApi, type InMemoryApi } from '../../../dev/inMemoryApi';
import { addFixedAnalysis } from '../../../dev/inMemoryApi/fixedAnalysis';
import { FIXED_STYLES } from '../../../dev/inMemoryApi/fixedCatalogue';
import { addMap, addPhoto } from '../../../tests/libraryRecords';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { createStyleSource } from '../../utils/designSource';
import type { MapEditorParams } from './useMapEditor';

let api: InMemoryApi;

beforeEach(() => {
  api = createInMemoryApi();
});

async function openEditor(params?: MapEditorParams) {
  const app = await renderApp({ api });
  await openScreen('MapEditor', params);
  return app;
}

async function waitForMaps(expectedCount: number) {
  await waitFor(() => expect(api.state.listRecords('maps')).toHaveLength(expectedCount));
  return api.state.listRecords('maps');
}

test('the totals follow a change of length', async () => {
  await openEditor({ mapId: addMap(api, { lengthsMm: [8, 9, 10] }).id });

  await pressControl('Increase length');

  expect(screen.getByLabelText('Total: 28 mm')).toBeOnTheScreen();
});

test('text that is not a number leaves the length unchanged and says so', async () => {
  await openEditor();

  await fillField('Length', 'long');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('7');
  expect(screen.getByText('Enter a number from 6 to 18 mm.')).toBeOnTheScreen();
});

test('a thickness typed with a decimal comma is saved', async () => {
  await openEditor();

  await fillField('Thickness', '0,15');
  await pressControl('Save map');
  await pressControl('Save');

  const [map] = await waitForMaps(1);
  expect(map?.zones[0]?.thicknessMm).toBe(0.15);
});

test('a step above 3 mm warns and can still be saved', async () => {
  await openEditor();

  await fillField('Length', '12 mm');
  expect(screen.getByText(/^More than 3 mm between zones 1–2/)).toBeOnTheScreen();
  await pressControl('Save map');
  await pressControl('Save');

  const [map] = await waitForMaps(1);
  expect(map?.zones[0]?.lengthMm).toBe(12);
});

test('only the templates of the chosen eye shape are offered', async () => {
  await openEditor({ eyeShape: 'hooded' });

  const labels = screen
    .getAllByLabelText(/ template$/)
    .map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['Squirrel template', 'Doll template']);
});

test('a template asks before it replaces edited zones', async () => {
  await openEditor();
  await fillField('Length', '9');

  await pressControl('Natural template');
  await pressControl('Cancel');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('9');
});

test('a map made from a style keeps the style’s effect through a change of zone count', async () => {
  await openEditor({ source: createStyleSource({ ...FIXED_STYLES[0]!, overlayAsset: 'manga' }) });

  await pressControl('Increase zones');
  await pressControl('Save map');
  await pressControl('Save');

  expect(await waitForMaps(1)).toMatchObject([{ overlayAsset: 'manga' }]);
});

test('a cluster map lists the pieces for both eyes', async () => {
  await openEditor({ mapId: addMap(api, { method: 'clusters', lengthsMm: [10, 12, 12] }).id });

  expect(screen.getByLabelText('4 pieces of 12 mm, C curl')).toBeOnTheScreen();
});

test("a DIY user's new map starts from their eye shape and method", async () => {
  api = createInMemoryApi({ role: 'diy' });
  addFixedAnalysis(api.state, addPhoto(api), {
    eyeShape: 'hooded',
    answers: { method: 'clusters' },
  });
  await openEditor();

  await pressControl('Save map');
  await pressControl('Save');

  expect(await waitForMaps(1)).toMatchObject([{ eyeShape: 'hooded', method: 'clusters' }]);
});

test('a map is saved to the chosen client', async () => {
  const client = api.state.addRecord('clients', { name: 'Priya Nair' });
  await openEditor();

  await pressControl('Save map');
  await pressControl('Save to, Mine');
  await pressControl(/^Priya Nair/);
  await pressControl('Save');

  expect(await waitForMaps(1)).toMatchObject([{ clientId: client.id }]);
});

test('a blank name is refused', async () => {
  await openEditor();

  await pressControl('Save map');
  await fillField('Map name', '  ');
  await pressControl('Save');

  expect(await screen.findByText('Give the map a name.')).toBeOnTheScreen();
});

test('closing the save sheet asks before discarding a typed name', async () => {
  await openEditor();

  await pressControl('Save map');
  await fillField('Map name', 'Party set');
  await pressControl('Close');

  expect(await screen.findByText('Discard the name?')).toBeOnTheScreen();
});

test('a duplicate takes the unsaved changes and leaves the original', async () => {
  await openEditor({ mapId: addMap(api, { name: 'Bridal', lengthsMm: [8, 9, 10] }).id });
  await pressControl('Increase length');

  await pressControl('More actions');
  await pressControl('Duplicate');
  await pressControl('Save');

  const maps = await waitForMaps(2);
  expect(maps.map(({ name, zones }) => [name, zones[0]?.lengthMm])).toEqual([
    ['Bridal', 8],
    ['Bridal copy', 9],
  ]);
});

test('leaving with unsaved changes can be cancelled', async () => {
  await openEditor();
  await pressControl('Increase length');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(navigationRef.getCurrentRoute()?.name).toBe('MapEditor');
});

test('discarding the changes leaves the editor', async () => {
  await openEditor();
  await pressControl('Increase length');

  await pressControl('Back');
  await pressControl('Discard');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});

test('Try on opens the draft on the photo that was analysed', async () => {
  const analysis = addFixedAnalysis(api.state, addPhoto(api));
  await openEditor({ analysisId: analysis.id });

  await pressControl('Try on');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TryOn',
    params: { photoId: analysis.photoId, source: { name: 'New map' } },
  });
});

test('Try on never offers another person’s photo', async () => {
  const client = api.state.addRecord('clients', { name: 'Priya Nair' });
  addFixedAnalysis(api.state, addPhoto(api, client.id));
  await openEditor();

  await pressControl('Try on');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Capture');
});

test('the large view shares the map as a picture', async () => {
  const { services } = await openEditor();

  await pressControl('Large view');
  await pressControl('Share as a picture');
  await pressControl('Share picture');

  expect(services.device.getState().sharedItems).toHaveLength(1);
});
