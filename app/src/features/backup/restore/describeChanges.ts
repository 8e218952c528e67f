import { getVersionName } from '@form-kiosk/domain';
import { compact, sumBy } from 'es-toolkit';
import { formatCount, formatNumber } from '../../../ui';
import type { FormChange } from '../files/planRestore';

export function hasAdditions({ isNewForm, newVersions, newResponseCount }: FormChange): boolean {
  return isNewForm || newVersions.length > 0 || newResponseCount > 0;
}

/** Returns `2 forms and 40 responses`. A new form's versions are not counted separately. */
export function describeAdditions(changes: FormChange[]): string {
  const counts = {
    form: sumBy(changes, ({ isNewForm }) => Number(isNewForm)),
    version: sumBy(changes, ({ isNewForm, newVersions }) => (isNewForm ? 0 : newVersions.length)),
    response: sumBy(changes, ({ newResponseCount }) => newResponseCount),
  };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return compact([parts.slice(0, -1).join(', '), parts.at(-1)]).join(' and ');
}

export function describeFormChange(change: FormChange): string {
  return compact([describeResponses(change), describeVersions(change)]).join('\n');
}

function describeResponses({ responseCount, newResponseCount }: FormChange): string {
  const storedCount = responseCount - newResponseCount;
  if (responseCount === 0) {
    return 'No responses in this file';
  }
  if (newResponseCount === 0) {
    return `${formatCount(storedCount, 'response')} already here`;
  }
  const newResponses = formatCount(newResponseCount, 'new response');
  return storedCount === 0
    ? newResponses
    : `${newResponses} · ${formatNumber(storedCount)} already here`;
}

function describeVersions({ isNewForm, newVersions, versions }: FormChange): string | undefined {
  const currentVersion = versions.at(-1);
  if (isNewForm || newVersions.length === 0 || currentVersion === undefined) {
    return undefined;
  }
  const verb = newVersions.includes(currentVersion) ? 'becomes' : 'stays';
  const versionName = getVersionName(currentVersion, versions);
  return `${formatCount(newVersions.length, 'new version')} · v${versionName} ${verb} current`;
}
