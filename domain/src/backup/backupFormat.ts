import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { formDefinitionSchema, formVersionSchema, type FormVersion } from '../forms';
import { idSchema } from '../id';
import { kioskSettingsSchema } from '../kiosk';
import { formResponseSchema } from '../responses';

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'form-kiosk.json';

/** Byte counts are uncompressed sizes. A JSON file has its own limit because it is read whole. */
export const BACKUP_LIMITS = {
  totalByteCount: 8_000_000_000,
  jsonFileByteCount: 64_000_000,
  entryCount: 250_000,
} as const;

const MAX_PAGE_RESPONSE_COUNT = 500;
/** Keeps a page of the longest allowed answers within `BACKUP_LIMITS.jsonFileByteCount`. */
const MAX_PAGE_ANSWER_COUNT = 2_000;

/** Why a file cannot be restored. */
export type RestoreProblem =
  | 'passphrase_required'
  | 'wrong_passphrase'
  | 'unreadable_archive'
  | 'foreign_archive'
  | 'unsafe_path'
  | 'too_large'
  | 'insufficient_space'
  | 'newer_format'
  | 'damaged_content'
  | 'conflicting_version';

const timestampSchema = formResponseSchema.shape.submittedAt;

const backupFormSchema = z.object({
  id: idSchema,
  isArchived: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  draft: formDefinitionSchema,
  versions: z.array(formVersionSchema.extend({ publishedAt: timestampSchema })),
  kioskSettings: kioskSettingsSchema,
  responsePageCount: z.int().nonnegative(),
});
export type BackupForm = z.infer<typeof backupFormSchema>;

export const backupManifestSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  /** A `shared_form` omits the responses that its form has. */
  kind: z.enum(['backup', 'shared_form']),
  createdAt: timestampSchema,
  deviceName: z.string(),
  forms: z.array(backupFormSchema),
});
export type BackupManifest = z.infer<typeof backupManifestSchema>;

export const responsePageSchema = z.array(formResponseSchema).max(MAX_PAGE_RESPONSE_COUNT);

export function getResponsePagePath(formId: string, pageIndex: number): string {
  return `responses/${formId}_${pageIndex}.json`;
}

export function getResponsePageSize(versions: FormVersion[]): number {
  const questionCount = Math.max(
    1,
    ...versions.map(({ definition }) => definition.questions.length),
  );
  return clamp(Math.floor(MAX_PAGE_ANSWER_COUNT / questionCount), 1, MAX_PAGE_RESPONSE_COUNT);
}
