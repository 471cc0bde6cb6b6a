import { IDENTITY_TRANSFORMS } from '@lashline/lash-geometry';
import type { Look, PublicAnalysis, Studio, StudioInput } from '../../src/types/api.generated';
import { API_URL, expect, loadPortrait, type TestAccount } from '../fixtures';
import { addService, publishStudio } from '../support/studio';

const SAMPLE_DETAILS = {
  location: '14 Mare Street, Hackney',
  bio: 'Soft, custom-mapped sets that grow out beautifully. Eight years behind the tweezers.',
  bookingPolicy:
    'New clients need a patch test 48 hours before. Please give a day’s notice to cancel.',
};

export const LONG_DETAILS = {
  displayName: 'Alexandria Featherstonehaugh-Montgomery Lash & Brow Atelier',
  location: 'Second floor, The Old Chocolate Factory, 148–152 Kingsland High Street, London E8 2NS',
};

/** Saves a look whose image the studio page drew on a portrait. */
async function addLook(artist: TestAccount, { slug }: Studio, index: number): Promise<Look> {
  const portrait = await loadPortrait(index);
  const body = new FormData();
  body.set('consent', 'true');
  body.set('file', new Blob([new Uint8Array(portrait)]), 'photo.jpg');
  const { token } = await artist.request<PublicAnalysis>(
    'POST',
    `/public/studio/${slug}/analyses`,
    body,
  );
  const getAnalysis = () => artist.request<PublicAnalysis>('GET', `/public/analyses/${token}`);
  await expect.poll(getAnalysis).toMatchObject({ status: 'done' });
  const recommendation = (await getAnalysis()).recommendations[index % 3];
  const image = await (await fetch(API_URL + recommendation?.imageUrl)).arrayBuffer();
  return artist.addRecord('looks', {
    name: recommendation?.name,
    styleId: recommendation?.styleId,
    photoId: (await artist.addPhoto(portrait)).id,
    renderMediaId: (await artist.uploadMedia(Buffer.from(image))).mediaId,
    transform: IDENTITY_TRANSFORMS,
  });
}

/** Publishes a studio with three services and five looks, three of them in its showcase. */
export async function publishSampleStudio(artist: TestAccount, details: Partial<StudioInput> = {}) {
  const { studio } = await publishStudio(artist, {
    details: { ...SAMPLE_DETAILS, ...details },
    availability: {
      weekly: [1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '18:00' })),
    },
  });
  await addService(artist, 'Volume full set', 120, '£85');
  await addService(artist, 'Hybrid infill, within three weeks of your last set', 75, 'From £45');
  const looks = await Promise.all([0, 1, 2, 3, 4].map((index) => addLook(artist, studio, index)));
  const showcaseLookIds = looks.slice(0, 3).map(({ id }) => id);
  return artist.put<Studio>('/studio', { ...studio, showcaseLookIds });
}
