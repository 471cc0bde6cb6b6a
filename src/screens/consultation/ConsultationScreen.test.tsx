import { IDENTITY_TRANSFORMS } from '@lashline/lash-geometry';
import { screen, waitFor } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../dev/inMemoryApi';
import { addFixedAnalysis } from '../../../dev/inMemoryApi/fixedAnalysis';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';

/** Opens a draft whose photo has been analysed. */
async function openDraftAtAnalysis() {
  const api = createInMemoryApi();
  const clientId = api.state.addRecord('clients', { name: 'Priya Nair' }).id;
  const otherClient = api.state.addRecord('clients', { name: 'Mei Tanaka' });
  const photoFields = { clientId, mediaId: 'media', width: 1200, height: 1600 };
  const photo = api.state.addRecord('photos', photoFields);
  const { id } = api.state.addRecord('consultations', {
    clientId,
    photoId: photo.id,
    analysisId: addFixedAnalysis(api.state, photo).id,
    currentStep: 'analysis',
    status: 'draft',
  });
  const { services } = await renderApp({ api });
  await pressControl(/^Resume: Priya Nair, Step 3 of 6/);

  async function restartAndResume() {
    await screen.unmountAsync();
    await renderApp({ api, services });
    await pressControl(/^Resume: Priya Nair/);
  }

  const getConsultation = () => api.state.getRecord('consultations', id);
  return { api, photo, otherClient, getConsultation, restartAndResume };
}

async function chooseOtherClient() {
  await pressControl('Step 1: Client');
  await pressControl('Change client');
  await pressControl('Mei Tanaka');
  await waitFor(() =>
    expect(
      screen.queryByLabelText('Search or add a client', { includeHiddenElements: true }),
    ).toBeNull(),
  );
}

test('leaves no draft when it is closed before any choice', async () => {
  const { api } = await renderApp();
  await openScreen('Consultation');
  await pressControl('Close');
  expect(api.state.listRecords('consultations')).toEqual([]);
});

test('adds a client by name and keeps the draft on Home', async () => {
  await renderApp();
  await openScreen('Consultation');
  await fillField('Search or add a client', 'Noor');
  await pressControl(/^Add “Noor”/);
  await pressControl('Next: photo');

  await pressControl('Close');

  expect(await screen.findByLabelText('Resume: Noor, Step 2 of 6 · Capture')).toBeOnTheScreen();
});

test('keeps unsaved map changes and the same look when going back', async () => {
  const { api } = await openDraftAtAnalysis();
  await pressControl('Next: try on');
  await pressControl('Next: map');
  await fillField('Length', '9');

  await pressControl('Step 3: Analysis');
  await pressControl('Next: try on');
  await pressControl('Next: map');
  await pressControl('Next: book');

  await waitFor(() => expect(api.state.listRecords('maps')[0]?.zones[0]?.lengthMm).toBe(9));
  expect(api.state.listRecords('looks')).toHaveLength(1);
});

test('keeps a zone change through a restart before Next', async () => {
  const { api, restartAndResume } = await openDraftAtAnalysis();
  await pressControl('Next: try on');
  await pressControl('Next: map');
  await fillField('Length', '9');

  await restartAndResume();
  await pressControl('Next: book');

  await waitFor(() => expect(api.state.listRecords('maps')[0]?.zones[0]?.lengthMm).toBe(9));
});

test('keeps a try-on change through a restart before Next', async () => {
  const { api, restartAndResume } = await openDraftAtAnalysis();
  await pressControl('Next: try on');
  await pressControl(/^Squirrel/);

  await restartAndResume();
  await pressControl('Next: map');

  await waitFor(() => expect(api.state.listRecords('looks')[0]?.styleId).toBe('squirrel'));
});

test.each([
  ['the analysis', ['Step 3: Analysis', /^Squirrel, /, 'Next: try on']],
  ['the try-on', ['Step 4: Try-on', /^Squirrel/]],
])('carries another style from %s forward to the look and the map', async (_, controlLabels) => {
  const { api, getConsultation } = await openDraftAtAnalysis();
  await pressControl('Next: try on');
  await pressControl('Next: map');
  await pressControl('Next: book');

  for (const label of controlLabels) await pressControl(label);
  await pressControl('Next: map');
  await pressControl('Next: book');

  await waitFor(() => expect(getConsultation().currentStep).toBe('book'));
  const look = api.state.getRecord('looks', getConsultation().lookId ?? '');
  const map = api.state.getRecord('maps', getConsultation().mapId ?? '');
  expect([look.styleId, map.zones]).toEqual(['squirrel', look.drawing?.design.zones]);
});

test('does not let the step indicator skip saving the map', async () => {
  await openDraftAtAnalysis();
  for (const label of ['Next: try on', 'Next: map', 'Next: book', 'Step 5: Map']) {
    await pressControl(label);
  }
  expect(screen.getByLabelText('Step 6: Book')).toBeDisabled();
});

test('moves the photo along when the client is corrected', async () => {
  const { api, otherClient, getConsultation } = await openDraftAtAnalysis();
  await chooseOtherClient();

  await pressControl('Move');

  await waitFor(() => expect(getConsultation().clientId).toBe(otherClient.id));
  expect(api.state.listRecords('photos')).toMatchObject([{ clientId: otherClient.id }]);
});

test("leaves a photo with the first client when that client's other look uses it", async () => {
  const { api, photo, otherClient, getConsultation } = await openDraftAtAnalysis();
  const { clientId, id: photoId } = photo;
  const transform = IDENTITY_TRANSFORMS;
  api.state.addRecord('looks', { clientId, photoId, transform, renderMediaId: 'render' });
  await chooseOtherClient();

  await pressControl('Change');

  await waitFor(() =>
    expect(getConsultation()).toMatchObject({ clientId: otherClient.id, photoId: null }),
  );
  expect(api.state.listRecords('photos')).toMatchObject([{ clientId }]);
});
