import { expect, test } from '../support/fixtures';
import { openDrafting } from '../support/openDrafting';

test('check 2: a described sign-in has a signature and opens unsaved in the editor', async ({
  page,
}) => {
  const drafting = await openDrafting(page);

  await drafting.submitPrompt('visitor sign-in with name, company, host and signature');
  await expect(drafting.getQuestions().last()).toContainText('Signature');
  await drafting.tapControl('Accept');

  await expect(drafting.getControl('Questions', 'tab')).toBeVisible();
  await expect(drafting.getText('Sign the visitor agreement')).toBeVisible();
  await page.reload();
  await expect(drafting.getControl('Describe a form')).toBeVisible();
});

for (const [description, queryParameters] of [
  ['respects', {}],
  ['ignores', { draft: 'ignore_limit' }],
]) {
  test(`check 3: Shorten halves 10 questions when the model ${description} the limit`, async ({
    page,
  }) => {
    const drafting = await openDrafting(page, queryParameters);
    await drafting.submitPrompt('patient intake for a dental clinic');
    await expect(drafting.getQuestions()).toHaveCount(10);

    await drafting.tapControl('Shorten');

    await expect(drafting.getQuestions()).toHaveCount(5);
  });
}
