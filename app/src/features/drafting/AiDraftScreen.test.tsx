import { MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import {
  buildReply,
  renderDrafting,
  SIGN_IN_PROMPT,
  submitPrompt,
} from '../../../test/renderDrafting';
import { TABLET_SIZE } from '../../../test/simulateDevice';
import { listAiDraftSessions } from '../../database/aiDraftSessions';

const SIGNATURE_LABEL = 'Sign the visitor agreement';

async function renderWithDraft() {
  const app = await renderDrafting();
  await submitPrompt();
  await screen.findByText(SIGNATURE_LABEL);
  return app;
}

test('a draft shows the type and the rules of each question', async () => {
  await renderWithDraft();

  expect(screen.getByText('Short text · 2 to 80 characters · Required')).toBeOnTheScreen();
});

test.each([
  ['too short', 'form', 'Describe the form in at least 10 characters.'],
  ['too long', 'a'.repeat(2_001), 'Shorten the description to 2,000 characters or fewer.'],
])('a prompt that is %s shows an error', async (_description, prompt, expectedError) => {
  await renderDrafting();

  await submitPrompt(prompt);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('two unusable replies show an error and keep the prompt', async () => {
  const { model } = await renderDrafting();
  model.queuedReplies.push(buildReply(), buildReply());

  await submitPrompt();

  expect(await screen.findByText('Couldn’t build a draft, try rephrasing')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(SIGN_IN_PROMPT)).toBeOnTheScreen();
});

test('Previous draft returns to the draft before Regenerate', async () => {
  const { model } = await renderWithDraft();
  model.queuedReplies.push(buildReply('Badge number'));
  await pressControl('Regenerate');
  await screen.findByText('Badge number');

  await pressControl('Previous draft');

  expect(screen.getByText(SIGNATURE_LABEL)).toBeOnTheScreen();
});

test('a failed Regenerate keeps the draft', async () => {
  const { model } = await renderWithDraft();
  model.queuedReplies.push({ status: 'failed', code: 'busy' });

  await pressControl('Regenerate');
  await screen.findByText('On-device AI is busy, try again');

  expect(screen.getByText(SIGNATURE_LABEL)).toBeOnTheScreen();
});

test('Shorten sends the same prompt with half the question count', async () => {
  const { model } = await renderWithDraft();

  await pressControl('Shorten');
  await screen.findByText('2 of 2');

  expect(model.requests.at(-1)).toEqual({ prompt: SIGN_IN_PROMPT, maxQuestionCount: 4 });
});

test('the late reply to a cancelled request does not replace a newer draft', async () => {
  const { model } = await renderDrafting();
  let resolveLateReply;
  model.queuedReplies.push(new Promise((resolve) => (resolveLateReply = resolve)));
  await submitPrompt();
  await pressControl('Cancel');
  await pressControl('Generate');
  await screen.findByText(SIGNATURE_LABEL);

  await act(async () => resolveLateReply(buildReply('Late question')));

  expect(screen.queryByText('Late question')).toBeNull();
});

test('a suggestion is appended to the prompt', async () => {
  await renderDrafting();
  await enterText('Describe your form', 'A visitor log');

  await pressControl('A star rating');

  expect(screen.getByDisplayValue('A visitor log. Include a star rating.')).toBeOnTheScreen();
});

test('a rotation keeps the draft', async () => {
  const { resizeWindow } = await renderWithDraft();

  await resizeWindow(TABLET_SIZE);

  expect(screen.getByText(SIGNATURE_LABEL)).toBeOnTheScreen();
});

test('Android Back asks before it discards a typed prompt', async () => {
  const { pressAndroidBack } = await renderDrafting();
  await enterText('Describe your form', SIGN_IN_PROMPT);

  await pressAndroidBack();

  expect(await screen.findByText('Discard your text?')).toBeOnTheScreen();
});

test('a draft that cannot be stored is still shown', async () => {
  const { services } = await renderDrafting();
  services.connection.shouldFail = (statement) => statement.startsWith('insert');

  await submitPrompt();
  await screen.findByText(/Couldn’t add this to recent drafts/);

  expect(screen.getByText(SIGNATURE_LABEL)).toBeOnTheScreen();
});

describe('recent drafts', () => {
  async function restartAfterDays(dayCount) {
    const { services, unmount } = await renderWithDraft();
    await waitFor(async () =>
      expect(await listAiDraftSessions(services.database, 1)).toHaveLength(1),
    );
    await unmount();
    services.clock.setTime(services.clock.getTime() + dayCount * MILLISECONDS_PER_DAY);
    await renderApp({ services });
    await screen.findByText('Describe a form');
    return services;
  }

  test('a draft can be reopened after 6 days', async () => {
    await restartAfterDays(6);

    await pressControl('Describe a form');
    await pressControl(/^Visitor sign-in, 8 questions/);

    expect(screen.getByDisplayValue(SIGN_IN_PROMPT)).toBeOnTheScreen();
  });

  test('a draft is purged at startup after 7 days', async () => {
    const { database } = await restartAfterDays(7);

    expect(await listAiDraftSessions(database, 1)).toEqual([]);
  });

  test('Clear recent drafts empties the list', async () => {
    await restartAfterDays(0);
    await pressControl('Describe a form');

    await pressControl(/^Clear recent drafts/);
    await pressControl('Clear drafts');

    await waitFor(() =>
      expect(
        screen.queryByText('Recent drafts', { includeHiddenElements: true }),
      ).not.toBeOnTheScreen(),
    );
  });
});
