import { screen } from '@testing-library/react-native';
import { createInMemoryApi, type InMemoryApi } from '../../../../dev/inMemoryApi';
import { addFixedAnalysis, FIXED_STYLE_FITS } from '../../../../dev/inMemoryApi/fixedAnalysis';
import { addPhoto } from '../../../../tests/libraryRecords';
import { openScreen, pressControl, renderApp } from '../../../../tests/renderApp';

let api: InMemoryApi;

beforeEach(() => {
  api = createInMemoryApi({ role: 'diy' });
});

async function openResult() {
  const analysis = addFixedAnalysis(api.state, addPhoto(api));
  const { services } = await renderApp({ api });
  await openScreen('Analysis', { photoId: analysis.photoId });
  return { services, analysis };
}

describe('All styles', () => {
  test('a style outside the top three shows its fit and reason', async () => {
    await openResult();

    await pressControl('All styles');

    expect(await screen.findByLabelText('Doll, 60% match, The reason for Doll.')).toBeOnTheScreen();
  });

  test('a result that was opened keeps every fit through an offline restart', async () => {
    const { services, analysis } = await openResult();
    await screen.findByText('You have almond eyes');
    await screen.unmountAsync();
    api.isOffline = true;
    await renderApp({ api, services });

    await openScreen('AllStyles', { analysisId: analysis.id });

    expect(await screen.findByLabelText('Doll, 60% match, The reason for Doll.')).toBeOnTheScreen();
  });

  test('a new answer replaces the cached fits', async () => {
    await openResult();
    await pressControl(/^Fine-tune/);
    api.handlers['GET /analyses/{id}/styles'] = () => ({
      items: FIXED_STYLE_FITS.map((fit) => ({ ...fit, reason: 'Bold.' })),
    });

    await pressControl('Bold');
    await pressControl('Done');
    await pressControl('All styles');

    expect(await screen.findByLabelText('Doll, 60% match, Bold.')).toBeOnTheScreen();
  });

  test('offline, a result that was never opened lists the descriptions', async () => {
    const analysis = addFixedAnalysis(api.state, addPhoto(api));
    await renderApp({ api });
    api.isOffline = true;

    await openScreen('AllStyles', { analysisId: analysis.id });

    expect(await screen.findByText('The description of Doll.')).toBeOnTheScreen();
  });
});

test('Home leads from a first analysis to trying on its best match', async () => {
  addFixedAnalysis(api.state, addPhoto(api));
  await renderApp({ api });

  await pressControl(/^Try on your best match/);

  expect(await screen.findByLabelText('Cat-eye, Best match')).toBeChecked();
});

describe('a style explored without a photo', () => {
  test('is fitted to the latest photo', async () => {
    addFixedAnalysis(api.state, addPhoto(api));
    await renderApp({ api });
    await openScreen('TryOn');
    await pressControl(/^Squirrel,/);
    await pressControl('Try on');
    await pressControl('The latest photo');

    expect(await screen.findByLabelText('Squirrel, 6–11 mm · C')).toBeChecked();
  });

  test('is fitted to a new photo, also outside the top three', async () => {
    await renderApp({ api });
    await openScreen('TryOn');
    await pressControl(/^Doll,/);
    await pressControl('Try on');
    await pressControl('Take photo');

    expect(await screen.findByLabelText('Doll, 7–11 mm · C')).toBeChecked();
  });
});
