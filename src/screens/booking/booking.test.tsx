import { screen } from '@testing-library/react-native';
import { ApiRefusal } from '../../../dev/inMemoryApi';
import { addLook, addMap } from '../../../tests/libraryRecords';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { createStudioApi, DATE, getTimestamp } from '../../../tests/studioApi';

const SLOT_TAKEN_MESSAGE = 'That time was just taken—pick another.';

describe('Booking', () => {
  async function openBooking({ api, clientId }: ReturnType<typeof createStudioApi>) {
    await renderApp({ api });
    await openScreen('Booking', { clientId, date: DATE });
  }

  test('shows the look and the map being booked', async () => {
    const { api, clientId } = createStudioApi();
    const lookId = addLook(api, { name: 'Weekend', clientId }).id;
    const mapId = addMap(api, { name: 'Bridal', clientId }).id;
    await renderApp({ api });

    await openScreen('Booking', { clientId, lookId, mapId });

    expect(screen.getByText('Weekend')).toBeOnTheScreen();
    expect(screen.getByText('Bridal')).toBeOnTheScreen();
  });

  test('a lost race shows the message and keeps the notes', async () => {
    const studio = createStudioApi();
    studio.api.handlers['POST /appointments'] = () => {
      throw new ApiRefusal(409, 'slot_taken', SLOT_TAKEN_MESSAGE);
    };
    await openBooking(studio);
    await fillField('Notes', 'Bring gel pads');

    await pressControl('14:00');
    await pressControl('Book this time');

    expect(await screen.findByText(SLOT_TAKEN_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring gel pads');
    expect(screen.getByLabelText('14:00')).not.toBeChecked();
  });

  test("a client's missing e-mail address can be added before booking", async () => {
    await openBooking(createStudioApi({ email: null }));

    await pressControl('Add one');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('a retry after a failure sends the same appointment id', async () => {
    const studio = createStudioApi();
    const sentIds: (string | undefined)[] = [];
    studio.api.handlers['POST /appointments'] = ({ body }) => {
      sentIds.push(body.id);
      throw new ApiRefusal(500, 'internal_error', 'Please try again.');
    };
    await openBooking(studio);
    await pressControl('14:00');

    await pressControl('Book this time');
    await screen.findByText('Please try again.');
    await pressControl('Book this time');

    expect(sentIds).toEqual([expect.any(String), sentIds[0]]);
  });

  test('a time outside the hours is booked only after the warning is accepted', async () => {
    const studio = createStudioApi();
    await openBooking(studio);
    await pressControl('Another time');
    await fillField('Start time', '19:00');

    await pressControl('Book this time');
    expect(studio.state.listRecords('appointments')).toEqual([]);
    await pressControl('Use this time');

    await screen.findByText(/^Booked/);
    expect(studio.state.listRecords('appointments')).toMatchObject([
      { start: getTimestamp('19:00') },
    ]);
  });

  test('without a connection it says so and cannot be submitted', async () => {
    const { api, clientId } = createStudioApi();
    await renderApp({ api });
    api.isOffline = true;

    await openScreen('Booking', { clientId, date: DATE, time: '10:00' });

    expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Book this time')).toBeDisabled();
  });
});
