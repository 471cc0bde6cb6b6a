import type { Consultation, LashMap, Look } from '../src/types/api.generated';
import {
  createEmailAddress,
  expect,
  getButton,
  getText,
  loadPortrait,
  openApp,
  test,
  waitForMail,
} from './fixtures';
import { setCameraPhoto } from './previewDevice';
import {
  bookAsVisitor,
  chooseFirstFreeTime,
  getStepTab,
  publishDailyStudio,
} from './support/consultation';
import { listAppointments } from './support/studio';

test('a consultation survives a restart and ends in a linked, confirmed appointment', async ({
  page,
  artist,
}) => {
  const email = createEmailAddress('priya');
  const client = await artist.addRecord('clients', { name: 'Priya Nair', email });
  await publishDailyStudio(artist);
  await openApp(page, artist);
  await setCameraPhoto(page, await loadPortrait());

  await getButton(page, 'Consultation').click();
  await getButton(page, 'Priya Nair').click();
  await getButton(page, 'Next: photo').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Next: try on').click();
  // An edit is in the phone's storage before it is sent.
  const draftRequest = page.waitForRequest((request) =>
    Boolean(request.postData()?.includes('"currentStep":"map"')),
  );
  await getButton(page, 'Next: map').click();
  await draftRequest;

  await openApp(page, artist);
  await getButton(page, /^Resume: Priya Nair/).click();
  await expect(getStepTab(page, 'Map')).toHaveAttribute('aria-selected', 'true');
  await getButton(page, 'Next: book').click();
  await chooseFirstFreeTime(page);
  await getButton(page, 'Book this time').click();

  await expect(getText(page, 'All booked')).toBeVisible();
  const [appointment] = await listAppointments(artist);
  expect(appointment).toMatchObject({ status: 'confirmed', clientId: client.id });
  const look = await artist.request<Look>('GET', `/looks/${appointment?.lookId}`);
  const map = await artist.request<LashMap>('GET', `/maps/${appointment?.mapId}`);
  expect(map).toMatchObject({ clientId: client.id, zones: look.drawing?.design.zones });
  await expect
    .poll(() =>
      artist.request<Consultation>('GET', `/consultations/${appointment?.consultationId}`),
    )
    .toMatchObject({ status: 'complete', analysisId: expect.any(String), lookId: look.id });
  await waitForMail(email, /confirmed/i);
});

test("a studio booking's consultation continues with the visitor's photo and style", async ({
  page,
  artist,
}) => {
  await bookAsVisitor(page, artist, await loadPortrait(), 'cat-eye');
  await openApp(page, artist);

  await getButton(page, /^Continue: Lena Fischer/).click();
  await expect(getText(page, /Asked for: Cat-eye · Bold/)).toBeVisible();
  await getButton(page, 'Next: try on').click();
  await getButton(page, 'Next: map').click();
  await getButton(page, 'Next: book').click();
  await getButton(page, 'Add to appointment').click();

  await expect(getText(page, 'All booked')).toBeVisible();
  const appointments = await listAppointments(artist);
  expect(appointments).toMatchObject([{ source: 'studio', mapId: expect.any(String) }]);
  const look = await artist.request<Look>('GET', `/looks/${appointments[0]?.lookId}`);
  expect(look.styleId).toBe('cat-eye');
});
