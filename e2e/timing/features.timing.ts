import type { Page } from '@playwright/test';
import { getMedians, measureMedians, roundValues } from '../../scripts/timing';
import { expect, getButton, getText, openApp, openScreen, test } from '../fixtures';
import { getNextWeekDate } from '../support/booking';
import { measureCpuTime } from '../support/cpuTime';
import { createSampleStudio, type SampleStudio } from './sampleStudio';

const CLIENT_COUNTS = [100, 1000];
const REQUEST_ROUND_COUNT = 30;
const APP_START_COUNT = 5;

type Timings = Record<string, number>;

function measureRequests(sample: SampleStudio): Promise<Timings> {
  const { artist, studio, service, photo, analysis, clientId, look, appointmentId } = sample;
  const slotQuery = `serviceId=${service.id}&from=${getNextWeekDate(0)}&to=${getNextWeekDate(6)}`;
  return measureMedians(
    {
      'save a client': () => artist.put(`/clients/${clientId}`, { name: 'Client 0' }),
      'save a look': () => artist.put(`/looks/${look.id}`, { ...look, updatedAt: new Date() }),
      'analyse a photo': () => artist.request('POST', '/analyses', { photoId: photo.id }),
      'rank again': () => artist.request('PATCH', `/analyses/${analysis.id}`, { answers: {} }),
      'all styles': () => artist.request('GET', `/analyses/${analysis.id}/styles`),
      'a week of slots': () => artist.request('GET', `/slots?${slotQuery}`),
      'change an appointment': () =>
        artist.request('PATCH', `/appointments/${appointmentId}`, { notes: 'Note' }),
      'studio page': async () => (await fetch(studio.url)).text(),
    },
    REQUEST_ROUND_COUNT,
  );
}

async function measureScreens(page: Page, sample: SampleStudio): Promise<Timings> {
  const { photo, analysis, clientId, mapId, appointmentId } = sample;
  const analysisId = analysis.id;
  const timings: Timings = {};

  /** expectedText shows that the screen opened with its content. */
  async function measureScreen(
    name: string,
    expectedText: string | RegExp,
    open: () => Promise<void>,
  ) {
    timings[name] = await measureCpuTime(page, open);
    await expect(getText(page, expectedText).first()).toBeVisible();
  }

  await openApp(page, sample.artist);
  await getButton(page, 'See all looks').waitFor();
  await page.waitForLoadState('networkidle');
  await measureScreen('Clients', 'Client 1', () => openScreen(page, 'Main', { screen: 'Clients' }));
  await measureScreen('Calendar', 'Availability', () =>
    openScreen(page, 'Main', { screen: 'Calendar' }),
  );
  await measureScreen('Client detail', 'Overview', () =>
    openScreen(page, 'ClientDetail', { clientId }),
  );
  await measureScreen('Analysis', /% match/, () =>
    openScreen(page, 'Analysis', { photoId: photo.id, analysisId }),
  );
  await measureScreen('Try-on', 'Best match', () => openScreen(page, 'TryOn', { analysisId }));
  await measureScreen('Map editor', /^Zone \d/, () => openScreen(page, 'MapEditor', { mapId }));
  await measureScreen('Booking', 'Pick a time', () => openScreen(page, 'Booking', { clientId }));
  await measureScreen('Appointment', 'Reschedule', () =>
    openScreen(page, 'Appointment', { appointmentId }),
  );
  await page.close();
  return timings;
}

test('features at a typical size and at ten times that', async ({ browser }) => {
  const requestRows: Record<string, Timings> = {};
  const screenRows: Record<string, Timings> = {};
  for (const clientCount of CLIENT_COUNTS) {
    const sample = await createSampleStudio(clientCount);
    const rounds = [];
    for (let round = 0; round < APP_START_COUNT; round += 1) {
      rounds.push(await measureScreens(await browser.newPage(), sample));
    }
    screenRows[`${clientCount} clients`] = roundValues(getMedians(rounds), 0);
    requestRows[`${clientCount} clients`] = roundValues(await measureRequests(sample), 1);
  }
  console.log(`Requests, median ms of ${REQUEST_ROUND_COUNT} rounds`);
  console.table(requestRows);
  console.log(`Opening a screen, median main-thread CPU ms of ${APP_START_COUNT} app starts`);
  console.table(screenRows);
});
