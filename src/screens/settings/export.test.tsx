import { act, screen } from '@testing-library/react-native';
import { createTestDeviceServices } from '../../../dev/device/testDeviceServices';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';
import { ApiRefusal } from '../../../dev/inMemoryApi';
import type { DownloadRequest } from '../../services/device/DeviceServices';

/** Renders the app with downloads that stay pending until the test rejects them. */
async function renderWithSlowDownloads() {
  const downloads: (DownloadRequest & { reject(error: Error): void })[] = [];
  const services = createTestDeviceServices();
  services.sharing.shareDownload = (request) =>
    new Promise((_resolve, reject) => downloads.push({ ...request, reject }));
  return { ...(await renderApp({ services })), downloads };
}

async function startExport() {
  await openScreen('Main', { screen: 'Settings' });
  await pressControl(/^Export everything/);
}

test('a slow export shows how much has arrived', async () => {
  const { downloads } = await renderWithSlowDownloads();
  await startExport();

  await act(async () => downloads[0]?.onProgress?.(2_400_000));

  expect(screen.getByText('2.4 MB downloaded')).toBeOnTheScreen();
});

test('cancelling an export aborts its download', async () => {
  const { downloads } = await renderWithSlowDownloads();
  await startExport();

  await pressControl(/^Cancel export/);

  expect(downloads[0]?.signal?.aborted).toBe(true);
});

test('an interrupted export says so and can be started again', async () => {
  const { downloads } = await renderWithSlowDownloads();
  await startExport();

  await act(async () => downloads[0]?.reject(new Error('The read timed out')));

  expect(await screen.findByText(/^The export didn't finish/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Export everything/)).toBeEnabled();
});

test('an export that would miss unsent changes asks first', async () => {
  const { api, downloads } = await renderWithSlowDownloads();
  api.handlers['PUT /clients/{id}'] = () => {
    throw new ApiRefusal(503, 'unavailable', 'Try again later.');
  };
  await openScreen('ClientForm');
  await fillField('Name', 'Priya Nair');
  await pressControl(/^(Save|Add) client/);

  await startExport();

  expect(await screen.findByText('Export without unsent changes?')).toBeOnTheScreen();
  expect(downloads).toEqual([]);
});
