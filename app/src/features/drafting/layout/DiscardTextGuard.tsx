import type { ReactNode } from 'react';
import { LeaveGuard } from '../../../navigation/LeaveGuard';

export function DiscardTextGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactNode {
  return (
    <LeaveGuard
      isActive={hasUnsavedText}
      title="Discard your text?"
      message="What you entered here isn’t saved."
      confirmLabel="Discard"
    />
  );
}
