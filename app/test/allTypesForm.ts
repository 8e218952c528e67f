import { QUESTION_TYPES } from '@form-kiosk/domain';
import { camelCase } from 'es-toolkit';
import { buildDefinition, buildOptions, buildQuestion } from '../../domain/test/builders';

const CHOICE_FIELDS = { options: buildOptions('Tea', 'Coffee'), allowOther: true };
const FIELDS_BY_TYPE = {
  single_choice: CHOICE_FIELDS,
  multi_choice: CHOICE_FIELDS,
  consent: { body: 'I accept the site rules.', requiresSignature: true },
};

/** One question of each type. Its id is its type in camel case, such as `shortText`. */
export const ALL_TYPES_DEFINITION = buildDefinition({
  title: 'Every question type',
  questions: QUESTION_TYPES.map((type) =>
    buildQuestion({ type, id: camelCase(type), label: type, ...FIELDS_BY_TYPE[type] }),
  ),
});

export const ALL_TYPES_VALUES = {
  shortText: 'Zoë 山田 😀',
  longText: 'Line one, "quoted"\nLine two',
  email: 'zoe@example.com',
  phone: '07700 900123',
  number: -37.5,
  date: '1990-03-01',
  yesNo: false,
  singleChoice: { optionIds: ['tea'] },
  multiChoice: { optionIds: ['coffee', 'other'], otherText: 'Maté' },
  rating: 4,
  nps: 0,
  signature: true,
  consent: true,
  photo: true,
};
