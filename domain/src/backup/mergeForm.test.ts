import { expect, test } from 'vitest';
import { buildBackupForm, buildFormVersion } from '../../test/backupBuilders';
import { buildDefinition } from '../../test/builders';
import { mergeForm } from './mergeForm';

const SECOND_VERSION = buildFormVersion({
  id: 'second',
  number: 2,
  definition: buildDefinition({ title: 'Renamed' }),
});
const INCOMING_FORM = buildBackupForm({ versions: [buildFormVersion(), SECOND_VERSION] });

function buildStoredForm(overrides = {}) {
  return mergeForm(buildBackupForm(overrides), undefined);
}

test('versions are ordered by number, then publishedAt, then id', () => {
  const versions = [
    buildFormVersion({ id: 'a', number: 10, publishedAt: 1 }),
    buildFormVersion({ id: 'c', number: 2, publishedAt: 3 }),
    buildFormVersion({ id: 'b', number: 2, publishedAt: 3 }),
    buildFormVersion({ id: 'd', number: 2, publishedAt: 2 }),
  ];

  const merge = mergeForm(buildBackupForm({ versions }), undefined);

  expect(merge.versions.map(({ id }) => id)).toEqual(['d', 'b', 'c', 'a']);
});

test('an unedited working copy follows the new current version', () => {
  const { form } = mergeForm(INCOMING_FORM, buildStoredForm());

  expect(form).toMatchObject({
    currentVersionId: 'second',
    title: 'Renamed',
    draft: SECOND_VERSION.definition,
  });
});

test('an edited working copy is kept', () => {
  const draft = buildDefinition({ title: 'Edited here' });

  const { form } = mergeForm(INCOMING_FORM, buildStoredForm({ draft }));

  expect(form).toMatchObject({ currentVersionId: 'second', draft });
});

test('an older backup leaves the form unchanged', () => {
  const stored = mergeForm(INCOMING_FORM, undefined);

  expect(mergeForm(buildBackupForm(), stored).form).toEqual(stored.form);
});

test('a draft that another device published becomes published and follows it', () => {
  const { form } = mergeForm(INCOMING_FORM, buildStoredForm({ versions: [] }));

  expect(form).toMatchObject({ status: 'published', draft: SECOND_VERSION.definition });
});

test('an archived form stays archived', () => {
  const { form } = mergeForm(INCOMING_FORM, buildStoredForm({ isArchived: true }));

  expect(form.status).toBe('archived');
});
