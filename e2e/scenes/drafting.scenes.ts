import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { setQueryParameter } from '../support/openApp';
import { openDrafting } from '../support/openDrafting';

const PROMPT =
  'A visitor sign-in for our front desk. Ask for their name, company, email and mobile, why they’re here and who they’re seeing. Offer guest Wi-Fi, and finish with a signature for the visitor agreement.';

const PASTED_FORM = `New patient form
Please complete both sides.
ABOUT YOU
Full name*: __________  Date of birth: __/__/____
Mobile: __________
YOUR HEALTH
Do you smoke? ☐ Yes ☐ No
Conditions (tick all that apply)
☐ Asthma ☐ Diabetes ☐ Other: ______
Signature*: __________
Page 1 of 1`;

test('drafting with AI', async ({ page }) => {
  const drafting = await openDrafting(page, { draft: 'slow' });
  await drafting.getControl('Generate').waitFor();
  await captureScene(page, 'drafting-empty');

  await drafting.submitPrompt(PROMPT);
  await captureScene(page, 'drafting-progress');

  await drafting.tapControl('Cancel');
  await setQueryParameter(page, 'draft', 'invalid_output');
  await drafting.tapControl('Generate');
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'drafting-error');

  await setQueryParameter(page, 'draft', '');
  await drafting.tapControl('Generate');
  await drafting.getControl('Accept').waitFor();
  await captureScene(page, 'drafting-preview');

  await drafting.tapControl('Shorten');
  await drafting.getControl('Previous draft').waitFor();
  await captureScene(page, 'drafting-shortened');

  await drafting.goBack();
  await drafting.openFromEmptyList();
  await captureScene(page, 'drafting-recent', {
    onResize: () => drafting.getControl(/^Clear recent drafts/).scrollIntoViewIfNeeded(),
  });
});

test('reasons for an unavailable model', async ({ page }) => {
  for (const model of ['unsupported_device', 'unsupported_system', 'disabled', 'not_ready']) {
    const drafting = await openDrafting(page, { model });
    await drafting.getControl('Build from text').waitFor();
    await captureScene(page, `drafting-${model.replace('_', '-')}`);
  }
});

test('Android consent and download', async ({ page }) => {
  const drafting = await openDrafting(page, {
    model: 'consent_required',
    draft: 'insufficient_storage',
  });
  await captureScene(page, 'drafting-consent');

  await drafting.tapControl('Allow on-device AI');
  await drafting.tapControl('Download model');
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'drafting-download-error');

  await setQueryParameter(page, 'draft', 'slow');
  await drafting.tapControl('Download model');
  await captureScene(page, 'drafting-downloading');
});

test('cloud AI', async ({ page }) => {
  const drafting = await openDrafting(page, { model: 'consent_required', pro: 'free' });
  await drafting.tapControl('Open Settings');
  await drafting.tapControl('Allow cloud AI', 'switch');
  await captureScene(page, 'drafting-settings');

  await drafting.goBack();
  await captureScene(page, 'drafting-cloud-offer');

  await drafting.tapControl('Use cloud AI');
  await captureScene(page, 'drafting-cloud-sign-in');
});

test('Build from text', async ({ page }) => {
  const drafting = await openDrafting(page);
  await drafting.openBuildFromText();
  await captureScene(page, 'drafting-text-empty');

  await drafting.tapControl('Build form');
  await captureScene(page, 'drafting-text-error');

  await drafting.buildForm(PASTED_FORM);
  await captureScene(page, 'drafting-text-preview');
});
