import type { DefinitionDiff } from '@form-kiosk/domain';
import { formatCount } from '../../../ui';
import { formatFieldNames } from './formatFieldNames';

const CHANGE_KINDS = ['added', 'edited', 'moved', 'removed'] as const;

/** Returns `1 question added, 2 edited`, `title edited`, or an empty string without changes. */
export function summarizeDiff(diff: DefinitionDiff, { isBrief }: { isBrief: boolean }): string {
  const kinds = CHANGE_KINDS.filter((kind) => diff[kind].length > 0);
  if (kinds.length === 0) {
    return diff.formFields.length === 0 ? '' : `${formatFieldNames(diff.formFields)} edited`;
  }
  return kinds
    .map((kind, index) => {
      const count = diff[kind].length;
      return `${index === 0 && !isBrief ? formatCount(count, 'question') : count} ${kind}`;
    })
    .join(', ');
}
