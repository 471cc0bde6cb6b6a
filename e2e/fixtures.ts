import { test as baseTest, expect } from '@playwright/test';
import { TestAccount } from './support/TestAccount';

export { expect };
export { API_URL } from './support/addresses';
export { refuseMail, waitForMail } from './support/inbox';
export { createWallPhoto, loadPortrait } from './support/portraits';
export { getButton, getText, openApp, openScreen, selectTab } from './support/preview';
export { createEmailAddress, TEST_PASSWORD, TestAccount } from './support/TestAccount';

interface Fixtures {
  artist: TestAccount;
  diyUser: TestAccount;
}

/** Each account is new and empty. An uncaught error in any page of the context fails the test. */
export const test = baseTest.extend<Fixtures>({
  async context({ context }, provide) {
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await provide(context);
    expect(pageErrors).toEqual([]);
  },
  // Playwright requires a destructuring pattern as the first parameter.
  async artist({ baseURL: _baseURL }, provide) {
    await provide(await TestAccount.create({ role: 'artist' }));
  },
  async diyUser({ baseURL: _baseURL }, provide) {
    await provide(await TestAccount.create({ role: 'diy', displayName: 'Isla Moore' }));
  },
});
