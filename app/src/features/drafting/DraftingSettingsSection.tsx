import type { ReactNode } from 'react';

export function DraftingSettingsSection(): ReactNode {
  return null;
}
