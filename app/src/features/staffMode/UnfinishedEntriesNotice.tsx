import type { ReactNode } from 'react';

export function UnfinishedEntriesNotice(): ReactNode {
  return null;
}
