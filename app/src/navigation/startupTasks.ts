import { runRetention } from '../features/backup/retention/runRetention';
import { purgeExpiredDrafts } from '../features/drafting/recent/purgeExpiredDrafts';
import { closeKioskWithoutPin, recoverKioskResponses } from '../features/kiosk/restartRecovery';
import type { AppServices } from '../services/AppServices';
import { deleteOrphanedAttachments } from '../storage/attachments';
import { clearTransientFiles } from '../storage/transientFiles';

/** The tasks run in this order before the first screen appears. */
export const STARTUP_TASKS: ((services: AppServices) => Promise<unknown>)[] = [
  recoverKioskResponses,
  closeKioskWithoutPin,
  purgeExpiredDrafts,
  runRetention,
  deleteOrphanedAttachments,
  clearTransientFiles,
];
