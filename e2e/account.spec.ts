import { expect, getButton, getText, openApp, selectTab, test, waitForMail } from './fixtures';
import type { Page } from '@playwright/test';

async function openSignIn(page: Page, email: string) {
  await openApp(page);
  await getButton(page, 'Already have an account? Sign in').click();
  await page.getByLabel('E-mail').fill(email);
}

test('a forgotten password is replaced through the mailed link', async ({
  page,
  context,
  artist,
}) => {
  const email = artist.user.email ?? '';
  await openSignIn(page, email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send link').click();

  const mailPage = await context.newPage();
  await mailPage.setContent((await waitForMail(email, /password/)).html);
  await mailPage.getByRole('link', { name: 'Reset password' }).click();
  await mailPage.getByLabel('New password', { exact: true }).fill('a new password');
  await mailPage.getByRole('button', { name: 'Change password' }).click();
  await mailPage.getByRole('heading', { name: 'Password changed' }).waitFor();
  await mailPage.close();

  await getButton(page, 'Back to sign in').click();
  await page.getByLabel('Password', { exact: true }).fill('a new password');
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'New analysis')).toBeVisible();
});

test('the export is shared as a ZIP file', async ({ page, artist }) => {
  await openApp(page, artist);
  await selectTab(page, 'Settings');
  const download = page.waitForEvent('download');

  await getButton(page, /^Export everything/).click();

  expect((await download).suggestedFilename()).toBe('lashline-export.zip');
});

test('signing out ends the session on the server', async ({ page, artist }) => {
  await openApp(page, artist);
  await selectTab(page, 'Settings');

  await getButton(page, 'Sign out').click();

  await expect(() => expect(artist.request('GET', '/account')).rejects.toThrow('401')).toPass();
});

test("deleting the account empties the phone's cache", async ({ page, context, artist }) => {
  const readCache = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await artist.addRecord('clients', { name: 'Priya Nair' });
  await openApp(page, artist);
  await expect.poll(readCache).toContain('Priya Nair');
  await selectTab(page, 'Settings');

  await getButton(page, 'Delete account').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await getText(page, 'Your account has been deleted').waitFor();
  expect(await readCache()).not.toContain('Priya Nair');
});
