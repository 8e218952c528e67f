import { expect, test } from 'vitest';
import { buildDefinition } from '../../test/builders';
import { listFormLanguages } from '../languages';
import { getTranslationStatus } from './getTranslationStatus';
import { removeQuestion } from './questionEdits';
import {
  addLanguage,
  listTextsWithStatus,
  removeLanguage,
  removeUnusedTranslations,
  setTranslationEntry,
} from './translationEdits';

const entry = { text: 'Nombre', sourceText: 'Name' };
const translated = buildDefinition({ translations: { es: { 'name.label': entry } } });

test.each([
  [undefined, 'Name', 'missing'],
  [{ ...entry, text: ' ' }, 'Name', 'missing'],
  [entry, 'Name ', 'translated'],
  [entry, 'Full name', 'outdated'],
])('the entry %j for the source text %j is %s', (translationEntry, sourceText, expected) => {
  expect(getTranslationStatus(translationEntry, sourceText)).toBe(expected);
});

test('every text of an added language is missing', () => {
  const texts = listTextsWithStatus(addLanguage(translated, 'de'), 'de', ['missing']);

  expect(texts.map(({ sourceText }) => sourceText)).toEqual(['Visitor sign-in', 'Name']);
});

test('a removed language is no longer offered', () => {
  expect(listFormLanguages(removeLanguage(translated, 'es'))).toEqual(['en']);
});

test('clearing a translation removes its entry and keeps the language', () => {
  const result = setTranslationEntry(translated, 'es', 'name.label', { ...entry, text: '' });

  expect(result.translations).toEqual({ es: {} });
});

test('removeUnusedTranslations drops the translations of a deleted question', () => {
  const result = removeUnusedTranslations(removeQuestion(translated, 'name'));

  expect(result.translations).toEqual({ es: {} });
});

test('removeUnusedTranslations keeps the translations in use', () => {
  expect(removeUnusedTranslations(translated)).toEqual(translated);
});
