import {
  hasSameContent,
  listPublishProblems,
  type FormDefinition,
  type FormStatus,
} from '../forms';

export type LaunchReadiness =
  | { status: 'ready' }
  | { status: 'archived' }
  | { status: 'unpublished'; isPublishable: boolean }
  | { status: 'changed'; isPublishable: boolean; versionName: string };

interface LaunchCandidate {
  formStatus: FormStatus;
  workingCopy: FormDefinition;
  currentVersion: { name: string; definition: FormDefinition } | undefined;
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
  return { status: 'changed', isPublishable, versionName: currentVersion.name };
}
