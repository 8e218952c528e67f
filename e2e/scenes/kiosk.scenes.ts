import { buildDefinition, buildOptions, buildQuestion } from '../../domain/test/builders';
import { FormsPage } from '../pages/FormsPage';
import { KioskPage } from '../pages/KioskPage';
import { KioskSetupPage } from '../pages/KioskSetupPage';
import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { openApp, setQueryParameter } from '../support/openApp';

const definition = buildDefinition({
  description: 'A few quick questions, about a minute.',
  questions: [
    buildQuestion({
      type: 'single_choice',
      label: 'What brings you in today?',
      options: buildOptions('A meeting', 'A job interview', 'A delivery', 'Something else'),
    }),
  ],
  translations: { es: {}, fr: {}, de: {} },
});

const settings = {
  businessName: 'Fernwick Labs',
  welcomeText: 'Hello there. Let’s get you signed in.',
  thankYouText: 'Take a seat. We’ll be right with you.',
};

test('setup', async ({ page }) => {
  const setup = new KioskSetupPage(page);
  const scrollTo = (text) => ({
    onResize: () => setup.getText(text).evaluate((element) => element.scrollIntoView()),
  });
  await openApp(page, { forms: [{ definition, settings }] });
  await new FormsPage(page).openForm(definition.title, 'Kiosk');
  await setup.getText('Look').waitFor();
  await captureScene(page, 'kiosk-setup');

  await setup.tapControl('Launch kiosk');
  await captureScene(page, 'kiosk-launch-no-pin');
  await setup.tapControl('Cancel');

  await setup.tapControl('Exit PIN', 'switch');
  await setup.enterNewPin('2468');
  await captureScene(page, 'kiosk-setup-pin');
  await setup.tapControl('Save PIN');
  await setup.getRecoveryCode().waitFor();
  await captureScene(page, 'kiosk-setup-recovery-code');
  await setup.tapControl('I wrote it down');

  await captureScene(page, 'kiosk-setup-middle', scrollTo('Between visitors'));
  await captureScene(page, 'kiosk-setup-end', scrollTo('Answering it yourself?'));
});

test('setup with the longest texts, without Pro, and failing', async ({ page }) => {
  const setup = new KioskSetupPage(page);
  const longText = 'Welcome to the international conference and exhibition centre. '.repeat(4);
  const longSettings = {
    themeName: 'midnight',
    businessName: longText.slice(0, 60),
    welcomeText: longText.slice(0, 200),
  };
  await openApp(page, { pro: 'free', forms: [{ definition, settings: longSettings }] });
  await new FormsPage(page).openForm(definition.title, 'Kiosk');
  const buffer = await setup.getControl('Marigold', 'radio').screenshot();
  await setup.addLogo({ name: 'logo.png', mimeType: 'image/png', buffer });
  await setup.getControl('Remove logo').waitFor();
  await setQueryParameter(page, 'sqlError', '^insert');
  await setup.tapControl('Extra large', 'radio');
  await captureScene(page, 'kiosk-setup-long-locked-unsaved');

  for (const [parameter, sceneName] of [
    ['sqlError', 'kiosk-setup-error'],
    ['sqlHang', 'kiosk-setup-loading'],
  ]) {
    await openApp(page, { [parameter]: 'kiosk_pins' });
    await new FormsPage(page).openForm(definition.title, 'Kiosk');
    await captureScene(page, sceneName);
  }
});

test('idle warning and failed write', async ({ page }) => {
  const kiosk = new KioskPage(page);
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { forms: [{ definition, settings, pin: '2468' }] });
  await kiosk.launchWithPin();
  await kiosk.start();
  await page.clock.fastForward(70_000);
  await captureScene(page, 'kiosk-idle-warning', {
    hasDarkMode: false,
    async onResize() {
      await kiosk.tapControl('I’m still here');
      await page.clock.fastForward(72_000);
    },
  });

  await kiosk.tapControl('I’m still here');
  await setQueryParameter(page, 'sqlError', '^insert');
  await kiosk.selectChoice('A meeting');
  await page.clock.fastForward(90_000);
  await kiosk.getText('Please ask a member of staff').waitFor();
  await captureScene(page, 'kiosk-ask-staff', { hasDarkMode: false });
});

test('PIN prompt', async ({ page }) => {
  const kiosk = new KioskPage(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { forms: [{ definition, settings, pin: '2468' }] });
  await kiosk.launchWithPin();
  await kiosk.holdExitCorner();
  // A key press at each size keeps the prompt from closing.
  const options = { hasDarkMode: false, onResize: () => kiosk.enterDigits('2') };
  await captureScene(page, 'kiosk-pin', options);

  await kiosk.tapControl('Forgot the PIN?');
  await captureScene(page, 'kiosk-pin-recovery', {
    hasDarkMode: false,
    onResize: () => kiosk.enterPin('47'),
  });

  await kiosk.tapControl('Use the PIN');
  await kiosk.enterWrongPinFiveTimes('1111');
  await captureScene(page, 'kiosk-pin-locked', { hasDarkMode: false });
});
