import { getButton, getText, loadPortrait, openApp, openScreen } from '../fixtures';
import { setCameraPhoto } from '../previewDevice';
import {
  bookAsVisitor,
  chooseFirstFreeTime,
  getStepTab,
  publishDailyStudio,
} from '../support/consultation';
import { LONG_CLIENT_NAME } from './librarySample';
import { scene } from './scene';

scene('consultation', async ({ page, artist, capture }) => {
  await publishDailyStudio(artist);
  await artist.addRecord('clients', { name: 'Mei Tanaka', phone: '07700 900123' });
  await artist.addRecord('clients', {
    name: 'Priya Nair',
    email: 'priya@example.com',
    allergies: 'Latex',
    notes: 'Likes a soft outer corner.',
  });
  await openApp(page, artist);
  await setCameraPhoto(page, await loadPortrait());
  await openScreen(page, 'Consultation');
  await capture('consultation-1-choose-client');
  await getButton(page, 'Priya Nair').click();
  await capture('consultation-1-client');
  await getButton(page, 'Next: photo').click();
  await capture('consultation-2-capture');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Next: try on').waitFor();
  await capture('consultation-3-analysis');
  await getButton(page, 'Next: try on').click();
  await capture('consultation-4-try-on');
  await getButton(page, 'Next: map').click();
  await getButton(page, 'Next: book').waitFor();
  await capture('consultation-5-map');
  await getStepTab(page, 'Capture').click();
  await capture('consultation-2-photo');
  await getStepTab(page, 'Try-on').click();
  await capture('consultation-4-try-on-again');
  await getButton(page, 'Next: map').click();
  await getButton(page, 'Next: book').click();
  await chooseFirstFreeTime(page);
  await capture('consultation-6-book');
  await getButton(page, 'Book this time').click();
  await getText(page, 'All booked').waitFor();
  await capture('consultation-7-complete');
});

scene('first consultation, offline', async ({ page, context, artist, capture }) => {
  await openApp(page, artist);
  await setCameraPhoto(page, await loadPortrait());
  await context.setOffline(true);
  await openScreen(page, 'Consultation');
  await capture('consultation-no-clients');
  await page.getByRole('textbox', { name: 'Search or add a client' }).fill(LONG_CLIENT_NAME);
  await getButton(page, /^Add “/).click();
  await capture('consultation-long-name');
  await getButton(page, 'Next: photo').click();
  await getButton(page, 'Take photo').click();
  await getText(page, 'Needs a connection.').waitFor();
  await capture('consultation-offline');
});

scene('consultation from the studio page', async ({ page, artist, capture }) => {
  await bookAsVisitor(page, artist, await loadPortrait(2), 'cat-eye');
  const client = await artist.addRecord('clients', { name: 'Mei Tanaka' });
  await artist.addRecord('consultations', {
    clientId: client.id,
    status: 'draft',
    currentStep: 'capture',
  });
  await openApp(page, artist);
  await getButton(page, /^Continue: Lena/).scrollIntoViewIfNeeded();
  await capture('consultation-home');
  await getButton(page, /^Continue: Lena/).click();
  await capture('consultation-studio-analysis');
  await getButton(page, 'Next: try on').click();
  await getButton(page, 'Next: map').click();
  await getButton(page, 'Next: book').click();
  await capture('consultation-studio-book');
  await getButton(page, 'More actions').click();
  await capture('consultation-menu');
});
