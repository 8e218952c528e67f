import { useEffect, useEffectEvent, useState } from 'react';

const MILLISECONDS_PER_SECOND = 1_000;

/** Returns the seconds that remain of `totalSeconds` since mount, and calls `onEnd` at zero. */
export function useCountdown(totalSeconds: number, onEnd: () => void): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const interval = setInterval(
      () => setElapsedSeconds((seconds) => seconds + 1),
      MILLISECONDS_PER_SECOND,
    );
    const timeout = setTimeout(() => handleEnd(), totalSeconds * MILLISECONDS_PER_SECOND);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [totalSeconds]);

  return Math.max(0, totalSeconds - elapsedSeconds);
}
