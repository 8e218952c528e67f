import { LIMITS, type ConsentQuestion, type StatementQuestion } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../ui';
import { findTypeProblem } from './findTypeProblem';
import { LimitedTextField } from './LimitedTextField';
import type { QuestionFieldsProps } from './QuestionFieldsProps';

const BODY_TEXTS = {
  consent: { label: 'Consent text', placeholder: 'Type or paste what people agree to' },
  statement: { label: 'Statement text', placeholder: 'Type or paste what people should read' },
};

export function BodyFields(
  props: QuestionFieldsProps<ConsentQuestion | StatementQuestion>,
): ReactNode {
  const { question, shouldFlagEmptyFields, onChange } = props;
  return (
    <>
      <LimitedTextField
        {...BODY_TEXTS[question.type]}
        hasParagraphs
        value={question.body}
        maxLength={LIMITS.bodyLength}
        error={shouldFlagEmptyFields ? findTypeProblem(question) : undefined}
        inputStyle={styles.body}
        onChangeText={(body) => onChange({ ...question, body })}
      />
      {question.type === 'consent' && (
        <SwitchRow
          label="Ask for a signature"
          description="People sign after they tick “I agree”."
          value={question.requiresSignature ?? false}
          onChange={(requiresSignature) => onChange({ ...question, requiresSignature })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 120, maxHeight: 240 } });
