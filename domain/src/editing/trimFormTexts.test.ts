import { expect, test } from 'vitest';
import { buildDefinition, buildOptions, buildQuestion } from '../../test/builders';
import { trimFormTexts } from './trimFormTexts';

test('the title, labels and options lose their surrounding spaces', () => {
  const question = buildQuestion({
    type: 'single_choice',
    label: ' Drink ',
    options: buildOptions('Tea '),
  });

  expect(trimFormTexts(buildDefinition({ title: 'Café ', questions: [question] }))).toMatchObject({
    title: 'Café',
    questions: [{ label: 'Drink', options: [{ label: 'Tea' }] }],
  });
});

test('a question with nothing to trim keeps its identity', () => {
  const definition = buildDefinition();

  expect(trimFormTexts(definition).questions[0]).toBe(definition.questions[0]);
});
