import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from '../../useRequiredContext';
import { motion } from '../theme/tokens';

/** The exit animation, plus time for the native view controller to be dismissed. */
const EXIT_TIMEOUT_MILLISECONDS = motion.exitMilliseconds + 50;

/** iOS cannot present a modal, a share sheet or a picker from a modal that is closing. */
interface OverlayExitTracker {
  recordExitStart(): void;
  waitForOverlayExit(): Promise<void>;
}

const OverlayExitContext = createContext<OverlayExitTracker | undefined>(undefined);

function createExitTracker(): OverlayExitTracker {
  let latestExit = Promise.resolve();
  return {
    recordExitStart() {
      latestExit = new Promise((resolve) => setTimeout(resolve, EXIT_TIMEOUT_MILLISECONDS));
    },
    waitForOverlayExit: () => latestExit,
  };
}

export function OverlayExitProvider({ children }: PropsWithChildren): ReactNode {
  const [tracker] = useState(createExitTracker);
  return <OverlayExitContext value={tracker}>{children}</OverlayExitContext>;
}

export function useOverlayExit(): OverlayExitTracker {
  return useRequiredContext(OverlayExitContext, 'OverlayExitContext');
}
