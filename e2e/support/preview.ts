import type { Locator, Page, Response } from '@playwright/test';
import type { RootStackParamList } from '../../src/types/navigation';
import type { TestAccount } from './TestAccount';

/** Where dev/device/preview/persistentDeviceStore.ts keeps the stand-in device's state. */
const STORAGE_KEY = 'lashline-preview-device';

function isSyncResponse(response: Response): boolean {
  return (
    response.request().method() === 'GET' && new URL(response.url()).pathname.endsWith('/sync')
  );
}

/** Loads the app, signed in if account is given, and waits for the first screen. */
export async function openApp(
  page: Page,
  account?: Pick<TestAccount, 'token'>,
  { waitsForSync = true } = {},
): Promise<void> {
  if (account) {
    // Written once per tab, so that a sign-out survives a reload.
    await page.addInitScript(
      ({ storageKey, sessionToken }) => {
        if (sessionStorage.getItem(sessionToken)) return;
        sessionStorage.setItem(sessionToken, 'stored');
        localStorage.setItem(storageKey, JSON.stringify({ sessionToken }));
      },
      { storageKey: STORAGE_KEY, sessionToken: account.token },
    );
  }
  const firstSync = account && waitsForSync && page.waitForResponse(isSyncResponse);
  await page.goto('/');
  await firstSync;
  await page.waitForFunction(() => window.previewNavigation?.isReady());
}

/** Opens a screen directly. A tab is `openScreen(page, 'Main', { screen: 'Library' })`. */
export function openScreen<Name extends keyof RootStackParamList>(
  page: Page,
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  const action = JSON.stringify({ type: 'NAVIGATE', payload: { name, params, pop: true } });
  return page.evaluate((json) => window.previewNavigation.dispatch(JSON.parse(json)), action);
}

/** Finds a button by its accessible name. A string must match exactly. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds visible text. Screens further back in the stack stay in the DOM. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}
