const MAX_IDLE_WARNING_SECONDS = 20;

/** The warning covers the end of the idle timeout, and never more than a third of it. */
export function getIdleWarningSeconds(idleResetSeconds: number): number {
  return Math.min(MAX_IDLE_WARNING_SECONDS, Math.floor(idleResetSeconds / 3));
}
