import {
  expect,
  getButton,
  getText,
  openApp,
  openScreen,
  selectTab,
  TestAccount,
  waitForMail,
} from '../fixtures';
import { scene, scrollScreen } from './scene';

scene('signing up', async ({ page, capture }) => {
  await openApp(page);
  await expect(getButton(page, 'Create account')).toBeVisible();
  await capture('welcome');
  await getButton(page, 'Create account').click();
  await page.getByRole('radio', { name: 'Lash artist' }).click();
  await capture('sign-up');
  await getButton(page, 'Get started').click();
  await capture('sign-up-errors');
});

scene('expired session', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await artist.request('POST', '/auth/logout');
  await getText(page, /^You've been signed out/).waitFor();
  await capture('welcome-expired');
});

scene('unreadable storage', async ({ page, capture }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('The storage is unreadable');
    };
  });
  await page.goto('/');
  await getButton(page, 'Retry').waitFor();
  await capture('crash');
});

scene('settings offline', async ({ page, context, artist, capture }) => {
  await openApp(page, artist);
  await context.setOffline(true);
  await openScreen(page, 'ClientForm');
  await page.getByRole('textbox', { name: 'Name' }).fill('Priya Nair');
  await getButton(page, 'Save client').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Settings');
  await getButton(page, /^Export everything/).click();
  await capture('settings-offline');
  await getButton(page, 'Sign out').click();
  await capture('settings-sign-out-unsent');
});

scene('first Apple sign-in', async ({ page, capture }) => {
  await openApp(page);
  await getButton(page, 'Continue with Apple').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('apple-role');
});

scene('signing in and resetting the password', async ({ page, artist, capture }) => {
  const email = artist.user.email ?? '';
  await openApp(page);
  await getButton(page, 'Already have an account? Sign in').click();
  await capture('sign-in');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');
  await getButton(page, 'Forgot your password?').click();
  await capture('forgot-password');
  await getButton(page, 'Send link').click();
  await expect(getText(page, 'Check your inbox')).toBeVisible();
  await capture('forgot-password-sent');

  const mail = await waitForMail(email, /password/);
  await page.setContent(mail.html);
  await capture('mail-password-reset');
  await page.goto(mail.text.match(/http\S+/)?.[0] ?? '');
  await capture('page-password-reset');
});

scene('settings', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await selectTab(page, 'Settings');
  await capture('settings');
  await scrollScreen(page);
  await capture('settings-end');
  await page.route('**/account/export', () => undefined);
  await getButton(page, /^Export everything/).click();
  await capture('settings-export');
  await getButton(page, /^Cancel export/).click();
  await getButton(page, 'Delete account').click();
  await capture('settings-delete');
  await getButton(page, 'Cancel').click();
  await openScreen(page, 'Profile');
  await page.getByRole('radio', { name: 'My own lashes' }).click();
  await capture('profile');
  await getButton(page, 'Back').click();
  await capture('profile-discard');
  await getButton(page, 'Discard').click();
  await openScreen(page, 'Privacy');
  await capture('privacy');
  await openScreen(page, 'Licences');
  await capture('licences');
  await getButton(page, 'axios, MIT').click();
  await capture('licence-text');
});

scene('settings of a DIY user with a long name', async ({ page, capture }) => {
  const displayName = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
  await openApp(page, await TestAccount.create({ role: 'diy', displayName }));
  await selectTab(page, 'Settings');
  await capture('settings-diy-long-name');
});
