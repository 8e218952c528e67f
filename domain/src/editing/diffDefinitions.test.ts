import { expect, test } from 'vitest';
import { buildDefinition, buildQuestion } from '../../test/builders';
import { diffDefinitions } from './diffDefinitions';
import { hasSameDefinition } from './hasSameDefinition';
import { updateQuestion } from './questionEdits';

/** Each letter of `ids` is one question. */
function buildForm(ids) {
  return buildDefinition({ questions: [...ids].map((id) => buildQuestion({ id })) });
}

function joinIds(questions) {
  return questions.map(({ id }) => id).join('');
}

const base = buildForm('abcde');

test.each([
  { ids: 'xabcde', added: 'x', moved: '', removed: '' },
  { ids: 'bcde', added: '', moved: '', removed: 'a' },
  { ids: 'eabcd', added: '', moved: 'e', removed: '' },
  { ids: 'bcdea', added: '', moved: 'a', removed: '' },
  { ids: 'eaxcd', added: 'x', moved: 'e', removed: 'b' },
])('abcde to $ids adds $added, moves $moved and removes $removed', ({ ids, ...expected }) => {
  const { added, moved, removed } = diffDefinitions(base, buildForm(ids));

  expect({ added: joinIds(added), moved: joinIds(moved), removed: joinIds(removed) }).toEqual(
    expected,
  );
});

test('an edited question lists the fields that differ', () => {
  const current = updateQuestion(base, buildQuestion({ id: 'b', label: 'Edited', maxLength: 9 }));

  expect(diffDefinitions(base, current).edited).toMatchObject([
    { question: { id: 'b' }, fields: ['label', 'maxLength'] },
  ]);
});

test('an edited title and an added language are form fields', () => {
  const current = { ...base, title: 'Edited', translations: { es: {} } };

  expect(diffDefinitions(base, current).formFields).toEqual(['title', 'translations']);
});

test('an empty field is not an edit of an absent one', () => {
  const current = updateQuestion(base, buildQuestion({ id: 'b', help: '' }));

  expect(diffDefinitions(base, current).edited).toEqual([]);
});

test.each([
  ['an equal copy', buildForm('abcde'), true],
  ['an empty help text', updateQuestion(base, buildQuestion({ id: 'b', help: '' })), true],
  ['a minimum of 0', updateQuestion(base, buildQuestion({ id: 'b', minLength: 0 })), false],
  ['another order', buildForm('abced'), false],
  ['an appended question', buildForm('abcdef'), false],
  ['another title', { ...base, title: 'Edited' }, false],
])('hasSameDefinition with %s', (_name, current, expected) => {
  expect(hasSameDefinition(base, current)).toBe(expected);
});
