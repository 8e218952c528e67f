import { expect, test } from 'vitest';
import { createIdSequence } from '../../test/builders';
import { createFormDefinition } from './createFormDefinition';

function convertOptions(options) {
  const question = { type: 'single_choice', label: 'Question', required: false, options };
  return createFormDefinition({ questions: [question] }, createIdSequence()).questions[0];
}

test('a draft without a title gets the default title', () => {
  expect(createFormDefinition({ questions: [] }, createIdSequence()).title).toBe('Untitled form');
});

test('an Other option becomes the built-in one with a text field', () => {
  const question = convertOptions(['Car', 'Other (please specify)']);

  expect(question).toMatchObject({ options: [{ label: 'Car' }], allowOther: true });
});

test('the unlabelled points of a scale are named after their neighbors', () => {
  const { options } = convertOptions(['Low', '-', 'Medium', '-', 'High']);

  expect(options.map(({ label }) => label)).toEqual([
    'Low',
    'Low – Medium',
    'Medium',
    'Medium – High',
    'High',
  ]);
});
