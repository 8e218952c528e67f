import { mapValues, omit, pick } from 'es-toolkit';
import type { FormDefinition } from '../forms';
import { listFormTexts, type FormText, type LanguageCode, type Translation } from '../languages';
import { getTranslationStatus } from './getTranslationStatus';
import type { TranslationEntry, TranslationStatus } from './getTranslationStatus';

function setTranslation(
  definition: FormDefinition,
  language: LanguageCode,
  translation: Translation,
): FormDefinition {
  return { ...definition, translations: { ...definition.translations, [language]: translation } };
}

export function addLanguage(definition: FormDefinition, language: LanguageCode): FormDefinition {
  return setTranslation(definition, language, definition.translations[language] ?? {});
}

export function removeLanguage(definition: FormDefinition, language: LanguageCode): FormDefinition {
  return { ...definition, translations: omit(definition.translations, [language]) };
}

/** An empty `entry.text` removes the entry. */
export function setTranslationEntry(
  definition: FormDefinition,
  language: LanguageCode,
  textKey: string,
  entry: TranslationEntry,
): FormDefinition {
  const translation = definition.translations[language] ?? {};
  return setTranslation(
    definition,
    language,
    entry.text === '' ? omit(translation, [textKey]) : { ...translation, [textKey]: entry },
  );
}

export function listTextsWithStatus(
  definition: FormDefinition,
  language: LanguageCode,
  statuses: TranslationStatus[],
): FormText[] {
  const translation = definition.translations[language];
  return listFormTexts(definition).filter(({ key, sourceText }) =>
    statuses.includes(getTranslationStatus(translation?.[key], sourceText)),
  );
}

/** Removes the translations of deleted texts, which the working copy retains for Undo. */
export function removeUnusedTranslations(definition: FormDefinition): FormDefinition {
  const textKeys = listFormTexts(definition).map(({ key }) => key);
  const translations = mapValues(definition.translations, (translation = {}) =>
    pick(translation, textKeys),
  );
  return { ...definition, translations };
}
