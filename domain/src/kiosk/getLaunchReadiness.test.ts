import { expect, test } from 'vitest';
import { buildDefinition } from '../../test/builders';
import { getLaunchReadiness } from './getLaunchReadiness';

const PUBLISHED_FORM = {
  formStatus: 'published',
  workingCopy: buildDefinition(),
  currentVersion: { name: '3', definition: buildDefinition() },
};

test.each([
  ['an unchanged form', {}, { status: 'ready' }],
  ['an archived form', { formStatus: 'archived' }, { status: 'archived' }],
  [
    'a form without a version',
    { formStatus: 'draft', currentVersion: undefined },
    { status: 'unpublished', isPublishable: true },
  ],
  [
    'a form with valid edits',
    { workingCopy: buildDefinition({ title: 'Lobby' }) },
    { status: 'changed', isPublishable: true, versionName: '3' },
  ],
  [
    'a form with invalid edits',
    { workingCopy: buildDefinition({ questions: [] }) },
    { status: 'changed', isPublishable: false, versionName: '3' },
  ],
])('getLaunchReadiness classifies %s', (_description, overrides, expected) => {
  expect(getLaunchReadiness({ ...PUBLISHED_FORM, ...overrides })).toEqual(expected);
});
