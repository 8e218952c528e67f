import { KIOSK_THEME_NAMES } from '../domain/src';
import { buildDefinition, buildOptions, buildQuestion } from '../domain/test/builders';
import { KioskPage } from './pages/KioskPage';
import { auditKioskPage } from './support/auditKioskPage';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';

const PIN = '2468';
const TEXT_SIZES = ['large', 'extra_large'];

const questions = [
  buildQuestion({
    type: 'single_choice',
    help: 'Choose the closest.',
    options: buildOptions('Meeting', 'Delivery'),
  }),
];

/** The text sizes alternate in opposite order on the two devices, which covers all 12 pairs. */
function buildThemedForms(deviceName) {
  return KIOSK_THEME_NAMES.map((themeName, index) => {
    const textSize = TEXT_SIZES[(index + Number(deviceName === 'tablet')) % TEXT_SIZES.length];
    return {
      definition: buildDefinition({ title: `${themeName} ${textSize}`, questions }),
      settings: { themeName, textSize, welcomeText: 'Hello', thankYouSeconds: 30 },
      pin: PIN,
    };
  });
}

test('kiosk pages have 56 pt controls and no axe violation in each theme', async ({ page }) => {
  test.slow();
  const kiosk = new KioskPage(page);
  const forms = buildThemedForms(test.info().project.name);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await openApp(page, { forms });

  for (const { title } of forms.map((form) => form.definition)) {
    await kiosk.tapControl(`Launch kiosk: ${title}`);
    await kiosk.getExitCorner().waitFor();
    await auditKioskPage(page, `${title}: welcome`);

    await kiosk.start();
    await kiosk.selectChoice('Meeting');
    await auditKioskPage(page, `${title}: question`);

    await kiosk.selectChoice('Delivery');
    await page.clock.fastForward(70_000);
    await kiosk.getIdleWarning().waitFor();
    await auditKioskPage(page, `${title}: idle warning`);

    await kiosk.tapControl('I’m still here');
    await kiosk.submit();
    await kiosk.getThankYou().waitFor();
    await auditKioskPage(page, `${title}: Thank-You`);

    await kiosk.holdExitCorner({ hasFakeClock: true });
    await auditKioskPage(page, `${title}: PIN prompt`);
    await kiosk.enterPin(PIN);
  }
});
