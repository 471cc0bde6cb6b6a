import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createInMemoryApi } from '../../../dev/inMemoryApi';
import { fillField, openScreen, pressControl, renderApp } from '../../../tests/renderApp';

/** An API that leaves its first PUT unanswered until the request's own timeout. */
function createStallingApi() {
  const api = createInMemoryApi();
  const sendRequest = api.adapter;
  let putCount = 0;
  api.adapter = (config) => {
    if (config.method !== 'put' || ++putCount > 1) return sendRequest(config);
    const error = new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
    return new Promise((_, reject) => setTimeout(() => reject(error), config.timeout));
  };
  return api;
}

afterEach(() => jest.useRealTimers());

test('reports a timeout after 15 s, and Retry sends the edit', async () => {
  const { api } = await renderApp({ api: createStallingApi() });
  await openScreen('ClientForm');
  await fillField('Name', 'Noor');
  jest.useFakeTimers();
  await pressControl('Save client');
  await pressControl('Back');

  await act(() => jest.advanceTimersByTimeAsync(14_000));
  expect(screen.queryByText("Couldn't sync")).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await pressControl("Couldn't sync");
  expect(screen.getByText('That took too long. Please try again.')).toBeOnTheScreen();
  await pressControl('Retry');

  expect(api.state.listRecords('clients')).toMatchObject([{ name: 'Noor' }]);
});
