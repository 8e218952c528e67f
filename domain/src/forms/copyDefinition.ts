import { mapKeys, mapValues } from 'es-toolkit';
import type { GenerateId } from '../id';
import type { Question } from '../questions';
import type { FormDefinition } from './formDefinition';

/** Returns a copy with new question and option ids. Conditions and translations follow them. */
export function copyDefinition(definition: FormDefinition, generateId: GenerateId): FormDefinition {
  const newIds = new Map(definition.questions.flatMap(listIds).map((id) => [id, generateId()]));
  const mapId = (id: string): string => newIds.get(id) ?? id;

  return {
    ...definition,
    questions: definition.questions.map((question) => replaceIds(question, mapId)),
    translations: mapValues(definition.translations, (translation = {}) =>
      // A text key is `<owner id>.<field>`.
      mapKeys(translation, (_entry, textKey) => textKey.replace(/^[^.]+(?=\.)/, mapId)),
    ),
  };
}

function listIds(question: Question): string[] {
  const options = 'options' in question ? question.options : [];
  return [question.id, ...options.map((option) => option.id)];
}

function replaceIds(question: Question, mapId: (id: string) => string): Question {
  const copy = { ...question, id: mapId(question.id) };
  if ('options' in copy) {
    copy.options = copy.options.map((option) => ({ ...option, id: mapId(option.id) }));
  }
  if (copy.condition !== undefined) {
    const { questionId, operator, value } = copy.condition;
    copy.condition = {
      questionId: mapId(questionId),
      operator,
      value: typeof value === 'string' ? mapId(value) : value,
    };
  }
  return copy;
}
