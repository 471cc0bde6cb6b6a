import type { AxiosInstance } from 'axios';
import { REQUEST_TIMEOUT_MS } from './client';

/** Progress counts the bytes handed to the socket, whose buffer a slow link must still drain. */
const RESPONSE_TIMEOUT_MS = 60_000;

/** Times out on inactivity instead of total duration, so that a slow upload can finish. */
export async function uploadMedia(api: AxiosInstance, formData: FormData): Promise<void> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(timeoutMs: number) {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimer(REQUEST_TIMEOUT_MS);
  try {
    await api.post('/media', formData, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress }) =>
        restartTimer(progress === 1 ? RESPONSE_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
    });
  } finally {
    clearTimeout(timer);
  }
}
