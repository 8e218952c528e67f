import { getVersionName, type FormResponse, type FormVersion } from '@form-kiosk/domain';

export interface LabelledVersion extends FormVersion {
  /** Such as `v3` or `v3 (Front desk)`. */
  label: string;
}

/** `versions` holds every version of the response's form. */
export function getResponseVersion(
  { versionId }: FormResponse,
  versions: FormVersion[],
): LabelledVersion {
  const version = versions.find(({ id }) => id === versionId);
  if (version === undefined) {
    throw new Error(`Form version not loaded: versionId=${versionId}`);
  }
  return { ...version, label: `v${getVersionName(version, versions)}` };
}
