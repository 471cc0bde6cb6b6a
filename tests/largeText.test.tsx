import { renderAsync, screen } from '@testing-library/react-native';
import { ListRow } from '../src/components/ListRow';
import { setFontScale } from './fontScale';
import { openScreen, renderApp } from './renderApp';

beforeEach(() => setFontScale(2));

test('with large text, a row shows its value once', async () => {
  await renderAsync(<ListRow title="Time zone" value="London" />);

  expect(screen.getAllByText('London')).toHaveLength(1);
});

test('with large text, an icon replaces the Calendar’s Availability button', async () => {
  await renderApp();

  await openScreen('Main', { screen: 'Calendar' });

  expect(screen.getByLabelText('Availability')).toBeOnTheScreen();
  expect(screen.queryByText('Availability')).toBeNull();
});
