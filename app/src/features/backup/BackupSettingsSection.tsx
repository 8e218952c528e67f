import type { ReactNode } from 'react';

export function BackupSettingsSection(): ReactNode {
  return null;
}
