import { useEffect, useState } from 'react';

/** Slightly longer than the double-tap interval of iOS and Android. */
const REPEAT_TAP_MILLISECONDS = 350;

interface RepeatTapGuard {
  isActive: boolean;
  /** Ends the interval early, when an input shows that the respondent has seen the page. */
  release(): void;
}

/** Is active briefly after `pageKey` changes, so that a double tap cannot skip the new page. */
export function useRepeatTapGuard(pageKey: string | null): RepeatTapGuard {
  const [guard, setGuard] = useState({ pageKey, isActive: true });
  if (guard.pageKey !== pageKey) {
    setGuard({ pageKey, isActive: true });
  }

  useEffect(() => {
    const timeout = setTimeout(
      () => setGuard({ pageKey, isActive: false }),
      REPEAT_TAP_MILLISECONDS,
    );
    return () => clearTimeout(timeout);
  }, [pageKey]);

  return { isActive: guard.isActive, release: () => setGuard({ pageKey, isActive: false }) };
}
