import type { NumberQuestion } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { FieldRow } from './FieldRow';
import { findTypeProblem } from './findTypeProblem';
import { NumberField } from './NumberField';
import type { QuestionFieldsProps } from './QuestionFieldsProps';

export function NumberRuleFields(props: QuestionFieldsProps<NumberQuestion>): ReactNode {
  const { question, onChange } = props;
  return (
    <FieldRow error={findTypeProblem(question)}>
      <NumberField
        label="Minimum"
        placeholder="No limit"
        initialValue={question.min}
        onChange={(min) => onChange({ ...question, min })}
      />
      <NumberField
        label="Maximum"
        placeholder="No limit"
        initialValue={question.max}
        onChange={(max) => onChange({ ...question, max })}
      />
    </FieldRow>
  );
}
