import type { FormDefinition, Question } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionList } from '../../../questions/editorFields/OptionList';
import { TypeFields } from '../../../questions/editorFields/TypeFields';
import { SnackbarProvider } from '../../../ui';
import { ConditionCard } from '../conditions/ConditionCard';
import { DependentsNotice } from '../conditions/DependentsNotice';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { CommonFields } from './CommonFields';
import { PositionField } from './PositionField';
import { useOptionAccessor } from './useOptionAccessor';

interface QuestionFieldsProps {
  definition: FormDefinition;
  question: Question;
}

export function QuestionFields({ definition, question }: QuestionFieldsProps): ReactNode {
  const { replaceQuestion } = useEditorStore();
  const { shouldFlagEmptyFields } = useEditorSnapshot();
  const optionAccessor = useOptionAccessor(question.id);
  const fieldProps = { question, shouldFlagEmptyFields, onChange: replaceQuestion };

  return (
    <>
      <View style={styles.list}>
        <SnackbarProvider isNested>
          <OptionList
            question={question}
            accessor={optionAccessor}
            shouldFlagEmptyFields={shouldFlagEmptyFields}
            header={<CommonFields {...fieldProps} />}
            footer={
              <>
                <TypeFields {...fieldProps} />
                <ConditionCard
                  definition={definition}
                  question={question}
                  onChange={(condition) => replaceQuestion({ ...question, condition })}
                />
                <PositionField definition={definition} question={question} />
              </>
            }
          />
        </SnackbarProvider>
      </View>
      <DependentsNotice definition={definition} sourceId={question.id} />
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
