import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import moment from 'moment-timezone';
import type { MapTemplate, Role, Session, SlotList, Studio } from '../src/types/api.generated';

const PASSWORD = 'lashline-dev';
const ARTIST = { email: 'maya@example.com', displayName: 'Maya Okafor', role: 'artist' } as const;
const DIY_USER = { email: 'isla@example.com', displayName: 'Isla Reid', role: 'diy' } as const;

const CLIENTS = [
  {
    name: 'Priya Nair',
    email: 'priya@example.com',
    phone: '07700 900418',
    notes: 'Likes a soft outer corner.',
    allergies: 'Sensitive to tape',
  },
  { name: 'Mei Tanaka', email: 'mei@example.com', notes: 'Wears glasses.' },
  { name: 'Amara Obi', phone: '07700 900731' },
];

/** Signs in, and signs up first when the account does not exist. */
async function openAccount(
  apiUrl: string,
  profile: { email: string; displayName: string; role: Role },
) {
  const credentials = { ...profile, password: PASSWORD };
  const { data } = await axios
    .post<Session>(`${apiUrl}/auth/login`, credentials)
    .catch(() => axios.post<Session>(`${apiUrl}/auth/signup`, credentials));
  return axios.create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${data.token}` } });
}

async function putRecord<Stored = { id: string }>(
  api: AxiosInstance,
  path: string,
  fields: object,
) {
  return (await api.put<Stored>(path, { ...fields, updatedAt: new Date().toISOString() })).data;
}

async function seedStudio(api: AxiosInstance): Promise<Studio> {
  await putRecord(api, '/availability', {
    weekly: [1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '18:00' })),
    slotMinutes: 60,
    bufferMinutes: 15,
    timezone: 'Europe/London',
    acceptingBookings: true,
  });
  const { id: serviceId } = await putRecord(api, `/services/${randomUUID()}`, {
    name: 'Volume full set',
    durationMin: 120,
    priceText: '£85',
  });
  await putRecord(api, `/services/${randomUUID()}`, {
    name: 'Refill',
    durationMin: 60,
    priceText: '£45',
  });

  const templates = (await api.get<{ items: MapTemplate[] }>('/templates')).data.items;
  for (const [index, client] of CLIENTS.entries()) {
    const { id: clientId } = await putRecord(api, `/clients/${randomUUID()}`, client);
    await putRecord(api, `/maps/${randomUUID()}`, { ...templates[index], clientId });
    const [from, to] = [index, index + 7].map((days) =>
      moment().add(days, 'days').format('YYYY-MM-DD'),
    );
    const { slots } = (await api.get<SlotList>('/slots', { params: { serviceId, from, to } })).data;
    await api.post('/appointments', { clientId, serviceId, start: slots[0]?.start });
  }

  return putRecord<Studio>(api, '/studio', {
    slug: 'maya-lashes',
    displayName: 'Maya Lash Studio',
    bio: 'Soft, custom-mapped sets in Hackney.',
    location: 'Hackney, London',
    bookingPolicy: "Please give 24 hours' notice to cancel or move a booking.",
  });
}

/** Creates the test logins and a sample studio through the API, unless they exist. */
export async function seedDevData(
  apiUrl: string,
): Promise<{ studioUrl: string; logins: string[] }> {
  await openAccount(apiUrl, DIY_USER);
  const api = await openAccount(apiUrl, ARTIST);
  const studio = await api.get<Studio>('/studio').then(
    ({ data }) => data,
    () => seedStudio(api),
  );
  return {
    studioUrl: studio.url,
    logins: [ARTIST, DIY_USER].map(({ email, role }) => `${email} / ${PASSWORD} (${role})`),
  };
}
