import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type {
  Appointment,
  AvailabilityInput,
  Service,
  Studio,
  StudioInput,
} from '../../src/types/api.generated';
import { createEmailAddress, type TestAccount } from './TestAccount';

interface StudioOptions {
  details?: Partial<StudioInput>;
  availability?: Partial<AvailabilityInput>;
}

export const STUDIO_TIME_ZONE = 'Europe/London';

export function addService(artist: TestAccount, name: string, durationMin: number, priceText = '') {
  return artist.put<Service>(`/services/${randomUUID()}`, { name, durationMin, priceText });
}

/** Publishes a studio with a 60-minute service, open on Mondays from 09:00 to 17:00. */
export async function publishStudio(artist: TestAccount, options: StudioOptions = {}) {
  await artist.put('/availability', {
    weekly: [{ weekday: 1, start: '09:00', end: '17:00' }],
    slotMinutes: 60,
    bufferMinutes: 0,
    timezone: STUDIO_TIME_ZONE,
    acceptingBookings: true,
    ...options.availability,
  });
  const service = await addService(artist, 'Classic full set', 60, '£65');
  const studio = await artist.put<Studio>('/studio', {
    slug: `maya-${randomUUID().slice(0, 8)}`,
    displayName: 'Maya Lash Studio',
    ...options.details,
  });
  return { studio, service };
}

export async function listAppointments(artist: TestAccount): Promise<Appointment[]> {
  return (await artist.request<{ items: Appointment[] }>('GET', '/appointments')).items;
}

/** Returns the visitor's address. */
export async function fillConsultation(page: Page, name = 'Priya Nair'): Promise<string> {
  const email = createEmailAddress('priya');
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('E-mail').fill(email);
  return email;
}

/** Chooses the picker's second day, which is never today and so has all its times. */
export async function chooseDay(page: Page): Promise<string> {
  const day = page.getByRole('radiogroup', { name: 'Day', exact: true }).getByRole('radio').nth(1);
  await day.check();
  return day.inputValue();
}

export function getTimeOption(page: Page, time: string) {
  return page.getByRole('radio', { name: time, exact: true });
}

export async function chooseTime(page: Page, time: string): Promise<void> {
  await chooseDay(page);
  await getTimeOption(page, time).check();
}

export function submitBooking(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Book this time' }).click();
}

/** Books 10:00 on the studio page, waits for the confirmation and returns the visitor's address. */
export async function bookOnPage(page: Page, { url }: Studio): Promise<string> {
  await page.goto(url);
  const email = await fillConsultation(page);
  await chooseTime(page, '10:00');
  await submitBooking(page);
  await page.waitForURL(/\/booking\//);
  return email;
}

export async function uploadEyePhoto(page: Page, jpeg: Buffer): Promise<void> {
  await page.getByRole('checkbox', { name: /I agree/ }).check();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add an eye photo' }).click();
  await (await fileChooser).setFiles({ name: 'eyes.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}
