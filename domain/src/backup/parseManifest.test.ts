import { expect, test } from 'vitest';
import { buildBackupForm, buildFormVersion } from '../../test/backupBuilders';
import { buildDefinition, buildQuestion, TEST_TIME } from '../../test/builders';
import { DEFAULT_KIOSK_SETTINGS } from '../kiosk';
import { parseManifest } from './parseManifest';

function buildManifest(forms) {
  return { formatVersion: 1, kind: 'backup', createdAt: TEST_TIME, deviceName: 'Lobby', forms };
}

test('a valid manifest is returned unchanged', () => {
  const manifest = buildManifest([buildBackupForm()]);

  expect(parseManifest(JSON.stringify(manifest))).toEqual(manifest);
});

test('a newer format is recognized whatever else it holds', () => {
  expect(parseManifest('{"formatVersion":2}')).toEqual({ problem: 'newer_format' });
});

test.each(['', '{"formatVersion":1', 'null', '{"formatVersion":1}'])('%j is damaged', (json) => {
  expect(parseManifest(json)).toEqual({ problem: 'damaged_content' });
});

test.each([
  ['an id with a path separator', { id: '../form', versions: [] }],
  ['a time that no date can show', { updatedAt: 9e15 }],
  [
    'a logo outside the attachments',
    { kioskSettings: { ...DEFAULT_KIOSK_SETTINGS, logoPath: 'form-kiosk.db' } },
  ],
  ["another form's version", { versions: [buildFormVersion({ formId: 'other' })] }],
  ['a repeated version', { versions: [buildFormVersion(), buildFormVersion()] }],
  [
    'a version without questions',
    { versions: [buildFormVersion({ definition: buildDefinition({ questions: [] }) })] },
  ],
  [
    'a repeated question id',
    { draft: buildDefinition({ questions: [buildQuestion(), buildQuestion()] }) },
  ],
])('a form with %s is damaged', (_description, overrides) => {
  const json = JSON.stringify(buildManifest([buildBackupForm(overrides)]));

  expect(parseManifest(json)).toEqual({ problem: 'damaged_content' });
});
