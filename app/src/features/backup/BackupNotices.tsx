import type { ReactNode } from 'react';

export function BackupNotices(): ReactNode {
  return null;
}
