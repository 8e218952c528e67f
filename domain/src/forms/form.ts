import { z } from 'zod';
import { idSchema } from '../id';
import { formDefinitionSchema } from './formDefinition';

export const FORM_STATUSES = ['draft', 'published', 'archived'] as const;
export type FormStatus = (typeof FORM_STATUSES)[number];

export const formSchema = z.object({
  id: idSchema,
  title: z.string(),
  status: z.enum(FORM_STATUSES),
  currentVersionId: idSchema.nullable(),
  /** The saved working copy. */
  draft: formDefinitionSchema,
  createdAt: z.int(),
  updatedAt: z.int(),
});
export type Form = z.infer<typeof formSchema>;

export const formVersionSchema = z.object({
  id: idSchema,
  formId: idSchema,
  /** Not unique within a form: two devices can each publish the same number. */
  number: z.int().positive(),
  definition: formDefinitionSchema,
  publishedAt: z.int(),
  deviceName: z.string(),
});
export type FormVersion = z.infer<typeof formVersionSchema>;

type VersionIdentity = Pick<FormVersion, 'id' | 'number' | 'deviceName'>;

/**
 * Returns `3`, or `3 (Front desk)` if another element of `allVersions` has the same number.
 * Versions that also share the device name are numbered: `3 (Front desk, 2)`.
 */
export function getVersionName(version: VersionIdentity, allVersions: VersionIdentity[]): string {
  const sameNumber = allVersions.filter(({ number }) => number === version.number);
  if (sameNumber.length <= 1) {
    return String(version.number);
  }
  const sameDevice = sameNumber.filter(({ deviceName }) => deviceName === version.deviceName);
  const index = sameDevice.findIndex(({ id }) => id === version.id);
  const suffix = index > 0 ? `, ${index + 1}` : '';
  return `${version.number} (${version.deviceName}${suffix})`;
}
