import { MAX_TEXT_ANSWER_LENGTHS, type TextQuestion } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { FieldRow } from './FieldRow';
import { findTypeProblem } from './findTypeProblem';
import { NumberField } from './NumberField';
import { PatternFields } from './PatternFields';
import type { QuestionFieldsProps } from './QuestionFieldsProps';

export function TextRuleFields(props: QuestionFieldsProps<TextQuestion>): ReactNode {
  const { question, onChange } = props;
  const { minLength, maxLength, pattern = '', ...questionWithoutRules } = question;
  return (
    <>
      <FieldRow error={findTypeProblem({ ...questionWithoutRules, minLength, maxLength })}>
        <NumberField
          label="Minimum length"
          placeholder="No minimum"
          isCount
          initialValue={minLength}
          onChange={(value) => onChange({ ...question, minLength: value })}
        />
        <NumberField
          label="Maximum length"
          placeholder={`Up to ${MAX_TEXT_ANSWER_LENGTHS[question.type]}`}
          isCount
          initialValue={maxLength}
          onChange={(value) => onChange({ ...question, maxLength: value })}
        />
      </FieldRow>
      <PatternFields
        pattern={pattern}
        error={findTypeProblem({ ...questionWithoutRules, pattern })}
        onChange={(value) => onChange({ ...question, pattern: value })}
      />
    </>
  );
}
