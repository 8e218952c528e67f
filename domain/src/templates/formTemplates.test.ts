import { expect, test } from 'vitest';
import { createIdSequence } from '../../test/builders';
import { copyDefinition, formDefinitionSchema, listPublishProblems } from '../forms';
import { listFormTexts } from '../languages';
import { FORM_TEMPLATES } from './formTemplates';

test.each(Object.entries(FORM_TEMPLATES))(
  'a copy of the template %s can be published',
  (_name, { definition }) => {
    const copy = formDefinitionSchema.parse(copyDefinition(definition, createIdSequence()));

    expect(listPublishProblems(copy)).toEqual([]);
  },
);

test.each(['es', 'fr', 'de', 'zh', 'ar'])('the hotel template has every text in %s', (language) => {
  const copy = copyDefinition(FORM_TEMPLATES.hotelStay.definition, createIdSequence());

  const missingTexts = listFormTexts(copy).filter(
    ({ key }) => !copy.translations[language][key]?.text,
  );

  expect(missingTexts).toEqual([]);
});
