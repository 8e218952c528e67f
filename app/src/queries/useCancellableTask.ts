import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

export interface TaskControl {
  /** The task calls `signal.throwIfAborted()` between its steps. */
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface AtomicTaskControl extends TaskControl {
  /** The task calls it before its commit, and ignores `signal` from then on. */
  disableCancellation(): void;
}

interface TaskOptions<TInput, TResult> {
  runTask(input: TInput, control: AtomicTaskControl): Promise<TResult>;
  onSuccess?(result: TResult): void;
  onError?(): void;
}

export interface CancellableTask<TInput> {
  /** Does nothing while the task runs. */
  startTask(input: TInput): void;
  cancelTask(): void;
  clearError(): void;
  isRunning: boolean;
  /** False once the running task has called `disableCancellation`. */
  isCancellable: boolean;
  /** From 0 to 1, in steps of 0.01. */
  fraction: number;
  /** The failure of the last run. Cancellation is not a failure. */
  error: Error | null;
}

/** A mutation with progress and cancellation. Unmounting the component cancels it. */
export function useCancellableTask<TInput, TResult>(
  options: TaskOptions<TInput, TResult>,
): CancellableTask<TInput> {
  const activeController = useRef<AbortController>(undefined);
  const [fraction, setFraction] = useState(0);
  const [isCancellable, setIsCancellable] = useState(true);

  async function runUntilAborted(input: TInput, signal: AbortSignal): Promise<void> {
    // Rounding limits a run to 100 renders, however often it reports.
    const onProgress = (value: number): void => setFraction(Math.floor(value * 100) / 100);
    const disableCancellation = (): void => setIsCancellable(false);
    try {
      const result = await options.runTask(input, { signal, onProgress, disableCancellation });
      options.onSuccess?.(result);
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      activeController.current = undefined;
    }
  }

  const mutation = useMutation({
    mutationFn: (run: { input: TInput; signal: AbortSignal }) =>
      runUntilAborted(run.input, run.signal),
    onError: options.onError,
  });

  useEffect(() => () => activeController.current?.abort(), []);

  return {
    startTask(input) {
      if (activeController.current === undefined) {
        activeController.current = new AbortController();
        setFraction(0);
        setIsCancellable(true);
        mutation.mutate({ input, signal: activeController.current.signal });
      }
    },
    cancelTask: () => activeController.current?.abort(),
    clearError: mutation.reset,
    isRunning: mutation.isPending,
    isCancellable,
    fraction,
    error: mutation.error,
  };
}
