import type { Page } from '@playwright/test';
import type { AvailabilityInput, PublicAnalysis } from '../../src/types/api.generated';
import { addDays, convertToTimestamp, getToday } from '../../src/utils/dateTime';
import { API_URL } from './addresses';
import { publishStudio, STUDIO_TIME_ZONE } from './studio';
import { createEmailAddress, type TestAccount } from './TestAccount';

const EVERY_DAY: AvailabilityInput['weekly'] = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '09:00',
  end: '17:00',
}));

export function publishDailyStudio(artist: TestAccount) {
  return publishStudio(artist, { availability: { weekly: EVERY_DAY } });
}

export function getTomorrowAt(time: string): string {
  return convertToTimestamp(addDays(getToday(STUDIO_TIME_ZONE), 1), time, STUDIO_TIME_ZONE);
}

export function getStepTab(page: Page, label: string) {
  return page.getByRole('tab', { name: new RegExp(`^Step \\d: ${label}$`) });
}

export function chooseFirstFreeTime(page: Page): Promise<void> {
  return page.getByRole('radiogroup', { name: 'Free times' }).getByRole('radio').first().click();
}

/** Books through the public API as Lena Fischer, with a photo, answers and styleId. */
export async function bookAsVisitor(
  page: Page,
  artist: TestAccount,
  jpeg: Buffer,
  styleId: string,
) {
  const { studio, service } = await publishDailyStudio(artist);
  const studioUrl = `${API_URL}/public/studio/${studio.slug}`;
  const analysisResponse = await page.request.post(`${studioUrl}/analyses`, {
    failOnStatusCode: true,
    multipart: {
      consent: 'true',
      file: { name: 'eyes.jpg', mimeType: 'image/jpeg', buffer: jpeg },
    },
  });
  const { token: analysisToken }: PublicAnalysis = await analysisResponse.json();
  await page.request.post(`${studioUrl}/bookings`, {
    failOnStatusCode: true,
    data: {
      serviceId: service.id,
      start: getTomorrowAt('14:00'),
      name: 'Lena Fischer',
      email: createEmailAddress('lena'),
      answers: { intensity: 'bold', wearsGlasses: true },
      styleId,
      analysisToken,
    },
  });
}
