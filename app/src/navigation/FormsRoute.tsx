import type { ReactNode } from 'react';
import { BackupNotices } from '../features/backup/BackupNotices';
import { UnsavedEditsNotice } from '../features/editor/UnsavedEditsNotice';
import { FormsScreen } from '../features/forms/FormsScreen';
import { KioskExitNotices } from '../features/kiosk/KioskExitNotices';
import { UnfinishedEntriesNotice } from '../features/staffMode/UnfinishedEntriesNotice';
import { SubscriptionNotice } from '../features/subscription/SubscriptionNotice';

export function FormsRoute(): ReactNode {
  return (
    <FormsScreen
      notices={
        <>
          <KioskExitNotices />
          <UnsavedEditsNotice />
          <UnfinishedEntriesNotice />
          <SubscriptionNotice />
          <BackupNotices />
        </>
      }
    />
  );
}
