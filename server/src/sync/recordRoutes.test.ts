import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createClient,
  createLook,
  createLookFields,
  createMap,
  createPhoto,
  createZones,
  MAP_FIELDS,
  pullPage,
  sendEdit,
} from '../../test/records';
import { setUpTestServer } from '../../test/setUpTestServer';

const server = await setUpTestServer();
const artist = await server.signUp();
const otherArtist = await server.signUp();

function getTimeMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

describe('fields', () => {
  test("keeps a consultation's answers to the artist's own questions", async () => {
    const answers = { intensity: 'bold', occasion: 'Wedding', hasAllergies: false };

    const response = await sendEdit(artist, 'consultations', { status: 'draft', answers });

    expect(response.body.answers).toEqual(answers);
  });

  test.each([{ 'a\0b': 'text' }, { nested: { a: 1 } }])(
    'refuses the answers %j',
    async (answers) => {
      await sendEdit(artist, 'consultations', { status: 'draft', answers }).expect(400);
    },
  );

  test('gives the optional fields of a client their defaults', async () => {
    expect(await createClient(artist)).toMatchObject({
      email: null,
      phone: null,
      notes: '',
      allergies: '',
      patchTestDate: null,
      source: 'manual',
    });
  });

  test("stores a map's overlay preset, which defaults to standard", async () => {
    const maps = [await createMap(artist, { overlayAsset: 'manga' }), await createMap(artist)];
    expect(maps.map(({ overlayAsset }) => overlayAsset)).toEqual(['manga', 'standard']);
  });

  test('stores a name in any script and a phone number as written', async () => {
    const fields = { name: 'ليلى 田中 O’Brien', phone: '+44 (0)7700 900-418 ext. 2' };
    expect(await createClient(artist, fields)).toMatchObject(fields);
  });

  test('trims an e-mail address and converts it to lowercase', async () => {
    const client = await createClient(artist, { email: ' Priya@Example.COM ' });
    expect(client.email).toBe('priya@example.com');
  });

  test.each([
    ['email', 'priya at example'],
    ['name', '   '],
    ['notes', 'x'.repeat(2001)],
    ['patchTestDate', '2027-02-30'],
    ['updatedAt', 'yesterday'],
  ])('names the invalid field %s', async (field, value) => {
    const response = await sendEdit(artist, 'clients', { name: 'Priya', [field]: value });
    expect([response.status, response.body.field]).toEqual([400, field]);
  });

  test('ignores ownerId and source in the body', async () => {
    const client = await createClient(artist, { ownerId: otherArtist.user.id, source: 'studio' });
    expect(client).toMatchObject({ ownerId: artist.user.id, source: 'manual' });
  });

  test.each([
    [6, 200],
    [7, 400],
  ])('answers a clusters map of %i zones with %i', async (zoneCount, status) => {
    const fields = { ...MAP_FIELDS, method: 'clusters', zones: createZones(zoneCount) };
    await sendEdit(artist, 'maps', fields).expect(status);
  });
});

describe('conflicts', () => {
  test('answers an older edit with the newer record', async () => {
    const client = await createClient(artist, { notes: 'newer', updatedAt: getTimeMinutesAgo(5) });
    const olderEdit = { id: client.id, notes: 'older', updatedAt: getTimeMinutesAgo(10) };
    expect(await createClient(artist, olderEdit)).toEqual(client);
  });

  test('applies the later of two edits with the same updatedAt', async () => {
    const { id, updatedAt } = await createClient(artist, { updatedAt: getTimeMinutesAgo(5) });
    expect((await createClient(artist, { id, updatedAt, notes: 'later' })).notes).toBe('later');
  });

  test('keeps the tombstone when an edit is newer than the deletion', async () => {
    const { id } = await createClient(artist, { updatedAt: getTimeMinutesAgo(60) });
    await artist.api.delete(`/clients/${id}`).expect(204);

    await sendEdit(artist, 'clients', { id, name: 'Edited offline' }).expect(410);

    const { changes, deletions } = await pullPage(artist);
    expect(deletions).toContainEqual({ collection: 'clients', id });
    expect(changes.clients?.map((client) => client.id)).not.toContain(id);
  });

  test('refuses a creation that arrives after its deletion', async () => {
    const id = randomUUID();
    await artist.api.delete(`/clients/${id}`).expect(404);
    await sendEdit(artist, 'clients', { id, name: 'Delayed' }).expect(410);
  });

  test('accepts a repeated deletion', async () => {
    const { id } = await createMap(artist);
    await artist.api.delete(`/maps/${id}`).expect(204);
    await artist.api.delete(`/maps/${id}`).expect(204);
  });

  test('caps an edit stamped 2099 at the current time, so a later edit wins', async () => {
    const { id, updatedAt } = await createClient(artist, { updatedAt: '2099-01-01T00:00:00Z' });
    expect(Math.abs(Date.parse(updatedAt) - Date.now())).toBeLessThan(60_000);
    expect((await createClient(artist, { id, notes: 'later' })).notes).toBe('later');
  });

  test('applies a mutationId once', async () => {
    const edit = { id: randomUUID(), updatedAt: '2099-01-01T00:00:00Z', mutationId: randomUUID() };
    await createClient(artist, edit);
    const laterClient = await createClient(artist, { id: edit.id, notes: 'later' });
    expect(await createClient(artist, edit)).toEqual(laterClient);
  });
});

