import { compact, uniqBy } from 'es-toolkit';
import { LIMITS, QUESTION_TYPES, type QuestionType } from '../../questions';
import { fitText } from '../fitText';
import type { GeneratedQuestion } from '../generatedForm';
import { findNumber, findText, normalizeName, readObject, type ModelObject } from './modelObject';

const LABEL_KEYS = ['label', 'question', 'questiontext', 'text', 'title', 'prompt', 'name'];
const LETTER_OR_SYMBOL = /[\p{L}\p{N}\p{So}]/u;
const TRUE_TEXT = /^(true|yes|required|1)$/i;

/** The product's type names, and the names that HTML and other form tools give the same types. */
const TYPES_BY_NAME = new Map<string, QuestionType>([
  ...QUESTION_TYPES.map((type) => [normalizeName(type), type] as const),
  ['textarea', 'long_text'],
  ['paragraph', 'long_text'],
  ['emailaddress', 'email'],
  ['tel', 'phone'],
  ['telephone', 'phone'],
  ['phonenumber', 'phone'],
  ['integer', 'number'],
  ['decimal', 'number'],
  ['numeric', 'number'],
  ['boolean', 'yes_no'],
  ['radio', 'single_choice'],
  ['select', 'single_choice'],
  ['selectone', 'single_choice'],
  ['singleselect', 'single_choice'],
  ['dropdown', 'single_choice'],
  ['choice', 'single_choice'],
  ['multiplechoice', 'multi_choice'],
  ['multiselect', 'multi_choice'],
  ['selectmultiple', 'multi_choice'],
  ['checkbox', 'multi_choice'],
  ['checkboxes', 'multi_choice'],
  ['starrating', 'rating'],
]);

/** Returns `undefined` if `object` has no label. A field of the wrong JSON type is ignored. */
export function readQuestion(object: ModelObject): GeneratedQuestion | undefined {
  const fields = new Map([...readObject(object.get('validation')), ...object]);
  const label = findText(fields, ...LABEL_KEYS);
  if (label === undefined || !LETTER_OR_SYMBOL.test(label)) {
    return undefined;
  }
  const options = readOptions(
    fields.get('options') ?? fields.get('choices') ?? fields.get('items'),
  );
  return {
    type: readType(fields, options),
    label,
    required: readBoolean(fields.get('required') ?? fields.get('isrequired')),
    help: findText(fields, 'help', 'helptext', 'hint', 'description'),
    sectionTitle: findText(fields, 'sectiontitle', 'section'),
    options,
    ratingMax: findNumber(fields, 'ratingmax', 'maxrating', 'scale'),
    minLabel: findText(fields, 'minlabel'),
    maxLabel: findText(fields, 'maxlabel'),
    ...readNumberLimits(fields),
    minLength: findNumber(fields, 'minlength'),
    maxLength: findNumber(fields, 'maxlength'),
    pattern: findText(fields, 'pattern', 'regex'),
    body: findText(fields, 'body'),
  };
}

function readType(fields: ModelObject, options: string[]): QuestionType {
  const typeName = findText(fields, 'type', 'questiontype', 'fieldtype');
  if (typeName === undefined) {
    return options.length > 0 ? 'single_choice' : 'short_text';
  }
  return TYPES_BY_NAME.get(normalizeName(typeName)) ?? 'short_text';
}

function readBoolean(value: unknown): boolean {
  return typeof value !== 'object' && TRUE_TEXT.test(String(value));
}

/** A schema-constrained model writes 0 for both limits where it means no limit. */
function readNumberLimits(fields: ModelObject): Pick<GeneratedQuestion, 'min' | 'max'> {
  const min = findNumber(fields, 'min', 'minimum');
  const max = findNumber(fields, 'max', 'maximum');
  return min === 0 && max === 0 ? {} : { min, max };
}

function readOptions(value: unknown): string[] {
  const entries: unknown = typeof value === 'string' ? value.split(/[,;|\n]/) : value;
  const values: unknown[] = Array.isArray(entries) ? entries : [...readObject(entries).values()];
  const labels = values.map((option) => fitText(readOptionLabel(option), LIMITS.optionLabelLength));
  return uniqBy(compact(labels), (label) => label.toLowerCase());
}

function readOptionLabel(option: unknown): string {
  return typeof option === 'object'
    ? (findText(readObject(option), ...LABEL_KEYS, 'value') ?? '')
    : String(option);
}
