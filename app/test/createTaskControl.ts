import { noop } from 'es-toolkit';

export function createTaskControl(overrides = {}) {
  const { signal } = new AbortController();
  return { signal, onProgress: noop, disableCancellation: noop, ...overrides };
}
