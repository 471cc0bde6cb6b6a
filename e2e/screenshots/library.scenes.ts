import { getButton, loadPortrait, openApp, selectTab } from '../fixtures';
import { swipeLeft } from '../support/swipe';
import { addSampleLibrary } from './librarySample';
import { scene, scrollScreen } from './scene';

const SECTIONS = ['Looks', 'Maps', 'Favourites', 'Analyses', 'Inspiration'];

scene('empty library', async ({ page, artist, capture }) => {
  await openApp(page, artist);
  await selectTab(page, 'Library');
  for (const section of SECTIONS) {
    await getButton(page, section).click();
    await capture(`library-${section.toLowerCase()}-empty`);
  }
  await getButton(page, 'Add inspiration').click();
  await getButton(page, 'Save inspiration').click();
  await capture('inspiration-error');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  const buffer = await loadPortrait();
  await (await fileChooser).setFiles({ name: 'set.jpg', mimeType: 'image/jpeg', buffer });
  await scrollScreen(page);
  await capture('inspiration-new');
});

scene('first sync', async ({ page, artist, capture }) => {
  await page.route(/\/sync\b/, () => undefined);
  await openApp(page, artist, { waitsForSync: false });
  await capture('home-loading');
  await selectTab(page, 'Library');
  await capture('library-loading');
});

scene('filled library', async ({ page, artist, capture }) => {
  await addSampleLibrary(artist);
  await openApp(page, artist);
  await selectTab(page, 'Library');
  for (const section of SECTIONS) {
    await getButton(page, section).click();
    await capture(`library-${section.toLowerCase()}`);
  }
  await getButton(page, /^Soft spikes.*Priya/).click();
  await capture('inspiration-saved');
  await getButton(page, 'Back').click();

  await getButton(page, 'Looks').click();
  await swipeLeft(page, getButton(page, /Priya Nair, Today/));
  await capture('library-swiped');
  await getButton(page, 'Delete look').first().click();
  await capture('library-delete');
  await getButton(page, 'Cancel').click();
  await page.getByLabel('Search looks, maps or clients').fill('zebra');
  await capture('library-no-matches');
  await getButton(page, 'Show all').click();
  await page.context().setOffline(true);
  await scrollScreen(page);
  await capture('library-offline-end');
  await getButton(page, 'Add to library').click();
  await capture('library-add');
});
