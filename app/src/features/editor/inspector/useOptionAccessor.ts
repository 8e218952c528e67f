import { findQuestion, type ChoiceQuestion } from '@form-kiosk/domain';
import { useMemo } from 'react';
import type { OptionAccessor } from '../../../questions/editorFields/useOptionActions';
import { useEditorStore } from '../state/EditorStoreContext';

export function useOptionAccessor(questionId: string): OptionAccessor {
  const { state, replaceQuestion } = useEditorStore();
  return useMemo(() => {
    function findChoiceQuestion(): ChoiceQuestion | undefined {
      const question = findQuestion(state.definition, questionId);
      return question !== undefined && 'options' in question ? question : undefined;
    }

    return {
      getOptions: () => findChoiceQuestion()?.options ?? [],
      setOptions(options) {
        const question = findChoiceQuestion();
        if (question !== undefined) {
          replaceQuestion({ ...question, options });
        }
      },
    };
  }, [questionId, replaceQuestion, state]);
}
