import { expect, test } from 'vitest';
import { BACKUP_LIMITS } from './backupFormat';
import { inspectArchive } from './inspectArchive';

const MANIFEST = { path: 'form-kiosk.json', uncompressedByteCount: 1 };

test.each(['../a', 'a/../../b', 'a/..', '/etc/a', '..\\a', '\\a', 'C:\\a'])(
  'the entry path %s is unsafe',
  (path) => {
    expect(inspectArchive([MANIFEST, { ...MANIFEST, path }])).toEqual({ problem: 'unsafe_path' });
  },
);

test.each(['a..b.png', '__MACOSX/._form-kiosk.json'])('the entry path %s is accepted', (path) => {
  expect(inspectArchive([MANIFEST, { ...MANIFEST, path }])).toMatchObject({ rootPath: '' });
});

test('an archive of several backups is refused, so that none is skipped silently', () => {
  const entries = [MANIFEST, { ...MANIFEST, path: 'other/form-kiosk.json' }];

  expect(inspectArchive(entries)).toEqual({ problem: 'foreign_archive' });
});

test.each([
  ['total size', [{ path: 'a.jpg', uncompressedByteCount: BACKUP_LIMITS.totalByteCount }]],
  ['JSON size', [{ path: 'a.json', uncompressedByteCount: BACKUP_LIMITS.jsonFileByteCount + 1 }]],
  ['entry count', Array(BACKUP_LIMITS.entryCount).fill({ path: 'a', uncompressedByteCount: 0 })],
])('an archive past the %s limit is too large', (_description, entries) => {
  expect(inspectArchive([MANIFEST, ...entries])).toEqual({ problem: 'too_large' });
});
