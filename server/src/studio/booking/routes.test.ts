import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createClient } from '../../../test/records';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createOpenStudio, getFutureStart } from '../../../test/visitors';

const server = await setUpTestServer();

test('a new visitor becomes a client with a submitted consultation', async () => {
  const studio = await createOpenStudio(server);

  await studio.bookAsVisitor({
    name: ' Mei  Tanaka ',
    email: ' Mei@Example.com ',
    styleId: 'doll',
  });

  const [{ clientId, consultationId } = { clientId: '', consultationId: '' }] =
    await studio.listAppointments();
  expect(await studio.listRecords('clients')).toContainEqual(
    expect.objectContaining({
      id: clientId,
      name: 'Mei Tanaka',
      email: 'mei@example.com',
      source: 'studio',
    }),
  );
  expect(await studio.listRecords('consultations')).toMatchObject([
    { id: consultationId, clientId, styleId: 'doll', status: 'submitted' },
  ]);
});

test('a known address books the oldest such client and leaves the record unchanged', async () => {
  const studio = await createOpenStudio(server);
  await createClient(studio, { email: studio.clientEmail });
  const clients = await studio.listRecords('clients');

  await studio.bookAsVisitor({ email: studio.clientEmail.toUpperCase() });

  expect(await studio.listAppointments()).toMatchObject([{ clientId: studio.clientId }]);
  expect(await studio.listRecords('clients')).toEqual(clients);
});

test('a visitor who loses the slot does not become a client', async () => {
  const studio = await createOpenStudio(server);
  await studio.bookAsArtist(getFutureStart(10));

  const response = await studio.postBooking().expect(409);

  expect(response.body.message).toBe('That time was just taken—pick another.');
  expect(await studio.listRecords('clients')).toHaveLength(1);
});

test('a closed studio refuses a booking', async () => {
  const studio = await createOpenStudio(server, { acceptingBookings: false });

  const response = await studio.postBooking().expect(409);

  expect(response.body.message).toBe('Not taking bookings right now.');
});

test.each([
  ['email', { email: 'one@example.com,two@example.com' }],
  ['name', { name: '  ' }],
  ['styleId', { styleId: 'no-such-style' }],
])('a bad %s is refused by name', async (field, input) => {
  const response = await (await createOpenStudio(server)).postBooking(input).expect(400);

  expect(response.body.field).toBe(field);
});

describe('a repeated id', () => {
  const createInput = () => ({ id: randomUUID(), email: 'mei@example.com' });

  test('returns the same booking to the same visitor, even concurrently', async () => {
    const studio = await createOpenStudio(server);
    const input = createInput();

    const [first, second] = await Promise.all([
      studio.bookAsVisitor(input),
      studio.bookAsVisitor(input),
    ]);

    expect(second).toEqual(first);
    expect(await studio.listRecords('consultations')).toHaveLength(1);
  });

  test('is refused for another visitor', async () => {
    const studio = await createOpenStudio(server);
    const { id } = await studio.bookAsVisitor();

    const response = await studio.postBooking({ id }).expect(409);

    expect(response.body.code).toBe('id_in_use');
  });

  test('is refused at another studio', async () => {
    const input = createInput();
    await (await createOpenStudio(server)).bookAsVisitor(input);

    await (await createOpenStudio(server)).postBooking(input).expect(409);
  });

  test('does not reveal an appointment that the artist made', async () => {
    const studio = await createOpenStudio(server);
    const { id } = await studio.bookAsArtist(getFutureStart(10));

    await studio.postBooking({ id, name: 'Priya Nair', email: studio.clientEmail }).expect(409);
  });
});

describe('the booking token', () => {
  test('moves the booking to a listed time', async () => {
    const studio = await createOpenStudio(server);
    const { token } = await studio.bookAsVisitor();
    const start = getFutureStart(14);

    await server.api.patch(`/public/bookings/${token}`).send({ start }).expect(200);

    expect(await studio.listAppointments()).toMatchObject([{ start }]);
  });

  test('does not move the booking outside the hours', async () => {
    const { token } = await (await createOpenStudio(server)).bookAsVisitor();

    await server.api
      .patch(`/public/bookings/${token}`)
      .send({ start: getFutureStart(20) })
      .expect(409);
  });

  test('lists the booking’s own time as free', async () => {
    const { token, start, end } = await (await createOpenStudio(server)).bookAsVisitor();
    const date = start.slice(0, 10);

    const response = await server.api.get(
      `/public/bookings/${token}/slots?from=${date}&to=${date}`,
    );

    expect(response.body.slots).toContainEqual({ start, end });
  });

  test('cancels the booking', async () => {
    const studio = await createOpenStudio(server);
    const { token } = await studio.bookAsVisitor();

    await server.api.delete(`/public/bookings/${token}`).expect(200);

    expect(await studio.listAppointments()).toMatchObject([{ status: 'cancelled' }]);
  });

  test('does not cancel a booking that has passed', async () => {
    const studio = await createOpenStudio(server);
    const { id, token } = await studio.bookAsVisitor();
    await studio.patchAppointment(id, { start: getFutureStart(10, -1) }).expect(200);

    const response = await server.api.delete(`/public/bookings/${token}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_change' } });
  });

  test('does not open another booking', async () => {
    const studio = await createOpenStudio(server);
    const own = await studio.bookAsVisitor();
    const other = await studio.bookAsVisitor({ start: getFutureStart(12) });

    await server.api.get(`/public/bookings/${own.token.replace(own.id, other.id)}`).expect(404);
    await server.api.get(`/public/bookings/${other.id}`).expect(404);
  });
});
