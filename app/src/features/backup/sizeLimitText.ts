import { BACKUP_LIMITS } from '@form-kiosk/domain';
import { formatCount } from '../../ui';
import { formatByteCount } from './formatByteCount';

export const SIZE_LIMIT_TEXT = `A backup can hold up to ${formatByteCount(BACKUP_LIMITS.totalByteCount)} in ${formatCount(BACKUP_LIMITS.entryCount, 'file')}.`;
