import { type AxiosAdapter, type AxiosProgressEvent, CanceledError } from 'axios';
import { createApiClient } from './client';
import { getErrorMessage } from './errors';
import { uploadMedia } from './uploads';

const TIMEOUT_MESSAGE = 'That took too long. Please try again.';

/** Starts an upload whose transport reports a progress fraction, or responds, at the given seconds. */
function startUpload(progressBySecond: Record<number, number>, responseSecond = 3600) {
  const adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const cancel = () => reject(new CanceledError());
      config.signal?.addEventListener?.('abort', cancel);
      if (config.timeout) setTimeout(cancel, config.timeout);
      for (const [second, progress] of Object.entries(progressBySecond)) {
        const event: AxiosProgressEvent = { progress, loaded: 0, bytes: 0, lengthComputable: true };
        setTimeout(() => config.onUploadProgress?.(event), Number(second) * 1000);
      }
      const response = { config, status: 201, statusText: '', headers: {}, data: {} };
      setTimeout(() => resolve(response), responseSecond * 1000);
    });
  const api = createApiClient({
    apiUrl: 'http://api.test',
    adapter,
    getToken: () => 'token',
    onUnauthorized() {},
    onReachabilityChange() {},
  });
  const upload = { result: 'pending' };
  uploadMedia(api, new FormData()).then(
    () => (upload.result = 'uploaded'),
    (error) => (upload.result = getErrorMessage(error)),
  );
  return upload;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('finishes a 90 s upload that keeps making progress', async () => {
  const upload = startUpload({ 10: 0.2, 20: 0.4, 30: 0.6, 40: 0.8, 50: 1 }, 90);
  await jest.advanceTimersByTimeAsync(90_000);
  expect(upload.result).toBe('uploaded');
});

test.each([
  ['15 s without a start', {}, 15],
  ['15 s without progress', { 10: 0.5 }, 25],
  ['60 s without a response', { 10: 1 }, 70],
])('times out after %s', async (_, progressBySecond, timeoutSecond) => {
  const upload = startUpload(progressBySecond);
  await jest.advanceTimersByTimeAsync(timeoutSecond * 1000 - 1);
  expect(upload.result).toBe('pending');
  await jest.advanceTimersByTimeAsync(1);
  expect(upload.result).toBe(TIMEOUT_MESSAGE);
});
