import { fireEventAsync, screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../../dev/inMemoryApi';
import { storeAvailability, storeService } from '../../../dev/inMemoryApi/bookingHandlers';
import { storeStudio, TAKEN_SLUG } from '../../../dev/inMemoryApi/studioHandlers';
import { addLook } from '../../../tests/libraryRecords';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';

/** Opens a published studio with showcaseLookCount looks in its showcase and "Doll" outside it. */
async function openPublishedStudio(showcaseLookCount = 0) {
  const api = createInMemoryApi();
  const { state } = api;
  storeAvailability(api.state);
  storeService(api.state, 'Infill');
  const showcaseLookIds = Array.from(
    { length: showcaseLookCount },
    (_, index) => addLook(api, { name: `Look ${index}` }).id,
  );
  const studio = storeStudio(state, { showcaseLookIds });
  const unpublishedLook = addLook(api, { name: 'Doll' });
  const { services } = await renderApp({ api });
  await openScreen('Studio');
  const getStudio = () => state.getRecord('studio', state.user.id);
  return { api, services, studio, unpublishedLook, getStudio };
}

test('an artist with hours is led through a service and a link to a published page', async () => {
  const api = createInMemoryApi();
  storeAvailability(api.state);
  await renderApp({ api });
  await openScreen('Studio');

  await pressControl('Next: add a service');
  await pressControl('Volume full set');
  await pressControl('Save service');
  await pressControl('Next: choose your link');
  await fillField('Your link', 'Maya Lashes');
  await pressControl('Publish my page');

  expect(await screen.findByText('lashline.example/book/maya-lashes')).toBeOnTheScreen();
  expect(api.state.listRecords('services')).toMatchObject([
    { name: 'Volume full set', durationMin: 120 },
  ]);
});

test('an artist without a page can edit their services', async () => {
  const api = createInMemoryApi();
  storeService(api.state, 'Infill');
  await renderApp({ api });
  await openScreen('Studio');

  await pressControl(/^Infill/);

  expect(await screen.findByText('Edit service')).toBeOnTheScreen();
});

describe("a new studio's link", () => {
  beforeEach(async () => {
    await renderApp();
    await openScreen('StudioDetails');
  });

  test('follows its name', async () => {
    await fillField('Studio name', 'Nia Lash Room');

    expect(screen.getByLabelText('Your link')).toHaveDisplayValue('nia-lash-room');
  });

  test('stays as the artist typed it', async () => {
    await fillField('Your link', 'nia');

    await fillField('Studio name', 'Nia Lash Room');

    expect(screen.getByLabelText('Your link')).toHaveDisplayValue('nia');
  });
});

test('a taken link is reported while it is typed', async () => {
  await openPublishedStudio();
  await pressControl(/^Studio details/);

  await fillField('Your link', TAKEN_SLUG);

  expect(await screen.findByText('That link is taken. Try another.')).toBeOnTheScreen();
});

test('saving the details keeps the showcase', async () => {
  const { studio, getStudio } = await openPublishedStudio(1);
  await pressControl(/^Studio details/);

  await fillField('Bio', 'Soft sets');
  await pressControl('Save details');

  expect(getStudio()).toMatchObject({ bio: 'Soft sets', showcaseLookIds: studio.showcaseLookIds });
});

test('the link can be copied', async () => {
  const { services, studio } = await openPublishedStudio();

  await pressControl('Copy link');

  expect(services.device.getState().clipboardText).toBe(studio.url);
});

test('the link can be shared', async () => {
  const { services, studio } = await openPublishedStudio();

  await pressControl('Share link');

  expect(JSON.stringify(services.device.getState().sharedItems)).toContain(studio.url);
});

test('the toggle closes the studio', async () => {
  const { api } = await openPublishedStudio();

  await fireEventAsync(screen.getByLabelText('Accepting bookings'), 'valueChange', false);

  expect(api.state.listRecords('availability')).toMatchObject([{ acceptingBookings: false }]);
});

describe('the showcase', () => {
  async function chooseDollLook() {
    await pressControl(/^Add looks/);
    await pressControl('Doll, Mine');
    await pressControl('Add 1 look');
  }

  test('publishes a look once consent is confirmed', async () => {
    const { unpublishedLook, getStudio } = await openPublishedStudio();
    await chooseDollLook();

    await pressControl('Yes, publish');

    expect(await screen.findByLabelText('Options for Doll')).toBeOnTheScreen();
    expect(getStudio().showcaseLookIds).toEqual([unpublishedLook.id]);
  });

  test('publishes nothing without consent', async () => {
    const { getStudio } = await openPublishedStudio();
    await chooseDollLook();

    await pressControl('Cancel');

    expect(getStudio().showcaseLookIds).toEqual([]);
  });

  test('takes no more than 12 looks', async () => {
    await openPublishedStudio(12);

    expect(screen.getByLabelText(/^Add looks/)).toBeDisabled();
  });

  test('loses a removed look', async () => {
    const { studio, getStudio } = await openPublishedStudio(2);

    await pressControl('Options for Look 0');
    await pressControl('Remove from showcase');

    expect(getStudio().showcaseLookIds).toEqual(studio.showcaseLookIds.slice(1));
  });
});

describe('a service', () => {
  test('keeps its typed text when there is no connection', async () => {
    const { api } = await openPublishedStudio();
    await pressControl('Add a service');
    await fillField('Name', 'Lash lift');
    api.isOffline = true;

    await pressControl('Save service');

    expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lash lift');
  });

  test('is deleted after a confirmation', async () => {
    const { api } = await openPublishedStudio();
    await pressControl(/^Infill/);

    await pressControl('Delete service');
    await pressControl('Delete');

    expect(api.state.listRecords('services')).toEqual([]);
  });
});
