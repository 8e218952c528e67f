import { differenceBy, sortBy } from 'es-toolkit';
import { getDisplayTitle, hasSameContent } from '../forms';
import type { Form, FormStatus, FormVersion } from '../forms';
import type { BackupForm } from './backupFormat';

export interface FormWithVersions {
  form: Form;
  versions: FormVersion[];
}

export interface FormMerge {
  /** The form as it is after the merge. */
  form: Form;
  isNewForm: boolean;
  newVersions: FormVersion[];
  /** Stored and new versions. The last one is current. */
  versions: FormVersion[];
}

/** Merges `incoming` into the stored form with the same id, if there is one. */
export function mergeForm(incoming: BackupForm, stored: FormWithVersions | undefined): FormMerge {
  const storedVersions = stored?.versions ?? [];
  const newVersions = differenceBy(incoming.versions, storedVersions, ({ id }) => id);
  const versions = sortBy([...storedVersions, ...newVersions], ['number', 'publishedAt', 'id']);
  const form =
    stored === undefined ? createForm(incoming, versions) : updateForm(stored.form, versions);
  return { form, isNewForm: stored === undefined, newVersions, versions };
}

function createForm(incoming: BackupForm, versions: FormVersion[]): Form {
  const { id, draft, createdAt, updatedAt, isArchived } = incoming;
  return {
    id,
    title: getDisplayTitle(draft),
    status: getStatus(isArchived, versions),
    currentVersionId: versions.at(-1)?.id ?? null,
    draft,
    createdAt,
    updatedAt,
  };
}

function updateForm(form: Form, versions: FormVersion[]): Form {
  const currentVersion = versions.at(-1);
  if (currentVersion === undefined || currentVersion.id === form.currentVersionId) {
    return form;
  }
  const draft = isDraftUnedited(form, versions) ? currentVersion.definition : form.draft;
  return {
    ...form,
    title: getDisplayTitle(draft),
    status: getStatus(form.status === 'archived', versions),
    currentVersionId: currentVersion.id,
    draft,
    updatedAt: Math.max(form.updatedAt, currentVersion.publishedAt),
  };
}

/** A draft that was never published here is unedited if another device published it as it is. */
function isDraftUnedited({ draft, currentVersionId }: Form, versions: FormVersion[]): boolean {
  return versions
    .filter(({ id }) => currentVersionId === null || id === currentVersionId)
    .some(({ definition }) => hasSameContent(draft, definition));
}

function getStatus(isArchived: boolean, versions: FormVersion[]): FormStatus {
  if (isArchived) {
    return 'archived';
  }
  return versions.length > 0 ? 'published' : 'draft';
}
