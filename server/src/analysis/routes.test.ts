import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createEyeAnalysis } from '../../test/eyeAnalyses';
import { createClient, createPhoto } from '../../test/records';
import { setUpTestServer } from '../../test/setUpTestServer';
import { STYLES } from '../catalogue/styles';
import type { Analysis, StyleFit } from '../types/api.generated';
import type { EyeAnalysis, EyeAnalyzer } from '../types/eyeAnalyzer';
import { failStaleAnalyses } from './jobs';
import { insertAnalysis } from './queries';
import { MAX_QUEUED_ANALYSIS_COUNT } from './queueLimit';

const analyzePhoto = vi.fn<EyeAnalyzer['analyzePhoto']>();
const serverOptions = {
  eyeAnalyzer: { analyzePhoto, close: async () => {} },
  logger: pino({ level: 'silent' }),
};
const server = await setUpTestServer(serverOptions);
const artist = await server.signUp();

beforeEach(() => {
  analyzePhoto.mockReset().mockResolvedValue(createEyeAnalysis('round'));
});

async function postAnalysis(fields: object = {}): Promise<Analysis> {
  const body = { photoId: (await createPhoto(artist)).id, ...fields };
  return (await artist.api.post('/analyses').send(body).expect(201)).body;
}

async function patchAnalysis({ id }: Analysis, changes: object): Promise<Analysis> {
  return (await artist.api.patch(`/analyses/${id}`).send(changes).expect(200)).body;
}

async function getAnalysis(id: string): Promise<Analysis> {
  return (await artist.api.get(`/analyses/${id}`).expect(200)).body;
}

describe('POST /analyses', () => {
  test('answers with the shape and three recommendations', async () => {
    const analysis = await postAnalysis();

    expect(analysis).toMatchObject({ status: 'done', eyeShape: 'round', error: null });
    expect(analysis.recommendations).toHaveLength(3);
  });

  test('passes the side of a close-up to the model', async () => {
    await postAnalysis({ eyeSide: 'right' });

    expect(analyzePhoto).toHaveBeenCalledWith(expect.any(String), 'right');
  });

  test("takes the photo's client", async () => {
    const { id: clientId } = await createClient(artist);

    const analysis = await postAnalysis({ photoId: (await createPhoto(artist, { clientId })).id });

    expect(analysis.clientId).toBe(clientId);
  });

  test('fails with the no-eye message when the model finds no eye', async () => {
    analyzePhoto.mockResolvedValue(null);

    expect(await postAnalysis()).toMatchObject({
      status: 'failed',
      error: 'No eye found—use a front-facing, well-lit photo.',
    });
  });

  test('ends as failed when the model throws', async () => {
    analyzePhoto.mockRejectedValue(new Error('The worker exited'));

    expect(await postAnalysis()).toMatchObject({
      status: 'failed',
      error: "We couldn't analyse this photo. Please try again.",
    });
  });

  test('answers pending for a slow job, which then ranks with the latest answers', async () => {
    let finishModel = (_result: EyeAnalysis) => {};
    analyzePhoto.mockReturnValue(new Promise((resolve) => (finishModel = resolve)));

    const analysis = await postAnalysis();
    expect(analysis.status).toBe('pending');
    await patchAnalysis(analysis, { answers: { method: 'clusters' } });
    finishModel(createEyeAnalysis());

    await expect
      .poll(async () => (await getAnalysis(analysis.id)).recommendations[0]?.zones.length, {
        timeout: 10_000,
      })
      .toBe(5);
  });

  test('runs the model once for concurrent requests with the same id', async () => {
    const body = { id: randomUUID(), photoId: (await createPhoto(artist)).id };

    const [first, second] = await Promise.all([postAnalysis(body), postAnalysis(body)]);

    expect(second).toEqual(first);
    expect(analyzePhoto).toHaveBeenCalledOnce();
  });

  test('refuses an id that belongs to another photo', async () => {
    const { id } = await postAnalysis();
    const photoId = (await createPhoto(artist)).id;

    await artist.api.post('/analyses').send({ id, photoId }).expect(409);
  });

  test("answers 404 for another owner's photo", async () => {
    const photoId = (await createPhoto(await server.signUp())).id;

    await artist.api.post('/analyses').send({ photoId }).expect(404);
  });

  test('refuses with a retry message while the queue is full', async ({ onTestFinished }) => {
    const { id: photoId } = await createPhoto(artist);
    for (let index = 0; index < MAX_QUEUED_ANALYSIS_COUNT; index += 1) {
      await insertAnalysis(server.pool, artist.user.id, { id: randomUUID(), photoId, answers: {} });
    }
    onTestFinished(async () => {
      await artist.api.delete(`/photos/${photoId}`).expect(204);
    });

    const response = await artist.api
      .post('/analyses')
      .send({ photoId: (await createPhoto(artist)).id });

    expect(response.status).toBe(503);
    expect(response.body.message).toContain('Try again in a minute.');
  });
});

