import { expect, test } from './support/fixtures';
import { openDrafting } from './support/openDrafting';

const SIGN_IN_PROMPT = 'visitor sign-in with name, company, host and signature';

test('Build from text turns a sentence into four questions on a device without a model', async ({
  page,
}) => {
  const drafting = await openDrafting(page, { model: 'unsupported_device' });
  await drafting.openBuildFromText();

  await drafting.buildForm(SIGN_IN_PROMPT);

  await expect(drafting.getQuestions()).toHaveText([
    /Name/,
    /Company/,
    /Host/,
    /Signature.*Signature/,
  ]);
});

test('a pasted questionnaire opens in the editor', { tag: '@phone' }, async ({ page }) => {
  const drafting = await openDrafting(page);
  await drafting.openBuildFromText();
  await drafting.buildForm('Team lunch\n1. Name *\n2. Main course\n   a) Pasta\n   b) Curry');

  await drafting.tapControl('Accept');

  await expect(drafting.getControl('Questions', 'tab')).toBeVisible();
  await expect(drafting.getText('Main course')).toBeVisible();
});

test('drafting on the device makes no network request', { tag: '@phone' }, async ({ page }) => {
  const drafting = await openDrafting(page);
  await drafting.getControl('Generate').waitFor();
  const requestUrls = [];
  page.context().on('request', (request) => requestUrls.push(request.url()));

  await drafting.submitPrompt(SIGN_IN_PROMPT);
  await drafting.getControl('Accept').waitFor();

  expect(requestUrls).toEqual([]);
});

test('consent and a download lead to a draft', { tag: '@phone' }, async ({ page }) => {
  const drafting = await openDrafting(page, { model: 'consent_required' });

  await drafting.tapControl('Allow on-device AI');
  await drafting.tapControl('Download model');
  await drafting.submitPrompt(SIGN_IN_PROMPT);

  await expect(drafting.getQuestions()).toHaveCount(8);
});

test('a recent draft can be reopened', { tag: '@tablet' }, async ({ page }) => {
  const drafting = await openDrafting(page);
  await drafting.submitPrompt(SIGN_IN_PROMPT);
  await drafting.getControl('Accept').waitFor();
  await drafting.goBack();

  await drafting.openFromEmptyList();
  await drafting.tapControl(/^Visitor sign-in, 8 questions/);

  await expect(drafting.getQuestions()).toHaveCount(8);
});
