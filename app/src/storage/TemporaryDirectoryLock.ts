import { Mutex } from 'async-mutex';
import type { Clock } from '../services/Clock';

/** On Android, the receiving app may still be reading a shared file after the share sheet closes. */
const MIN_IDLE_MILLISECONDS = 10 * 60 * 1_000;

/**
 * Keeps an automatic deletion, which empties the temporary directory, apart from the exports,
 * backups and restores that use the directory. Any number of those may hold the lock at once.
 */
export class TemporaryDirectoryLock {
  private readonly exclusiveMutex = new Mutex();
  private readonly clock: Clock;
  private holderCount = 0;
  private lastReleaseTime = -Infinity;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Waits for a running exclusive operation, and returns the function that releases the lock. */
  async acquireShared(): Promise<() => void> {
    this.holderCount += 1;
    await this.exclusiveMutex.waitForUnlock();
    return () => {
      this.holderCount -= 1;
      this.lastReleaseTime = this.clock.getMonotonicTime();
    };
  }

  /** Skips `operation` if the lock is held or was released recently. */
  async runExclusiveIfIdle(operation: () => Promise<void>): Promise<void> {
    const idleMilliseconds = this.clock.getMonotonicTime() - this.lastReleaseTime;
    if (this.holderCount === 0 && idleMilliseconds >= MIN_IDLE_MILLISECONDS) {
      await this.exclusiveMutex.runExclusive(operation);
    }
  }
}