describe('references', () => {
  test('keeps a look whose map has been deleted', async () => {
    const [map, photo] = await Promise.all([createMap(artist), createPhoto(artist)]);
    await artist.api.delete(`/maps/${map.id}`).expect(204);
    expect(await createLook(artist, photo.id, { name: 'Doll', mapId: map.id })).toMatchObject({
      name: 'Doll',
      mapId: null,
    });
  });

  test('refuses a new photo of a deleted client, and then a look on that photo', async () => {
    const client = await createClient(artist);
    await artist.api.delete(`/clients/${client.id}`).expect(204);
    const photoId = randomUUID();
    const lookFields = await createLookFields(artist, photoId);
    const photoFields = { mediaId: lookFields.renderMediaId, width: 600, height: 800 };

    await sendEdit(artist, 'photos', { ...photoFields, id: photoId, clientId: client.id }).expect(
      410,
    );
    await sendEdit(artist, 'looks', lookFields).expect(410);
  });

  test('moves the photo to the client that a look is saved to', async () => {
    const [client, photo] = await Promise.all([createClient(artist), createPhoto(artist)]);
    await createLook(artist, photo.id, { clientId: client.id });
    expect((await artist.api.get(`/photos/${photo.id}`)).body.clientId).toBe(client.id);
  });

  test("answers 404 to reading, replacing and deleting another owner's record", async () => {
    const client = await createClient(artist);
    await otherArtist.api.get(`/clients/${client.id}`).expect(404);
    await otherArtist.api.delete(`/clients/${client.id}`).expect(404);
    await sendEdit(otherArtist, 'clients', { id: client.id, name: 'Replaced' }).expect(404);
    await artist.api.get(`/clients/${client.id}`).expect(200, client);
  });

  test("answers 404 to a reference to another owner's record", async () => {
    const client = await createClient(artist);
    await sendEdit(otherArtist, 'maps', { ...MAP_FIELDS, clientId: client.id }).expect(404);
  });
});

describe('DELETE /photos/:id', () => {
  test('with ifUnused deletes a photo that nothing refers to', async () => {
    const photo = await createPhoto(artist);

    await artist.api.delete(`/photos/${photo.id}?ifUnused=true`).expect(204);

    await artist.api.get(`/photos/${photo.id}`).expect(404);
  });

  test("with ifUnused keeps a look's photo and syncs it again", async () => {
    const photo = await createPhoto(artist);
    await createLook(artist, photo.id);
    const { cursor } = await pullPage(artist);

    await artist.api.delete(`/photos/${photo.id}?ifUnused=true`).expect(204);

    expect((await pullPage(artist, cursor)).changes).toEqual({ photos: [photo] });
  });

  test("with ifUnused keeps a consultation's photo", async () => {
    const { id: photoId } = await createPhoto(artist);
    await sendEdit(artist, 'consultations', { photoId, status: 'draft' }).expect(200);

    await artist.api.delete(`/photos/${photoId}?ifUnused=true`).expect(204);

    await artist.api.get(`/photos/${photoId}`).expect(200);
  });

  test("with ifUnused=false deletes a look's photo", async () => {
    const photo = await createPhoto(artist);
    await createLook(artist, photo.id);

    await artist.api.delete(`/photos/${photo.id}?ifUnused=false`).expect(204);

    await artist.api.get(`/photos/${photo.id}`).expect(404);
  });
});

describe('GET /sync', () => {
  test('delivers an edit that was made before the last pull and pushed after it', async () => {
    const { id } = await createClient(artist, { updatedAt: getTimeMinutesAgo(60) });
    await createClient(artist);
    const { cursor } = await pullPage(artist);

    const edit = { id, notes: 'offline', updatedAt: getTimeMinutesAgo(20) };
    const client = await createClient(artist, edit);

    expect((await pullPage(artist, cursor)).changes).toEqual({ clients: [client] });
  });

  test('is empty for an account without changes', async () => {
    await createClient(artist);
    expect(await pullPage(await server.signUp())).toEqual({
      cursor: 0,
      hasMore: false,
      changes: {},
      deletions: [],
    });
  });

  test('delivers every record once across pages', async () => {
    const account = await server.signUp();
    await server.pool.query(
      `INSERT INTO clients (id, owner_id, name)
       SELECT gen_random_uuid(), $1, 'Client' FROM generate_series(1, 1001)`,
      [account.user.id],
    );

    const firstPage = await pullPage(account);
    const secondPage = await pullPage(account, firstPage.cursor);

    const clients = [firstPage, secondPage].flatMap(({ changes }) => changes.clients ?? []);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([clients.length, new Set(clients.map(({ id }) => id)).size]).toEqual([1001, 1001]);
  });

  test('misses none of the writes that commit during the pulls', async () => {
    const account = await server.signUp();
    let isWriting = true;
    const writes = Promise.all(Array.from({ length: 30 }, () => createClient(account))).finally(
      () => (isWriting = false),
    );

    const pulledIds = new Set<string>();
    let cursor = 0;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const page = await pullPage(account, cursor);
      page.changes.clients?.forEach(({ id }) => pulledIds.add(id));
      cursor = page.cursor;
    }

    expect(pulledIds).toEqual(new Set((await writes).map(({ id }) => id)));
  });
});
