import type { FormDefinition } from '../forms/formDefinition';
import { LIMITS, type Question } from '../questions';
import { languageCodeSchema, type LanguageCode } from './languages';
import { translateText } from './translations';

/** One text that respondents see. */
export interface FormText {
  /** `title`, `description`, `section.<title>`, or `<question or option id>.<field>`. */
  key: string;
  field: keyof typeof MAX_FORM_TEXT_LENGTHS;
  sourceText: string;
  questionId?: string;
}

export const MAX_FORM_TEXT_LENGTHS = {
  title: LIMITS.titleLength,
  description: LIMITS.descriptionLength,
  section: LIMITS.sectionTitleLength,
  label: LIMITS.labelLength,
  help: LIMITS.helpLength,
  body: LIMITS.bodyLength,
  option: LIMITS.optionLabelLength,
  minLabel: LIMITS.scaleLabelLength,
  maxLabel: LIMITS.scaleLabelLength,
};

type MapText = (text: FormText) => string;

/** Returns the base language, then each language that has a translation. */
export function listFormLanguages({ language, translations }: FormDefinition): LanguageCode[] {
  const translatedLanguages = languageCodeSchema.options.filter(
    (code) => code !== language && translations[code] !== undefined,
  );
  return [language, ...translatedLanguages];
}

/** Returns each non-empty translatable text once, in reading order. */
export function listFormTexts(definition: FormDefinition): FormText[] {
  const textsByKey = new Map<string, FormText>();
  mapFormTexts(definition, (text) => {
    if (text.sourceText.trim() !== '' && !textsByKey.has(text.key)) {
      textsByKey.set(text.key, text);
    }
    return text.sourceText;
  });
  return [...textsByKey.values()];
}

/** Returns `definition` with the wording that a respondent sees in `language`. */
export function translateDefinition(
  definition: FormDefinition,
  language: LanguageCode,
): FormDefinition {
  const translation = definition.translations[language];
  if (language === definition.language || translation === undefined) {
    return definition;
  }
  return mapFormTexts(definition, (text) => translateText(translation, text.key, text.sourceText));
}

export function mapFormTexts(definition: FormDefinition, mapText: MapText): FormDefinition {
  const { title, description, questions } = definition;
  return {
    ...definition,
    title: mapText({ key: 'title', field: 'title', sourceText: title }),
    description: mapText({ key: 'description', field: 'description', sourceText: description }),
    questions: questions.map((question) => mapQuestionTexts(question, mapText)),
  };
}

function mapQuestionTexts(question: Question, mapText: MapText): Question {
  function mapField(field: FormText['field'], sourceText: string, key?: string): string {
    const questionId = question.id;
    return mapText({ key: key ?? `${questionId}.${field}`, field, sourceText, questionId });
  }

  const copy = { ...question };
  copy.sectionTitle &&= mapField('section', copy.sectionTitle, `section.${copy.sectionTitle}`);
  copy.label = mapField('label', copy.label);
  copy.help &&= mapField('help', copy.help);
  if ('body' in copy) {
    copy.body = mapField('body', copy.body);
  }
  if ('options' in copy) {
    copy.options = copy.options.map(({ id, label }) => ({
      id,
      label: mapField('option', label, `${id}.option`),
    }));
  }
  if (copy.type === 'rating' || copy.type === 'nps') {
    copy.minLabel &&= mapField('minLabel', copy.minLabel);
    copy.maxLabel &&= mapField('maxLabel', copy.maxLabel);
  }
  return copy;
}
