import type { AxiosInstance } from 'axios';
import type { Analysis, operations, StyleFit } from '../../types/api.generated';

export type AnalysisRequest =
  operations['createAnalysis']['requestBody']['content']['application/json'];
export type AnalysisChanges =
  operations['updateAnalysis']['requestBody']['content']['application/json'];

/** Repeating a request with the same id returns the same analysis. */
export async function createAnalysis(
  api: AxiosInstance,
  request: AnalysisRequest,
): Promise<Analysis> {
  return (await api.post<Analysis>('/analyses', request)).data;
}

export async function fetchAnalysis(api: AxiosInstance, id: string): Promise<Analysis> {
  return (await api.get<Analysis>(`/analyses/${id}`)).data;
}

export async function updateAnalysis(
  api: AxiosInstance,
  id: string,
  changes: AnalysisChanges,
): Promise<Analysis> {
  return (await api.patch<Analysis>(`/analyses/${id}`, changes)).data;
}

export async function fetchStyleFits(api: AxiosInstance, id: string): Promise<StyleFit[]> {
  return (await api.get<{ items: StyleFit[] }>(`/analyses/${id}/styles`)).data.items;
}
