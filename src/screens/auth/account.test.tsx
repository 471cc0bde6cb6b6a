import { screen } from '@testing-library/react-native';
import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { createInMemoryApi } from '../../../dev/inMemoryApi';
import { ApiRefusal } from '../../../dev/inMemoryApi/handlers';
import { dependencies } from '../../../package.json';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { LICENCES } from '../../assets/licences.generated';

async function fillSignUpForm() {
  await pressControl('Create account');
  await fillField('Your name', 'Isla');
  await fillField('E-mail', ' Isla@Example.com ');
  await fillField('Password', 'long enough');
}

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openScreen('Main', { screen: 'Settings' });
  return app;
}

describe('signing up', () => {
  test('requires a role', async () => {
    await renderApp({ isSignedIn: false });
    await fillSignUpForm();

    await pressControl('Get started');

    expect(await screen.findByText('Choose how you use Lashline.')).toBeOnTheScreen();
  });

  test('shows the refusal of an address that has an account', async () => {
    const api = createInMemoryApi();
    api.handlers['POST /auth/signup'] = () => {
      throw new ApiRefusal(409, 'email_taken', 'That address is taken.', 'email');
    };
    await renderApp({ api, isSignedIn: false });
    await fillSignUpForm();
    await pressControl('My own lashes');

    await pressControl('Get started');

    expect(await screen.findByText('That address is taken.')).toBeOnTheScreen();
  });

  test('offline says that it needs a connection', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    await fillSignUpForm();
    await pressControl('My own lashes');
    api.isOffline = true;

    await pressControl('Get started');

    expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen();
  });

  test('with Apple asks for the role', async () => {
    const services = createTestDeviceServices({
      signInWithApple: async () => ({
        identityToken: 't',
        authorizationCode: 'c',
        displayName: 'Isla',
      }),
    });
    const { api } = await renderApp({ services, isSignedIn: false });

    await pressControl('Continue with Apple');
    await pressControl('My own lashes');
    await pressControl('Get started');

    await screen.findByLabelText('Settings');
    expect(api.state.user).toMatchObject({ displayName: 'Isla', role: 'diy' });
  });
});

test('an expired session makes signing in the main action', async () => {
  const api = createInMemoryApi();
  api.handlers['GET /sync'] = () => {
    throw new ApiRefusal(401, 'unauthorized', 'Sign in again.');
  };

  await renderApp({ api });

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
});

describe('Settings', () => {
  test('switching to DIY hides the Clients tab', async () => {
    await openSettings();
    expect(screen.getByLabelText('Clients')).toBeOnTheScreen();

    await pressControl(/Change name or role/);
    await pressControl('My own lashes');
    await pressControl('Save');

    await screen.findByLabelText(/Change name or role: .*My own lashes/);
    expect(screen.queryByLabelText('Clients')).not.toBeOnTheScreen();
  });

  test('leaving a changed profile asks first', async () => {
    await openSettings();
    await pressControl(/Change name or role/);
    await fillField('Your name', 'Maya Stone');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('signing out clears the stored token', async () => {
    const { services } = await openSettings();

    await pressControl('Sign out');

    await screen.findByLabelText('Create account');
    expect(await services.sessionToken.load()).toBeNull();
  });

  test('signing out does not wait for the server', async () => {
    const { api } = await openSettings();
    api.handlers['POST /auth/logout'] = () => new Promise<undefined>(() => {});

    await pressControl('Sign out');

    expect(await screen.findByLabelText('Create account')).toBeOnTheScreen();
  });

  test('a failed deletion leaves the user signed in', async () => {
    const { api, services } = await openSettings();
    api.isOffline = true;

    await pressControl('Delete account');
    await pressControl('Delete');

    await screen.findByText('Needs a connection.');
    expect(await services.sessionToken.load()).not.toBeNull();
  });

  test('the licence list has every dependency', () => {
    const packageNames = Object.keys(dependencies).filter((name) => !name.startsWith('@lashline/'));

    expect(LICENCES.map(({ name }) => name)).toEqual(expect.arrayContaining(packageNames));
  });
});
