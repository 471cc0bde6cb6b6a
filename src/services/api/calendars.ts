import type { AxiosInstance } from 'axios';
import type { BusyBlock, CalendarConnections } from '../../types/api.generated';
import { getErrorStatus } from './errors';

export async function fetchCalendarConnections(api: AxiosInstance): Promise<CalendarConnections> {
  return (await api.get<CalendarConnections>('/calendars')).data;
}

export async function fetchBusyBlocks(
  api: AxiosInstance,
  params: { from: string; to: string },
): Promise<BusyBlock[]> {
  return (await api.get<{ items: BusyBlock[] }>('/calendars/busy-blocks', { params })).data.items;
}

/** Returns the URL of Google's consent page. */
export async function startGoogleAuthorization(api: AxiosInstance): Promise<string> {
  return (await api.post<{ authorizationUrl: string }>('/calendars/google')).data.authorizationUrl;
}

export async function completeGoogleAuthorization(
  api: AxiosInstance,
  result: { code: string; state: string },
): Promise<void> {
  await api.put('/calendars/google', result);
}

/** Does nothing unless Google is connected. */
export async function requestGoogleSync(api: AxiosInstance): Promise<void> {
  await api.post('/calendars/google/sync');
}

export async function deleteGoogleConnection(api: AxiosInstance): Promise<void> {
  await api.delete('/calendars/google');
}

export async function putDeviceBusyBlocks(
  api: AxiosInstance,
  connectionId: string,
  busyBlocks: BusyBlock[],
): Promise<void> {
  await api.put(`/calendars/devices/${connectionId}`, { busyBlocks });
}

/** Also succeeds when the connection is already gone. */
export async function deleteDeviceConnection(
  api: AxiosInstance,
  connectionId: string,
): Promise<void> {
  try {
    await api.delete(`/calendars/devices/${connectionId}`);
  } catch (error) {
    if (getErrorStatus(error) !== 404) throw error;
  }
}
