import { screen } from '@testing-library/react-native';
import { FakeAuthProvider } from '../../../../dev/fakes/FakeAuthProvider';
import { pressControl } from '../../../../test/renderApp';
import { renderDrafting, SIGN_IN_PROMPT, submitPrompt } from '../../../../test/renderDrafting';

test.each([
  ['unsupported_device', 'On-device AI isn’t available here'],
  ['unsupported_system', 'On-device AI needs a newer system'],
  ['disabled', 'Apple Intelligence is turned off'],
  ['not_ready', 'On-device AI isn’t ready'],
  ['downloading', 'Downloading the AI model'],
])('the availability %s has its own explanation', async (availability, expectedTitle) => {
  await renderDrafting({ availability });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('the prompt appears when the admin returns from turning the model on', async () => {
  const { model, changeAppState } = await renderDrafting({ availability: 'disabled' });
  await screen.findByText('Apple Intelligence is turned off');

  model.availability = 'available';
  await changeAppState('active');

  expect(await screen.findByLabelText('Describe your form')).toBeOnTheScreen();
});

describe('on Android', () => {
  const ANDROID_OPTIONS = { availability: 'consent_required', platform: 'android' };

  async function startDownload(runDownload) {
    const { model } = await renderDrafting(ANDROID_OPTIONS);
    model.runDownload = runDownload;
    await pressControl('Allow on-device AI');
    await pressControl('Download model');
  }

  test('ML Kit does not start before consent', async () => {
    const { model } = await renderDrafting(ANDROID_OPTIONS);

    await screen.findByText(/sends device identifiers and usage statistics to Google/);

    expect(model.isInitialized).toBe(false);
  });

  test('the download shows its progress', async () => {
    await startDownload((onProgress) => new Promise(() => onProgress(0.42)));

    expect(await screen.findByText('42%')).toBeOnTheScreen();
  });

  test('the prompt appears after the download', async () => {
    await startDownload(async () => 'completed');

    expect(await screen.findByLabelText('Describe your form')).toBeOnTheScreen();
  });

  test('a download to a full device says so', async () => {
    await startDownload(async () => 'insufficient_storage');

    expect(await screen.findByText(/There isn’t enough storage/)).toBeOnTheScreen();
  });
});

describe('cloud AI', () => {
  async function renderCloudDrafting(overrides) {
    const app = await renderDrafting({
      availability: 'unsupported_device',
      isCloudAiEnabled: true,
      overrides,
    });
    await pressControl('Use cloud AI');
    return app;
  }

  test('is not offered before opt-in', async () => {
    await renderDrafting({ availability: 'unsupported_device' });

    await screen.findByText('Cloud AI is off');

    expect(screen.queryByText('Use cloud AI')).toBeNull();
  });

  test('is not a silent fallback for a failed on-device draft', async () => {
    const { model, cloudEngine } = await renderDrafting({ isCloudAiEnabled: true });
    model.queuedReplies.push({ status: 'failed', code: 'unavailable' });

    await submitPrompt();
    await screen.findByText('On-device AI isn’t available right now');

    expect(cloudEngine.requests).toEqual([]);
  });

  test('receives only the prompt and the question limit', async () => {
    const { cloudEngine } = await renderCloudDrafting();

    await submitPrompt();
    await screen.findByText('Accept');

    expect(cloudEngine.requests).toEqual([{ prompt: SIGN_IN_PROMPT, maxQuestionCount: 40 }]);
  });

  test('never shows "On this device"', async () => {
    await renderCloudDrafting();

    await screen.findByText('Cloud AI');

    expect(screen.queryByText('On this device')).toBeNull();
  });

  test('asks a signed-out admin to sign in', async () => {
    await renderCloudDrafting({ authProvider: new FakeAuthProvider({ isSignedIn: false }) });

    expect(await screen.findByText('Sign in to use cloud AI')).toBeOnTheScreen();
  });

  test.each([
    ['busy', 'Cloud AI busy, try again'],
    ['cancelled', 'Cloud AI busy, try again'],
    ['refused', 'Couldn’t build a draft'],
    ['unavailable', 'Cloud AI isn’t set up'],
    ['unreachable', 'Can’t reach cloud AI'],
    ['unauthorized', 'Sign in to use cloud AI'],
  ])('explains the failure %s', async (code, expectedTitle) => {
    const { cloudEngine } = await renderCloudDrafting();
    cloudEngine.queuedReplies.push({ status: 'failed', code });

    await submitPrompt();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
