import { expect } from './fixtures';
import { listAccessibilityViolations } from './listAccessibilityViolations';

const MIN_CONTROL_SIZE = 56;
const CONTROL_SELECTOR = 'input, textarea, button, [role=button], [role=radio], [role=checkbox]';

/** Expects that every control measures at least 56 pt and that axe reports nothing. */
export async function auditKioskPage(page, description) {
  await waitForFades(page);
  const smallControls = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`),
      MIN_CONTROL_SIZE,
    );
  expect.soft(smallControls, description).toEqual([]);
  expect.soft(await listAccessibilityViolations(page), description).toEqual([]);
}

/** Text that is still fading in has less contrast than it ends with. */
function waitForFades(page) {
  return expect(page.locator('[style*="opacity: 0"]:has(h1)')).toHaveCount(0);
}
