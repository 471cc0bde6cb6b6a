import { screen } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { renderApp } from '../../tests/renderApp';

function getTabNames(): string[] {
  return screen.queryAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

test('an artist has five tabs', async () => {
  await renderApp();

  expect(getTabNames()).toEqual(['Home', 'Library', 'Clients', 'Calendar', 'Settings']);
});

test('a DIY user has no Clients or Calendar tab', async () => {
  await renderApp({ api: createInMemoryApi({ role: 'diy' }) });

  expect(getTabNames()).toEqual(['Home', 'Library', 'Settings']);
});

test('a signed-out user has no tabs', async () => {
  await renderApp({ isSignedIn: false });

  expect(getTabNames()).toEqual([]);
});
