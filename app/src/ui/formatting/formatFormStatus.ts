import type { FormStatus } from '@form-kiosk/domain';

const STATUS_NAMES: Record<FormStatus, string> = {
  draft: 'Draft',
  published: 'Published',
  archived: 'Archived',
};

/** Returns `Draft` or `Published · v3`. */
export function formatFormStatus(status: FormStatus, versionName: string | undefined): string {
  return versionName === undefined
    ? STATUS_NAMES[status]
    : `${STATUS_NAMES[status]} · v${versionName}`;
}
