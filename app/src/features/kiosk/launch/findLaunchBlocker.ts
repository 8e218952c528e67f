import { getLaunchReadiness, getVersionName, type LaunchReadiness } from '@form-kiosk/domain';
import { getForm } from '../../../database/forms';
import { listFormVersions } from '../../../database/formVersions';
import { hasKioskPin } from '../../../database/kioskPins';
import type { AppServices } from '../../../services/AppServices';

export type LaunchBlocker =
  | Exclude<LaunchReadiness, { status: 'ready' }>
  | { status: 'no_pin' }
  | { status: 'no_camera_access'; hasCamera: boolean };

export interface LaunchRequest {
  formId: string;
  /** The blockers despite which the admin chose to launch. */
  acceptedBlockers: LaunchBlocker['status'][];
}

/** Returns the first thing that the admin must decide before the kiosk can start. */
export async function findLaunchBlocker(
  { database, camera }: AppServices,
  { formId, acceptedBlockers }: LaunchRequest,
): Promise<LaunchBlocker | undefined> {
  const { status: formStatus, draft, currentVersionId } = await getForm(database, formId);
  const versions = await listFormVersions(database, formId);
  const version = versions.find(({ id }) => id === currentVersionId);
  const currentVersion = version && { ...version, name: getVersionName(version, versions) };

  const readiness = getLaunchReadiness({ formStatus, workingCopy: draft, currentVersion });
  if (readiness.status !== 'ready' && !acceptedBlockers.includes(readiness.status)) {
    return readiness;
  }
  if (!acceptedBlockers.includes('no_pin') && !(await hasKioskPin(database, formId))) {
    return { status: 'no_pin' };
  }

  const needsCamera = currentVersion?.definition.questions.some(({ type }) => type === 'photo');
  if (!needsCamera || acceptedBlockers.includes('no_camera_access')) {
    return undefined;
  }
  // The permission prompt may not appear once the system lock is on.
  const access = await camera.requestAccess();
  return access === 'granted'
    ? undefined
    : { status: 'no_camera_access', hasCamera: access !== 'no_camera' };
}
