import { TemporaryDirectoryLock } from './TemporaryDirectoryLock';

const MILLISECONDS_PER_MINUTE = 60_000;

function createLock() {
  jest.useFakeTimers();
  return new TemporaryDirectoryLock({ getMonotonicTime: () => Date.now() });
}

async function canRunExclusive(lock) {
  let hasRun = false;
  await lock.runExclusiveIfIdle(async () => (hasRun = true));
  return hasRun;
}

test('an exclusive operation is skipped while the lock is held', async () => {
  const lock = createLock();

  await lock.acquireShared();

  expect(await canRunExclusive(lock)).toBe(false);
});

test.each([
  [9, false],
  [10, true],
])('%i minutes after the release, an exclusive operation runs: %s', async (minutes, expected) => {
  const lock = createLock();
  const releaseLock = await lock.acquireShared();

  releaseLock();
  jest.advanceTimersByTime(minutes * MILLISECONDS_PER_MINUTE);

  expect(await canRunExclusive(lock)).toBe(expected);
});

test('acquireShared waits for a running exclusive operation', async () => {
  const lock = createLock();
  const startTime = Date.now();
  lock.runExclusiveIfIdle(() => new Promise((resolve) => setTimeout(resolve, 500)));

  const acquisitionTime = lock.acquireShared().then(() => Date.now());
  await jest.runAllTimersAsync();

  expect(await acquisitionTime).toBe(startTime + 500);
});
