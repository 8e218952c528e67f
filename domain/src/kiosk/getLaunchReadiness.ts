import {
  hasSameContent,
  listPublishProblems,
  type FormDefinition,
  type FormStatus,
  type FormVersion,
} from '../forms';

export type LaunchReadiness =
  | { status: 'ready' }
  | { status: 'archived' }
  | { status: 'unpublished'; isPublishable: boolean }
  | { status: 'changed'; isPublishable: boolean; versionNumber: number };

interface LaunchCandidate {
  formStatus: FormStatus;
  workingCopy: FormDefinition;
  currentVersion: Pick<FormVersion, 'number' | 'definition'> | undefined;
}

export function getLaunchReadiness(candidate: LaunchCandidate): LaunchReadiness {
  const { formStatus, workingCopy, currentVersion } = candidate;
  if (formStatus === 'archived') {
    return { status: 'archived' };
  }
  const isPublishable = listPublishProblems(workingCopy).length === 0;
  if (currentVersion === undefined) {
    return { status: 'unpublished', isPublishable };
  }
  if (hasSameContent(workingCopy, currentVersion.definition)) {
    return { status: 'ready' };
  }
  return { status: 'changed', isPublishable, versionNumber: currentVersion.number };
}
