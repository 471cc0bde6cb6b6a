import { addDays, convertToTimestamp, getToday } from '../../src/utils/dateTime';
import { openApp, type TestAccount } from '../fixtures';
import { publishStudio, STUDIO_TIME_ZONE } from '../support/studio';
import { addSampleLibrary, addSampleLook } from './librarySample';
import { scene, scrollScreen } from './scene';

/** Books three clients for tomorrow, and returns tomorrow's date. */
async function addBookings(artist: TestAccount): Promise<string> {
  const { service } = await publishStudio(artist);
  const date = addDays(getToday(STUDIO_TIME_ZONE), 1);
  for (const [index, client] of (await addSampleLibrary(artist)).entries()) {
    await artist.request('POST', '/appointments', {
      clientId: client.id,
      serviceId: service.id,
      start: convertToTimestamp(date, `${16 - 3 * index}:00`, STUDIO_TIME_ZONE),
      status: index === 1 ? 'requested' : 'confirmed',
    });
  }
  return date;
}

scene('home of a new artist', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await capture('home-artist-empty');
  await scrollScreen(page);
  await capture('home-artist-empty-end');
});

scene('home of a busy artist', async ({ page, artist, capture }) => {
  const date = await addBookings(artist);
  await openApp(page, artist);
  await capture('home-artist-next-appointment');
  await page.clock.setSystemTime(convertToTimestamp(date, '09:00', STUDIO_TIME_ZONE));
  await openApp(page, artist);
  await capture('home-artist');
  await page.context().setOffline(true);
  await scrollScreen(page);
  await capture('home-artist-offline-end');
});

scene('home of a DIY user', async ({ page, diyUser, capture }) => {
  await openApp(page, diyUser);
  await capture('home-diy-empty');
  await addSampleLook(diyUser, 0);
  await addSampleLook(diyUser, 1);
  await openApp(page, diyUser);
  await capture('home-diy');
});
