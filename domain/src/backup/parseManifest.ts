import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { listPublishProblems, type FormDefinition } from '../forms';
import { LIMITS, listCategories } from '../questions';
import { BACKUP_FORMAT_VERSION, backupManifestSchema } from './backupFormat';
import type { BackupForm, BackupManifest, RestoreProblem } from './backupFormat';
import { hasDuplicates } from './hasDuplicates';

const newerManifestSchema = z.object({ formatVersion: z.number().gt(BACKUP_FORMAT_VERSION) });

export function parseManifest(json: string): BackupManifest | { problem: RestoreProblem } {
  const [, content] = attempt((): unknown => JSON.parse(json));
  if (newerManifestSchema.safeParse(content).success) {
    return { problem: 'newer_format' };
  }
  const manifest = backupManifestSchema.safeParse(content).data;
  return manifest !== undefined && isConsistent(manifest)
    ? manifest
    : { problem: 'damaged_content' };
}

function isConsistent({ forms }: BackupManifest): boolean {
  return (
    !hasDuplicates(forms.map((form) => form.id)) &&
    !hasDuplicates(forms.flatMap((form) => form.versions.map((version) => version.id))) &&
    forms.every(isValidForm)
  );
}

function isValidForm({ id, draft, versions }: BackupForm): boolean {
  return (
    isEditable(draft) &&
    versions.every(
      ({ formId, definition }) =>
        formId === id && isEditable(definition) && listPublishProblems(definition).length === 0,
    )
  );
}

/** The invariants that the editor maintains, and that Publish therefore does not check. */
function isEditable({ questions }: FormDefinition): boolean {
  return (
    questions.length <= LIMITS.questionCount &&
    !hasDuplicates(questions.map((question) => question.id)) &&
    !questions.some((question) => hasDuplicates(listCategories(question).map(({ key }) => key)))
  );
}
