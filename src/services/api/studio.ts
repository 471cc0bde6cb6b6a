import type { AxiosInstance } from 'axios';
import type { Service, ServiceInput, Studio, StudioInput } from '../../types/api.generated';

export async function putStudio(api: AxiosInstance, input: StudioInput) {
  return (await api.put<Studio>('/studio', input)).data;
}

export async function checkSlugAvailable(api: AxiosInstance, slug: string): Promise<boolean> {
  const response = await api.get<{ isAvailable: boolean }>('/studio/slug-availability', {
    params: { slug },
  });
  return response.data.isAvailable;
}

export async function putService(api: AxiosInstance, id: string, input: ServiceInput) {
  return (await api.put<Service>(`/services/${id}`, input)).data;
}
