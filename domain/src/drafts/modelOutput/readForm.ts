import { compact, maxBy } from 'es-toolkit';
import type { GeneratedForm, GeneratedQuestion } from '../generatedForm';
import { findText, readObject, type ModelObject } from './modelObject';
import { readQuestion } from './readQuestion';

const LIST_KEYS = ['questions', 'fields', 'sections', 'pages', 'elements', 'items'];
const MAX_NESTING_DEPTH = 5;

/** Finds the questions in a JSON value: a bare array, a form object, or a wrapper around either. */
export function readForm(value: unknown, depth = 0): GeneratedForm {
  if (depth > MAX_NESTING_DEPTH) {
    return { questions: [] };
  }
  if (Array.isArray(value)) {
    const isWrappedForm = value.length === 1 && findList(readObject(value[0])) !== undefined;
    return isWrappedForm ? readForm(value[0], depth + 1) : { questions: readList(value, depth) };
  }
  const object = readObject(value);
  const title = findText(object, 'title', 'formtitle', 'name');
  const list = findList(object);
  if (list !== undefined) {
    return { title, questions: readList(list, depth) };
  }
  if (isQuestionObject(object)) {
    return { questions: [] };
  }
  const innerForms = [...object.values()]
    .filter((inner) => !isStringList(inner))
    .map((inner) => readForm(inner, depth + 1));
  return { title, ...getLargestForm(innerForms) };
}

export function isQuestionObject(object: ModelObject): boolean {
  return findText(object, 'label', 'question') !== undefined;
}

/** Returns the first of the forms with the most questions. */
export function getLargestForm(forms: GeneratedForm[]): GeneratedForm {
  return maxBy(forms, (form) => form.questions.length) ?? { questions: [] };
}

function isStringList(value: unknown): boolean {
  return Array.isArray(value) && value.every((entry) => typeof entry === 'string');
}

function findList(object: ModelObject): unknown[] | undefined {
  const keyedQuestions = readKeyedValues(object.get('questions'));
  if (keyedQuestions.length > 0) {
    return keyedQuestions;
  }
  const list = LIST_KEYS.map((key) => object.get(key)).find((value) => Array.isArray(value));
  const isOptionList = isQuestionObject(object) && isStringList(list);
  return isOptionList ? undefined : list;
}

/** Reads `{ "q1": {...}, "q2": {...} }`, or a single question, where an array was expected. */
function readKeyedValues(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return isQuestionObject(readObject(value)) ? [value] : Object.values(value);
}

function readList(entries: unknown[], depth: number): GeneratedQuestion[] {
  if (depth > MAX_NESTING_DEPTH) {
    return [];
  }
  const objects = isStringList(entries) ? entries.map((label) => ({ label })) : entries;
  return objects.map(readObject).flatMap((object) => {
    const sectionEntries = findList(object);
    if (sectionEntries === undefined) {
      return compact([readQuestion(object)]);
    }
    const sectionTitle = findText(object, 'sectiontitle', 'title', 'section', 'label', 'name');
    return readList(sectionEntries, depth + 1).map((question) => ({
      ...question,
      sectionTitle: question.sectionTitle ?? sectionTitle,
    }));
  });
}
