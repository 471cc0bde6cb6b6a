import { addFixedAnalysis } from '../../../../dev/inMemoryApi/fixedAnalysis';
import { InMemoryState } from '../../../../dev/inMemoryApi/state';
import { pollAnalysis } from './pollAnalysis';

const state = new InMemoryState();
const photo = state.addRecord('photos', { mediaId: 'media', width: 1200, height: 1600 });
const doneAnalysis = addFixedAnalysis(state, photo);
const pendingAnalysis = addFixedAnalysis(state, photo, { status: 'pending' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pending analysis is fetched every 2 s until it is done', async () => {
  const fetchLatest = jest
    .fn()
    .mockResolvedValueOnce(pendingAnalysis)
    .mockResolvedValue(doneAnalysis);

  const result = pollAnalysis(pendingAnalysis, fetchLatest, new AbortController().signal);
  await jest.advanceTimersByTimeAsync(3999);
  expect(fetchLatest).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(await result).toBe(doneAnalysis);
});

test('polling gives up after 60 s', async () => {
  const fetchLatest = jest.fn().mockResolvedValue(pendingAnalysis);
  const onFailure = jest.fn();

  pollAnalysis(pendingAnalysis, fetchLatest, new AbortController().signal).catch(onFailure);
  await jest.advanceTimersByTimeAsync(59_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onFailure).toHaveBeenCalledWith(new Error('The analysis is taking too long.'));
});

test('polling stops when it is aborted', async () => {
  const fetchLatest = jest.fn().mockResolvedValue(pendingAnalysis);
  const controller = new AbortController();

  void pollAnalysis(pendingAnalysis, fetchLatest, controller.signal);
  controller.abort();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetchLatest).not.toHaveBeenCalled();
});
