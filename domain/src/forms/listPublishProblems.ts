import { compact } from 'es-toolkit';
import { LANGUAGES, listFormLanguages, listFormTexts, MAX_FORM_TEXT_LENGTHS } from '../languages';
import type { LanguageCode } from '../languages';
import { isAnswerable, LIMITS, listQuestionProblems, type Question } from '../questions';
import { listLengthProblems, listRequiredTextProblems } from '../questions/textProblems';
import { findConditionProblem } from './findConditionProblem';
import type { FormDefinition } from './formDefinition';

/** The optional properties locate the problem. A problem of the question count has none of them. */
export interface PublishProblem {
  message: string;
  questionId?: string;
  formField?: 'title' | 'description';
  /** The language of a translation that is too long. */
  language?: LanguageCode;
}

export function listPublishProblems(definition: FormDefinition): PublishProblem[] {
  const { title, description, questions } = definition;
  const [, ...translatedLanguages] = listFormLanguages(definition);
  return [
    ...locateProblems(
      { formField: 'title' },
      listRequiredTextProblems('form title', title, LIMITS.titleLength),
    ),
    ...locateProblems(
      { formField: 'description' },
      listLengthProblems('description', description, LIMITS.descriptionLength),
    ),
    ...locateProblems({}, listQuestionCountProblems(questions)),
    ...questions.flatMap((question) =>
      locateProblems(
        { questionId: question.id },
        compact([...listQuestionProblems(question), findConditionProblem(question, questions)]),
      ),
    ),
    ...translatedLanguages.flatMap((language) => listTranslationProblems(definition, language)),
  ];
}

function locateProblems(
  location: Omit<PublishProblem, 'message'>,
  messages: string[],
): PublishProblem[] {
  return messages.map((message) => ({ ...location, message }));
}

function listQuestionCountProblems(questions: Question[]): string[] {
  if (questions.length > LIMITS.questionCount) {
    return [`A form can have at most ${LIMITS.questionCount} questions.`];
  }
  return questions.some(isAnswerable) ? [] : ['Add at least one question that people can answer.'];
}

function listTranslationProblems(
  definition: FormDefinition,
  language: LanguageCode,
): PublishProblem[] {
  const translation = definition.translations[language];
  const fieldName = `${LANGUAGES[language].englishName} translation`;
  return listFormTexts(definition).flatMap(({ key, field, questionId }) =>
    locateProblems(
      { language, questionId },
      listLengthProblems(fieldName, translation?.[key]?.text, MAX_FORM_TEXT_LENGTHS[field]),
    ),
  );
}
