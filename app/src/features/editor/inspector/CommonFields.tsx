import { isAnswerable, LIMITS, QUESTION_TYPES } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LimitedTextField } from '../../../questions/editorFields/LimitedTextField';
import type { QuestionFieldsProps } from '../../../questions/editorFields/QuestionFieldsProps';
import { QUESTION_TYPE_LABELS } from '../../../questions/questionTypeLabels';
import { Field, Select, spacing, Switch } from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';

const TYPE_OPTIONS = QUESTION_TYPES.map((value) => {
  const { name, icon } = QUESTION_TYPE_LABELS[value];
  return { value, label: name, icon };
});

/** The fields that every question type has. */
export function CommonFields(props: QuestionFieldsProps): ReactNode {
  const { question, shouldFlagEmptyFields, onChange } = props;
  const { setQuestionType } = useEditorStore();
  const isLabelEmpty = question.label.trim() === '';

  return (
    <>
      <LimitedTextField
        label="Question"
        placeholder={'body' in question ? 'A heading for the text' : 'What would you like to ask?'}
        autoFocus={isLabelEmpty}
        value={question.label}
        maxLength={LIMITS.labelLength}
        error={shouldFlagEmptyFields && isLabelEmpty ? 'Enter the question.' : undefined}
        onChangeText={(label) => onChange({ ...question, label })}
      />
      <LimitedTextField
        label="Help text"
        placeholder="Optional"
        hasParagraphs
        value={question.help ?? ''}
        maxLength={LIMITS.helpLength}
        onChangeText={(help) => onChange({ ...question, help: help || undefined })}
      />
      <View style={styles.row}>
        <Select
          label="Type"
          options={TYPE_OPTIONS}
          value={question.type}
          style={styles.type}
          onChange={(type) => setQuestionType(question, type)}
        />
        {isAnswerable(question) && (
          <Field label="Required" style={styles.required}>
            <Switch
              label="Required"
              value={question.required}
              onChange={(required) => onChange({ ...question, required })}
            />
          </Field>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  type: { flex: 1 },
  required: { alignItems: 'flex-end' },
});
