import type { ReactNode } from 'react';

export function SubscriptionSettingsSection(): ReactNode {
  return null;
}
