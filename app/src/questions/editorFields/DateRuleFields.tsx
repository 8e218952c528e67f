import type { DateQuestion } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { DateField } from '../../ui';
import { FieldRow } from './FieldRow';
import { findTypeProblem } from './findTypeProblem';
import type { QuestionFieldsProps } from './QuestionFieldsProps';

export function DateRuleFields(props: QuestionFieldsProps<DateQuestion>): ReactNode {
  const { question, onChange } = props;
  return (
    <FieldRow error={findTypeProblem(question)}>
      <DateField
        label="Earliest date"
        value={question.minDate}
        onChange={(minDate) => onChange({ ...question, minDate })}
      />
      <DateField
        label="Latest date"
        value={question.maxDate}
        onChange={(maxDate) => onChange({ ...question, maxDate })}
      />
    </FieldRow>
  );
}
