import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('check 1: a fresh install shows the empty state with two buttons', async ({ page }) => {
  await openApp(page);

  const buttons = page.getByRole('button', { name: /^(?!Settings$)/ });
  await expect(buttons).toHaveText([/Describe a form/, /Start blank/]);
});
