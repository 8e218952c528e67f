import type { ReactNode } from 'react';

export function UnsavedEditsNotice(): ReactNode {
  return null;
}
