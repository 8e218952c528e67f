import type { TaskControl } from './useCancellableTask';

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
