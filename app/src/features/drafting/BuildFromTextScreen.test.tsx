import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../../../test/renderApp';
import { renderDrafting, SIGN_IN_PROMPT } from '../../../test/renderDrafting';

async function buildForm(text) {
  await renderDrafting({ availability: 'unsupported_device' });
  await pressControl('Build from text');
  await enterText('Paste your form', text);
  await pressControl('Build form');
}

test('a sentence becomes one question for each field', async () => {
  await buildForm(SIGN_IN_PROMPT);

  expect(screen.getAllByRole('listitem')).toHaveLength(4);
});

test('the screen never mentions AI', async () => {
  await buildForm(SIGN_IN_PROMPT);

  expect(screen.queryByText(/\bAI\b/)).toBeNull();
});

test('lines that were left out are listed', async () => {
  await buildForm('1. Name\nPage 1 of 2\n2. Email');

  expect(screen.getByText('“Page 1 of 2”')).toBeOnTheScreen();
});

test('text without questions shows an error', async () => {
  await buildForm('-----');

  expect(screen.getByText(/^No questions found/)).toBeOnTheScreen();
});

test('text over 50,000 characters is refused and kept', async () => {
  await buildForm('a'.repeat(50_001));

  expect(screen.getByText('Shorten the text to 50,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('50,001 / 50,000')).toBeOnTheScreen();
});

test('a typed prompt is carried over from the AI Draft screen', async () => {
  await renderDrafting();
  await enterText('Describe your form', SIGN_IN_PROMPT);

  await pressControl(/^Build from text/);

  expect(await screen.findByLabelText('Paste your form')).toHaveDisplayValue(SIGN_IN_PROMPT);
});
