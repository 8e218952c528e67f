import { chunk } from 'es-toolkit';
import type { TaskControl } from './useCancellableTask';

const PAGE_SIZE = 500;

/** Returns the control of a step that covers the fractions from `start` to `end` of the task. */
export function createStepControl(control: TaskControl, start: number, end: number): TaskControl {
  return {
    signal: control.signal,
    onProgress: (fraction) => control.onProgress(start + fraction * (end - start)),
  };
}

/** Returns a function that reports `count` more of `totalCount` items as complete. */
export function createProgressCounter(
  control: TaskControl,
  totalCount: number,
): (count: number) => void {
  let completedCount = 0;
  return (count) => {
    completedCount += count;
    control.onProgress(Math.min(completedCount / totalCount, 1));
  };
}

/** Checks for cancellation before each page of `items`, and reports progress after it. */
export async function forEachPage<TItem>(
  items: TItem[],
  control: TaskControl,
  processPage: (page: TItem[]) => Promise<void>,
): Promise<void> {
  const addProgress = createProgressCounter(control, items.length);
  for (const page of chunk(items, PAGE_SIZE)) {
    control.signal.throwIfAborted();
    await processPage(page);
    addProgress(page.length);
  }
}
