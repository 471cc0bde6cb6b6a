import { describe, expect, test } from 'vitest';
import { createLook, createPhoto, pullPage } from '../../test/records';
import { setUpTestServer } from '../../test/setUpTestServer';
import { createOpenStudio } from '../../test/visitors';

const server = await setUpTestServer();

describe('the slug', () => {
  test('of another studio is refused', async () => {
    const [first, second] = [await createOpenStudio(server), await createOpenStudio(server)];

    const response = await second.putStudio({ slug: first.slug }).expect(409);

    expect(response.body).toMatchObject({ code: 'slug_taken', field: 'slug' });
  });

  test('is available to its owner and to nobody else', async () => {
    const owner = await createOpenStudio(server);
    const path = `/studio/slug-availability?slug=${owner.slug}`;

    await owner.api.get(path).expect(200, { isAvailable: true });
    await (await server.signUp()).api.get(path).expect(200, { isAvailable: false });
  });

  test('is found in any case', async () => {
    const { slug } = await createOpenStudio(server);

    const response = await server.api.get(`/public/studio/${slug.toUpperCase()}`).expect(200);

    expect(response.body.slug).toBe(slug);
  });
});

test('an older edit of the studio loses', async () => {
  const studio = await createOpenStudio(server);
  await studio.putStudio({ bio: 'Newer' }).expect(200);

  const response = await studio.putStudio({ bio: 'Older', updatedAt: '2020-01-01T00:00:00Z' });

  expect(response.body.bio).toBe('Newer');
});

test('a studio is closed while its owner has the DIY role', async () => {
  const studio = await createOpenStudio(server);

  await studio.api.patch('/account').send({ role: 'diy' }).expect(200);

  const response = await server.api.get(`/public/studio/${studio.slug}`).expect(200);
  expect(response.body.acceptingBookings).toBe(false);
});

describe('the showcase', () => {
  async function publishLook() {
    const studio = await createOpenStudio(server);
    const photo = await createPhoto(studio, { clientId: studio.clientId });
    const look = await createLook(studio, photo.id, { name: 'Priya’s wedding', styleId: 'doll' });
    await studio.putStudio({ showcaseLookIds: [look.id] }).expect(200);
    const getImageUrl = (mediaId: string) => `/public/studio/${studio.slug}/showcase/${mediaId}`;
    const getShowcase = async () =>
      (await server.api.get(`/public/studio/${studio.slug}`).expect(200)).body.showcase;
    return { studio, photo, look, getImageUrl, getShowcase };
  }

  test('names a look by its style, not by its own name', async () => {
    const { look, getImageUrl, getShowcase } = await publishLook();

    expect(await getShowcase()).toEqual([
      { name: 'Doll', imageUrl: getImageUrl(look.renderMediaId) },
    ]);
  });

  test('serves the rendered crop but not the photo', async () => {
    const { look, photo, getImageUrl } = await publishLook();

    await server.api
      .get(getImageUrl(look.renderMediaId))
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
    await server.api.get(getImageUrl(photo.mediaId)).expect(404);
  });

  test("answers a link preview's HEAD request", async () => {
    const { look, getImageUrl } = await publishLook();

    await server.api
      .head(getImageUrl(look.renderMediaId))
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
  });

  test('keeps the confirmed image when the look is edited', async () => {
    const { studio, photo, look, getImageUrl } = await publishLook();

    const editedLook = await createLook(studio, photo.id, { id: look.id });
    await studio.putStudio({ showcaseLookIds: [look.id] }).expect(200);

    await server.api.get(getImageUrl(look.renderMediaId)).expect(200);
    await server.api.get(getImageUrl(editedLook.renderMediaId)).expect(404);
  });

  test('keeps the given order', async () => {
    const { studio, photo, look } = await publishLook();
    const showcaseLookIds = [(await createLook(studio, photo.id)).id, look.id];

    const response = await studio.putStudio({ showcaseLookIds }).expect(200);

    expect(response.body.showcaseLookIds).toEqual(showcaseLookIds);
  });

  test('loses a deleted look, on the phone too', async () => {
    const { studio, look, getShowcase } = await publishLook();
    const { cursor } = await pullPage(studio);

    await studio.api.delete(`/looks/${look.id}`).expect(204);

    expect(await getShowcase()).toEqual([]);
    expect((await pullPage(studio, cursor)).changes.studio).toMatchObject([
      { showcaseLookIds: [] },
    ]);
  });

  test('loses the looks of a deleted client, with their images', async () => {
    const { studio, look, getImageUrl } = await publishLook();

    await studio.api.delete(`/clients/${studio.clientId}`).expect(204);

    await server.api.get(getImageUrl(look.renderMediaId)).expect(404);
    await studio.api.get(`/media/${look.renderMediaId}`).expect(404);
  });

  test('does not block the deletion of the account', async () => {
    const { studio } = await publishLook();

    await studio.api.delete('/account').expect(204);

    await server.api.get(`/public/studio/${studio.slug}`).expect(404);
  });

  test('refuses another artist’s look', async () => {
    const { look } = await publishLook();

    await (await createOpenStudio(server)).putStudio({ showcaseLookIds: [look.id] }).expect(404);
  });
});