describe('with a limit of one analysis an hour', async () => {
  const limitedServer = await setUpTestServer({
    ...serverOptions,
    config: { rateLimitMultiplier: 0.001 },
  });

  test('the second analysis is refused', async () => {
    const account = await limitedServer.signUp();
    const body = { photoId: (await createPhoto(account)).id };

    await account.api.post('/analyses').send(body).expect(201);
    await account.api.post('/analyses').send(body).expect(429);
  });
});

describe('an analysis that lost its job', () => {
  test.each([
    ['10 minutes', 'failed'],
    ['10 seconds', 'pending'],
  ])('after %s is %s', async (age, expectedStatus) => {
    const id = randomUUID();
    const photoId = (await createPhoto(artist)).id;
    await insertAnalysis(server.pool, artist.user.id, { id, photoId, answers: {} });
    await server.pool.query('UPDATE analyses SET created_at = now() - $1::interval WHERE id = $2', [
      age,
      id,
    ]);

    await failStaleAnalyses(server.pool);

    expect((await getAnalysis(id)).status).toBe(expectedStatus);
  });
});

describe('PATCH /analyses/:id', () => {
  test('a corrected shape ranks again without running the model', async () => {
    const analysis = await postAnalysis();

    const corrected = await patchAnalysis(analysis, { eyeShape: 'wide-set' });

    expect(corrected).toMatchObject({ eyeShape: 'wide-set', detectedEyeShape: 'round' });
    expect(corrected.recommendations[0]?.reason).toContain('wide-set');
    expect(analyzePhoto).toHaveBeenCalledOnce();
  });

  test('choosing the detected shape again restores the first result', async () => {
    const analysis = await postAnalysis();
    await patchAnalysis(analysis, { eyeShape: 'hooded' });

    const restored = await patchAnalysis(analysis, { eyeShape: 'round' });

    expect(restored).toEqual({ ...analysis, updatedAt: restored.updatedAt });
  });

  test('new answers keep a corrected shape', async () => {
    const analysis = await patchAnalysis(await postAnalysis(), { eyeShape: 'hooded' });

    const updated = await patchAnalysis(analysis, { answers: { intensity: 'bold' } });

    expect(updated).toMatchObject({ eyeShape: 'hooded', answers: { intensity: 'bold' } });
  });

  test('saving to a client moves the photo too', async () => {
    const { id: clientId } = await createClient(artist);

    const { photoId } = await patchAnalysis(await postAnalysis(), { clientId });

    expect((await artist.api.get(`/photos/${photoId}`)).body.clientId).toBe(clientId);
  });

  test("answers 404 for another owner's client", async () => {
    const { id: clientId } = await createClient(await server.signUp());
    const { id } = await postAnalysis();

    await artist.api.patch(`/analyses/${id}`).send({ clientId }).expect(404);
  });

  test('refuses a shape for a failed analysis', async () => {
    analyzePhoto.mockResolvedValue(null);
    const { id } = await postAnalysis();

    await artist.api.patch(`/analyses/${id}`).send({ eyeShape: 'round' }).expect(409);
  });
});

test('GET /analyses/:id/styles lists the catalogue, starting with the recommendations', async () => {
  const analysis = await patchAnalysis(await postAnalysis(), { eyeShape: 'monolid' });

  const response = await artist.api.get(`/analyses/${analysis.id}/styles`).expect(200);

  const fits: StyleFit[] = response.body.items;
  expect(fits).toHaveLength(STYLES.length);
  expect(fits.slice(0, 3)).toMatchObject(analysis.recommendations);
});

test('a deleted analysis is gone', async () => {
  const { id } = await postAnalysis();

  await artist.api.delete(`/analyses/${id}`).expect(204);

  await artist.api.get(`/analyses/${id}`).expect(404);
});

test.each(['/styles', '/templates'])('GET %s conforms to the contract', async (route) => {
  const response = await artist.api.get(route).expect(200);

  expect(response.body.items.length).toBeGreaterThanOrEqual(18);
});
