import { createFakeFileSystem } from '../../dev/fakes/createFakeFileSystem';
import { deleteLibraryFiles } from './deleteLibraryFiles';
import { splitPath } from './filePaths';

const DIRECTORIES = {
  ios: { systemTemporaryDirectory: '/tmp', cachesDirectory: '/Caches' },
  android: { systemTemporaryDirectory: '/cache', cachesDirectory: '/cache' },
};

async function createFileSystemWithFile(path) {
  const files = createFakeFileSystem();
  for (const directory of ['/tmp', '/Caches', '/cache', splitPath(path).directory]) {
    await files.createDirectory(directory);
  }
  await files.writeFile(path, 'text', 'utf8');
  return files;
}

test.each([
  ['ios', '/tmp/response.pdf'],
  ['ios', '/tmp/com.formkiosk-Inbox/backup.zip'],
  ['ios', '/Caches/9B2F6C1E-4D7A-4E38-A5C0-1F2E3D4C5B6A/document'],
  ['android', '/cache/VisionCamera_1.jpg'],
  ['android', '/cache/9b2f6c1e-4d7a-4e38-a5c0-1f2e3d4c5b6a/document'],
])('on %s, %s is deleted', async (platform, path) => {
  const files = await createFileSystemWithFile(path);

  await deleteLibraryFiles(files, DIRECTORIES[platform]);

  expect(await files.hasPath(path)).toBe(false);
});

test.each([
  ['ios', '/Caches/com.formkiosk/Cache.db'],
  ['android', '/cache/WebView/index'],
  ['android', '/cache/temporary/9b2f6c1e-4d7a-4e38-a5c0-1f2e3d4c5b6a'],
])('on %s, %s remains', async (platform, path) => {
  const files = await createFileSystemWithFile(path);

  await deleteLibraryFiles(files, DIRECTORIES[platform]);

  expect(await files.hasPath(path)).toBe(true);
});
