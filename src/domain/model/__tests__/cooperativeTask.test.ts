import { createCooperativeTask } from '@/domain/model/cooperativeTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function blockThread(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

test('visits every index once', async () => {
  const ranges = [];
  await createCooperativeTask().runChunks(5, (start, end) => ranges.push([start, end]), 2);
  expect(ranges).toEqual([
    [0, 2],
    [2, 4],
    [4, 5],
  ]);
});

test('waits for a timer after a slow chunk', async () => {
  const processChunk = jest.fn(() => blockThread(20));
  void createCooperativeTask().runChunks(2, processChunk, 1);
  await Promise.resolve();
  expect([processChunk.mock.calls.length, jest.getTimerCount()]).toEqual([1, 1]);
});

test('maps the progress of a stage into the whole task', async () => {
  const onProgress = jest.fn();
  const stage = createCooperativeTask({ onProgress }).getStage(0.5, 1);
  void stage.runChunks(2, () => blockThread(20), 1);
  await jest.runAllTimersAsync();
  expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
});

test('runs no further chunk after an abort', async () => {
  const controller = new AbortController();
  const processChunk = jest.fn(() => controller.abort());
  const task = createCooperativeTask({ signal: controller.signal });
  await expect(task.runChunks(9, processChunk, 1)).rejects.toThrow('aborted');
  expect(processChunk).toHaveBeenCalledTimes(1);
});
