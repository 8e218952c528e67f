import { createBlankDefinition, getVersionName } from '@form-kiosk/domain';
import type { FormDefinition, FormStatus } from '@form-kiosk/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Queryable } from '../../../database/createDatabase';
import { findForm } from '../../../database/forms';
import { listFormVersions } from '../../../database/formVersions';
import { findUnsavedEdits, type UnsavedEdits } from '../../../database/unsavedEdits';

/** What the database holds for the form that is open in the editor. */
export interface StoredForm {
  formId: string;
  /** Undefined for a form that was never saved. */
  status: FormStatus | undefined;
  /** Blank for a form that was never saved. */
  draft: FormDefinition;
  publishedVersion: { name: string; definition: FormDefinition } | undefined;
  nextVersionNumber: number;
  unsavedEdits: UnsavedEdits | undefined;
}

export async function loadStoredForm(database: Queryable, formId: string): Promise<StoredForm> {
  const [form, versions, unsavedEdits] = await Promise.all([
    findForm(database, formId),
    listFormVersions(database, formId),
    findUnsavedEdits(database, formId),
  ]);
  const version = versions.find(({ id }) => id === form?.currentVersionId);
  const draft = form?.draft ?? createBlankDefinition();
  return {
    formId,
    status: form?.status,
    draft,
    publishedVersion: version && {
      name: getVersionName(version, versions),
      // Shares the questions that are equal in `draft`, so that comparisons can skip them.
      definition: replaceEqualDeep(draft, version.definition),
    },
    nextVersionNumber: (versions.at(-1)?.number ?? 0) + 1,
    unsavedEdits,
  };
}
