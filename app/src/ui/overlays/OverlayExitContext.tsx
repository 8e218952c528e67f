import { delay } from 'es-toolkit';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from '../../useRequiredContext';

/** The time that UIKit needs to dismiss the view controller of an unmounted modal. */
const NATIVE_DISMISSAL_MILLISECONDS = 50;

/** iOS cannot present a modal, a share sheet or a picker from a modal that is closing. */
interface OverlayExitTracker {
  /** `unmounting` resolves when the closing overlay's modal has been unmounted. */
  trackExit(unmounting: Promise<void>): void;
  waitForOverlayExit(): Promise<void>;
}

const OverlayExitContext = createContext<OverlayExitTracker | undefined>(undefined);

function createExitTracker(): OverlayExitTracker {
  let pendingExits = Promise.resolve();
  return {
    trackExit(unmounting) {
      pendingExits = Promise.all([pendingExits, unmounting]).then(() =>
        delay(NATIVE_DISMISSAL_MILLISECONDS),
      );
    },
    waitForOverlayExit: () => pendingExits,
  };
}

export function OverlayExitProvider({ children }: PropsWithChildren): ReactNode {
  const [tracker] = useState(createExitTracker);
  return <OverlayExitContext value={tracker}>{children}</OverlayExitContext>;
}

export function useOverlayExit(): OverlayExitTracker {
  return useRequiredContext(OverlayExitContext, 'OverlayExitContext');
}
