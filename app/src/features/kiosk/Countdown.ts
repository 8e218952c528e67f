const MILLISECONDS_PER_SECOND = 1_000;

interface CountdownOptions {
  /** Each returns milliseconds. The source that has advanced most determines the elapsed time. */
  timeSources: (() => number)[];
  /** Called at the start and once a second, with a value of at least 1. */
  onTick?(remainingSeconds: number): void;
  onEnd(): void;
}

/** Reads the time on each tick instead of counting ticks, because timers stop in the background. */
export class Countdown {
  private readonly options: CountdownOptions;
  private deadlines: { getTime(): number; endTime: number }[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: CountdownOptions) {
    this.options = options;
  }

  /** Restarts the countdown if it is running. */
  start(durationSeconds: number): void {
    this.deadlines = this.options.timeSources.map((getTime) => ({
      getTime,
      endTime: Math.floor(getTime()) + durationSeconds * MILLISECONDS_PER_SECOND,
    }));
    this.checkDeadline();
  }

  stop(): void {
    clearTimeout(this.timer);
    this.deadlines = [];
  }

  /** Reports the remaining time immediately. Does nothing while the countdown is stopped. */
  checkDeadline(): void {
    if (this.deadlines.length === 0) {
      return;
    }
    const remainingMilliseconds = Math.min(
      ...this.deadlines.map(({ getTime, endTime }) => endTime - getTime()),
    );
    if (remainingMilliseconds <= 0) {
      this.stop();
      this.options.onEnd();
      return;
    }
    const tickDelay = remainingMilliseconds % MILLISECONDS_PER_SECOND || MILLISECONDS_PER_SECOND;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.checkDeadline(), Math.ceil(tickDelay));
    this.options.onTick?.(Math.ceil(remainingMilliseconds / MILLISECONDS_PER_SECOND));
  }
}
