import type { ReactNode } from 'react';
import { BackupSettingsSection } from '../features/backup/BackupSettingsSection';
import { DraftingSettingsSection } from '../features/drafting/DraftingSettingsSection';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { DeleteAccountSection } from '../features/subscription/DeleteAccountSection';
import { SubscriptionSettingsSection } from '../features/subscription/SubscriptionSettingsSection';

export function SettingsRoute(): ReactNode {
  return (
    <SettingsScreen
      subscriptionSection={<SubscriptionSettingsSection />}
      draftingSection={<DraftingSettingsSection />}
      backupSection={<BackupSettingsSection />}
      accountSection={<DeleteAccountSection />}
    />
  );
}
