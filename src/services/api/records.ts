import type { AxiosInstance } from 'axios';
import type { MapTemplate, Style, SyncPage, User } from '../../types/api.generated';
import type { DeleteEdit, PutEdit, QueuedRecord } from '../../types/records';

export interface Catalogue {
  styles: Style[];
  templates: MapTemplate[];
}

export async function sendPut(
  api: AxiosInstance,
  { collection, id, record, mutationId }: PutEdit,
): Promise<QueuedRecord> {
  return (await api.put<QueuedRecord>(`/${collection}/${id}`, { ...record, mutationId })).data;
}

export async function sendDeletion(
  api: AxiosInstance,
  { collection, id, ifUnused }: Pick<DeleteEdit, 'collection' | 'id' | 'ifUnused'>,
) {
  await api.delete(`/${collection}/${id}`, { params: { ifUnused } });
}

export async function fetchSyncPage(api: AxiosInstance, cursor: number): Promise<SyncPage> {
  return (await api.get<SyncPage>('/sync', { params: { cursor } })).data;
}

export async function fetchCatalogue(api: AxiosInstance): Promise<Catalogue> {
  const [styles, templates] = await Promise.all([
    api.get<{ items: Style[] }>('/styles'),
    api.get<{ items: MapTemplate[] }>('/templates'),
  ]);
  return { styles: styles.data.items, templates: templates.data.items };
}

export async function fetchUser(api: AxiosInstance): Promise<User> {
  return (await api.get<User>('/account')).data;
}
