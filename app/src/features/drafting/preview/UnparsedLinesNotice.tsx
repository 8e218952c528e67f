import { LIMITS, type ParsedQuestionText } from '@form-kiosk/domain';
import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { formatCount, Notice } from '../../../ui';

const COLLAPSED_LINE_COUNT = 3;

export function UnparsedLinesNotice({ form }: { form: ParsedQuestionText }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = uniq(form.unparsedLines).map((line) => `“${line}”`);
  if (lines.length === 0) {
    return null;
  }
  const summary = `${formatCount(form.unparsedLines.length, 'line')} left out`;
  const isFull = form.questions.length === LIMITS.questionCount;
  const toggle = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Notice
      tone="warning"
      title={isFull ? `${summary}. A form holds up to ${LIMITS.questionCount} questions.` : summary}
      message={(isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT)).join('\n')}
      actions={lines.length > COLLAPSED_LINE_COUNT ? [toggle] : undefined}
    />
  );
}
