import type { PublicAnalysis } from '../../types/api.generated';
import { RequestError, sendRequest } from './requests';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.9;
const POLL_INTERVAL_MS = 500;
const ANALYSIS_TIMEOUT_MS = 60_000;

/** Returns the file itself if the browser cannot decode it, as with HEIC outside Safari. */
export async function downscalePhoto(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return file;
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => {
    canvas.toBlob((blob) => resolve(blob ?? file), 'image/jpeg', JPEG_QUALITY);
  });
}

export async function uploadPhoto(apiUrl: string, photo: Blob): Promise<PublicAnalysis> {
  const body = new FormData();
  body.set('consent', 'true');
  body.set('file', photo, 'photo');
  const signal = AbortSignal.timeout(ANALYSIS_TIMEOUT_MS);
  return (await sendRequest(`${apiUrl}/analyses`, { method: 'POST', body, signal })).json();
}

export async function waitForAnalysis(token: string): Promise<PublicAnalysis> {
  const deadline = Date.now() + ANALYSIS_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const analysis: PublicAnalysis = await (await sendRequest(`/public/analyses/${token}`)).json();
    if (analysis.status !== 'pending') return analysis;
  }
  throw new RequestError('That took too long.');
}

export async function deletePhoto(token: string): Promise<void> {
  await sendRequest(`/public/analyses/${token}`, { method: 'DELETE' });
}
