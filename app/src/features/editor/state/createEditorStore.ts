import { changeQuestionType, updateQuestion } from '@form-kiosk/domain';
import type {
  FormDefinition,
  GenerateId,
  LanguageCode,
  Question,
  QuestionType,
} from '@form-kiosk/domain';
import { Keyboard } from 'react-native';
import { proxy, ref } from 'valtio';

type EditorOverlay =
  | { kind: 'details' | 'languages' | 'changes' | 'problems' | 'questionLimit' | 'newSection' }
  /** With `sectionTitle`, the new question starts that section at the end of the form. */
  | { kind: 'questionTypes'; sectionTitle?: string }
  | { kind: 'section'; title: string; firstQuestionId: string }
  | { kind: 'translation'; language: LanguageCode };

export interface EditorState {
  /** The working copy. It is immutable and not proxied, so unedited parts keep their identity. */
  definition: ReturnType<typeof ref<FormDefinition>>;
  selectedQuestionId: string | undefined;
  overlay: EditorOverlay | undefined;
  /** True from a Publish that found problems until one succeeds. */
  shouldFlagEmptyFields: boolean;
}

export interface EditorStore {
  state: EditorState;
  editDefinition(edit: (definition: FormDefinition) => FormDefinition): void;
  replaceQuestion(question: Question): void;
  /** Changing back to an earlier type restores the fields that the types between them lack. */
  setQuestionType(question: Question, type: QuestionType): void;
  /** Opens the question in the inspector, and closes the overlay. */
  selectQuestion(questionId: string | undefined): void;
  openOverlay(overlay: EditorOverlay): void;
  closeOverlay(): void;
}

export function createEditorStore(
  initialDefinition: FormDefinition,
  generateId: GenerateId,
): EditorStore {
  const typeHistories = new Map<string, Question[]>();
  const state = proxy<EditorState>({
    definition: ref(initialDefinition),
    selectedQuestionId: undefined,
    overlay: undefined,
    shouldFlagEmptyFields: false,
  });

  const editDefinition: EditorStore['editDefinition'] = (edit) => {
    state.definition = ref(edit(state.definition));
  };

  return {
    state,
    editDefinition,
    replaceQuestion(question) {
      editDefinition((definition) => updateQuestion(definition, question));
    },
    setQuestionType(question, type) {
      const history = typeHistories.get(question.id) ?? [];
      typeHistories.set(question.id, [...history, question]);
      editDefinition((definition) =>
        changeQuestionType(definition, { question, type, history }, generateId),
      );
    },
    selectQuestion(questionId) {
      state.overlay = undefined;
      state.selectedQuestionId = questionId;
    },
    openOverlay(overlay) {
      Keyboard.dismiss();
      state.overlay = overlay;
    },
    closeOverlay() {
      state.overlay = undefined;
    },
  };
}
