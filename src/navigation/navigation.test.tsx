import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestDeviceServices } from '../../dev/device/testDeviceServices';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { pressControl, renderApp } from '../../tests/renderApp';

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

test('a failed start offers a retry that opens the app', async () => {
  const services = createTestDeviceServices();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(services.sessionToken, 'load').mockRejectedValueOnce(new Error('Keychain locked'));
  await renderAsync(<App services={services} apiAdapter={createInMemoryApi().adapter} />);

  await pressControl('Retry');

  expect(await screen.findByLabelText('Create account')).toBeOnTheScreen();
  consoleError.mockRestore();
});
