import { Platform } from 'react-native';
import { TEST_TIME } from '../../../domain/test/builders';
import { createTestServices } from '../../test/createTestServices';
import { shareTemporaryFile } from './shareTemporaryFile';

const MILLISECONDS_PER_MINUTE = 60_000;

async function createServicesOn(platform) {
  Platform.OS = platform;
  return createTestServices();
}

function shareText(services, { signal = new AbortController().signal, onWrite } = {}) {
  return shareTemporaryFile(services, signal, async (directory) => {
    const path = `${directory}/responses.csv`;
    await services.files.writeFile(path, 'text', 'utf8');
    onWrite?.();
    return { path, mimeType: 'text/csv' };
  });
}

test('on iOS the file is deleted when the share sheet closes', async () => {
  const services = await createServicesOn('ios');

  await shareText(services);

  expect(await services.files.hasPath(services.sharedFiles[0].path)).toBe(false);
});

test.each([
  [59, true],
  [61, false],
])(
  'on Android, after a second share %i minutes later, the first file exists: %s',
  async (minutes, expected) => {
    const services = await createServicesOn('android');
    await shareText(services);
    services.clock.setTime(TEST_TIME + minutes * MILLISECONDS_PER_MINUTE);

    await shareText(services);

    expect(await services.files.hasPath(services.sharedFiles[0].path)).toBe(expected);
  },
);

test('a failed write leaves no partial file', async () => {
  const services = await createServicesOn('android');
  function onWrite() {
    throw new Error('ENOSPC');
  }

  await expect(shareText(services, { onWrite })).rejects.toThrow('ENOSPC');

  expect(await services.files.listDirectory('/temporary/shared')).toEqual([]);
});

test('an abort during the write opens no share sheet', async () => {
  const services = await createServicesOn('android');
  const controller = new AbortController();

  const sharing = shareText(services, {
    signal: controller.signal,
    onWrite: () => controller.abort(),
  });

  await expect(sharing).rejects.toThrow('aborted');
  expect(services.sharedFiles).toEqual([]);
});
