import { expect, test } from 'vitest';
import { buildDefinition, buildQuestion } from '../../test/builders';
import { buildOutline, moveQuestion } from './outline';
import { removeSection, renameSection, startSection } from './sectionEdits';
import { listTextsWithStatus } from './translationEdits';

/** `layout` lists questions as `<section>:<id>`, separated by spaces. */
function parseLayout(layout) {
  const questions = layout.split(' ').map((entry) => {
    const [sectionTitle, id] = entry.split(':');
    return buildQuestion({ id, sectionTitle: sectionTitle || undefined });
  });
  return buildDefinition({ questions });
}

function formatLayout({ questions }) {
  return questions.map(({ id, sectionTitle = '' }) => `${sectionTitle}:${id}`).join(' ');
}

test('the outline has a heading wherever the section changes', () => {
  const outline = buildOutline(parseLayout(':a A:b A:c :d'));

  expect(outline.map((item) => item.questionId ?? `[${item.title}]`).join(' ')).toBe(
    'a [A] b c [] d',
  );
});

test.each([
  ['within its section', 'b', 1, 'A:b A:a B:c'],
  ['below the next heading', 'b', 3, 'A:a B:b B:c'],
  ['to the end', 'a', 4, 'A:b B:c B:a'],
  ['above its heading', 'c', 3, 'A:a A:b A:c'],
  ['above the first heading', 'b', 0, ':b A:a B:c'],
])('a question moved %s joins the section where it lands', (_name, id, outlineIndex, expected) => {
  expect(formatLayout(moveQuestion(parseLayout('A:a A:b B:c'), id, outlineIndex))).toBe(expected);
});

test('startSection splits a section and stops at the next one', () => {
  const result = startSection(parseLayout('A:a A:b A:c B:d'), 'b', 'New');

  expect(formatLayout(result)).toBe('A:a New:b New:c B:d');
});

test('renameSection leaves a later section with the same title', () => {
  expect(formatLayout(renameSection(parseLayout('A:a B:b A:c'), 'a', 'New'))).toBe('New:a B:b A:c');
});

test('the translation of a renamed section becomes outdated', () => {
  const translations = { es: { 'section.You': { text: 'Usted', sourceText: 'You' } } };

  const result = renameSection({ ...parseLayout('You:a'), translations }, 'a', 'Guest');

  expect(listTextsWithStatus(result, 'es', ['outdated'])).toMatchObject([{ sourceText: 'Guest' }]);
});

test.each([
  ['a', ':a B:b B:c'],
  ['b', 'A:a A:b A:c'],
])('removing the section at question %s keeps its questions', (id, expected) => {
  expect(formatLayout(removeSection(parseLayout('A:a B:b B:c'), id))).toBe(expected);
});
