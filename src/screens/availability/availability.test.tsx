import { fireEventAsync, screen } from '@testing-library/react-native';
import { ApiRefusal } from '../../../dev/inMemoryApi';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { createStudioApi } from '../../../tests/studioApi';

describe('Availability', () => {
  test('an end at midnight is saved as 24:00 on every open day', async () => {
    const { api } = await renderApp();
    await openScreen('Availability');
    await pressControl(/^Monday/);

    await fillField('End', '00:00');
    await fireEventAsync(
      screen.getByLabelText('Same hours on every open day'),
      'valueChange',
      true,
    );
    await pressControl('Done');
    await pressControl('Save availability');

    await screen.findByText('Availability saved');
    expect(api.state.listRecords('availability')[0]?.weekly).toEqual(
      [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '24:00' })),
    );
  });

  test('offers no suggested hours to save while the stored ones have not loaded', async () => {
    const { api } = createStudioApi();
    api.handlers['GET /sync'] = () => {
      throw new ApiRefusal(503, 'unavailable', 'Try again later.');
    };
    await renderApp({ api });

    await openScreen('Availability');

    expect(screen.getByText("Your hours haven't loaded yet.")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save availability')).not.toBeOnTheScreen();
  });

  test('a refused save shows the reason and keeps the edits', async () => {
    const { api } = createStudioApi();
    api.handlers['PUT /availability'] = () => {
      throw new ApiRefusal(400, 'invalid_field', 'Choose a time zone.', 'timezone');
    };
    await renderApp({ api });
    await openScreen('Availability');
    await fillField('Buffer', '20');

    await pressControl('Save availability');

    expect(await screen.findByText('Choose a time zone.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Buffer')).toHaveDisplayValue('20');
  });
});
