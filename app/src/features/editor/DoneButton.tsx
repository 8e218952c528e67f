import type { ReactNode } from 'react';
import { Button, useLayout } from '../../ui';

/** Closes a sheet whose fields have already changed the working copy. */
export function DoneButton({ onPress }: { onPress(): void }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Button label="Done" variant="filled" isProminent={isCompact} shouldGrow onPress={onPress} />
  );
}
