import type { RestoreRefusal } from '../files/planRestore';
import { formatByteCount } from '../formatByteCount';
import { SIZE_LIMIT_TEXT } from '../sizeLimitText';

export interface RefusalTexts {
  title: string;
  message: string;
}

/** Returns `undefined` for a problem that the passphrase field shows. */
export function describeRefusal(refusal: RestoreRefusal): RefusalTexts | undefined {
  switch (refusal.problem) {
    case 'passphrase_required':
    case 'wrong_passphrase':
      return undefined;
    case 'unreadable_archive':
      return {
        title: 'This file is incomplete',
        message: 'It was cut short, or it isn’t a ZIP file. Copy the backup to this device again.',
      };
    case 'foreign_archive':
      return {
        title: 'This isn’t a Form Kiosk backup',
        message: 'Choose a file made with Back up or Share form. Exports can’t be restored.',
      };
    case 'unsafe_path':
      return {
        title: 'This file isn’t safe to open',
        message: 'It tries to put files outside its own folder. Ask the sender for a new backup.',
      };
    case 'too_large':
      return {
        title: 'This file is too large',
        message: `${SIZE_LIMIT_TEXT} Back up one form at a time instead.`,
      };
    case 'insufficient_space':
      return {
        title: 'Not enough free storage',
        message: `Free ${formatByteCount(refusal.missingByteCount ?? 0)} on this device, then choose the file again.`,
      };
    case 'newer_format':
      return {
        title: 'Update the app to open this file',
        message: 'A newer version of Form Kiosk made it.',
      };
    case 'damaged_content':
      return {
        title: 'This backup is damaged',
        message: 'Part of it is missing or was altered. Try another copy, or make a new backup.',
      };
    case 'conflicting_version':
      return {
        title: 'This file doesn’t match your form',
        message: 'A published version in it differs from the one here. Use an unedited backup.',
      };
  }
}
