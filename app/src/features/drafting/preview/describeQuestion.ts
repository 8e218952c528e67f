import type { GeneratedQuestion } from '@form-kiosk/domain';
import { compact } from 'es-toolkit';
import { QUESTION_TYPE_LABELS } from '../../../questions/questionTypeLabels';
import { formatNumber } from '../../../ui';

const MAX_LISTED_OPTION_COUNT = 3;

/** Returns the type and its rules, such as `Short text · 2 to 80 characters`. */
export function describeQuestion(question: GeneratedQuestion): string {
  const patternRule = question.pattern && 'Must match a pattern';
  return compact([
    QUESTION_TYPE_LABELS[question.type].name,
    describeRule(question),
    patternRule,
  ]).join(' · ');
}

function describeRule(question: GeneratedQuestion): string | undefined {
  switch (question.type) {
    case 'short_text':
    case 'long_text': {
      const range = describeRange(question.minLength, question.maxLength);
      return range && `${range} characters`;
    }
    case 'number':
      return describeRange(question.min, question.max);
    case 'email':
      return 'Must be a valid address';
    case 'phone':
      return '7 to 15 digits';
    case 'rating':
      return describeRange(1, question.ratingMax);
    case 'single_choice':
    case 'multi_choice':
      return describeOptions(question.options ?? []);
    default:
      return undefined;
  }
}

function describeRange(min: number | undefined, max: number | undefined): string | undefined {
  if (max === undefined) {
    return min === undefined ? undefined : `At least ${formatNumber(min)}`;
  }
  return `${min === undefined ? 'Up' : formatNumber(min)} to ${formatNumber(max)}`;
}

function describeOptions(options: string[]): string {
  const hiddenCount = options.length - MAX_LISTED_OPTION_COUNT;
  return hiddenCount > 1
    ? `${options.slice(0, MAX_LISTED_OPTION_COUNT).join(', ')}, +${hiddenCount} more`
    : options.join(', ');
}
