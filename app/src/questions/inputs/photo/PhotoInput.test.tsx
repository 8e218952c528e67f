import { screen, waitFor } from '@testing-library/react-native';
import { createFakeCamera } from '../../../../dev/fakes/createFakeCamera';
import { createFakeFileSystem } from '../../../../dev/fakes/createFakeFileSystem';
import { createTestServices } from '../../../../test/createTestServices';
import { pressControl } from '../../../../test/renderApp';
import { renderFormFlow } from '../../../../test/renderFormFlow';

async function renderPhotoQuestion({ cameraState = 'granted', required = true } = {}) {
  const files = createFakeFileSystem();
  const services = await createTestServices({
    files,
    camera: createFakeCamera(files, cameraState),
  });
  const flow = await renderFormFlow([{ type: 'photo', required }], { services });
  const listStoredPaths = async () =>
    (await files.listDirectory('/data/attachments')).map(({ name }) => `attachments/${name}`);
  return { ...flow, files, listStoredPaths };
}

async function takePhoto(openLabel = 'Open camera') {
  await pressControl(openLabel);
  await pressControl('Take photo');
  await screen.findByLabelText('Your photo');
}

/** Starts a capture that does not end until the returned function is called. */
async function startSlowCapture(files) {
  const { readFile } = files;
  let resumeCapture;
  const pause = new Promise((resolve) => (resumeCapture = resolve));
  files.readFile = (...parameters) => pause.then(() => readFile(...parameters));
  await pressControl('Open camera');
  await pressControl('Take photo');
  return resumeCapture;
}

test('a retaken photo replaces the first file', async () => {
  const { submitAnswers, listStoredPaths } = await renderPhotoQuestion();
  await takePhoto();

  await takePhoto('Retake');

  const [{ attachmentPath }] = await submitAnswers();
  expect(await listStoredPaths()).toEqual([attachmentPath]);
});

test('Remove deletes the file', async () => {
  const { listStoredPaths } = await renderPhotoQuestion();
  await takePhoto();

  await pressControl('Remove');

  expect(await listStoredPaths()).toEqual([]);
});

test('Remove during a pending submit keeps the file', async () => {
  const { services, listStoredPaths } = await renderPhotoQuestion();
  await takePhoto();
  // A transaction that never ends keeps the submit pending.
  void services.database.runTransaction(() => new Promise(() => {}));
  await pressControl('Submit');

  await pressControl('Remove');

  expect(await listStoredPaths()).toHaveLength(1);
});

test('a respondent is not offered the photo library', async () => {
  await renderPhotoQuestion();

  expect(screen.queryByRole('button', { name: 'Choose from library' })).not.toBeOnTheScreen();
});

test('a required photo blocks Submit while the camera works', async () => {
  await renderPhotoQuestion();

  await pressControl('Submit');

  expect(screen.getByRole('alert')).toHaveAccessibleName('Add a photo to continue');
});

test.each([
  ['denied', ['Open camera'], 'Camera access is turned off'],
  ['no_camera', ['Open camera'], 'This device has no camera'],
  ['failing', ['Open camera', 'Take photo'], 'The photo couldn’t be added'],
])(
  'camera state %s lets the respondent pass a required photo',
  async (cameraState, labels, expectedMessage) => {
    const { submitAnswers } = await renderPhotoQuestion({ cameraState });

    for (const label of labels) {
      await pressControl(label);
    }

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await submitAnswers()).toEqual([]);
  },
);

test('Submit is busy during a capture', async () => {
  const { files } = await renderPhotoQuestion({ required: false });

  await startSlowCapture(files);

  expect(await screen.findByRole('button', { name: 'Submit', busy: true })).toBeDisabled();
});

test('a capture that ends after a reset does not reach the next respondent', async () => {
  const { files, session, listStoredPaths } = await renderPhotoQuestion({ required: false });
  const resumeCapture = await startSlowCapture(files);
  session.reset();
  await screen.findByText('Open camera');

  resumeCapture();

  await waitFor(async () =>
    expect(await files.listDirectory(files.temporaryDirectory)).toEqual([]),
  );
  await waitFor(async () => expect(await listStoredPaths()).toEqual([]));
  expect(screen.queryByText('Retake')).not.toBeOnTheScreen();
});
