import { buildDefinition, buildQuestion } from '../../domain/test/builders';
import { FormsPage } from '../pages/FormsPage';
import { KioskPage } from '../pages/KioskPage';
import { KioskSetupPage } from '../pages/KioskSetupPage';
import { ResponsesPage } from '../pages/ResponsesPage';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

const definition = buildDefinition();

test('check 6: five wrong PINs lock the keypad for 60 s, and then the PIN exits', async ({
  page,
}) => {
  const kiosk = new KioskPage(page);
  await page.clock.install();
  await openApp(page, { forms: [{ definition }] });
  await new FormsPage(page).openForm(definition.title, 'Kiosk');
  await new KioskSetupPage(page).setPin('2468');
  await kiosk.launchWithPin();
  await kiosk.holdExitCorner();

  await kiosk.enterWrongPinFiveTimes('1111');
  await page.clock.fastForward(40_000);
  await expect(kiosk.getControl('2')).toBeDisabled();

  await page.clock.fastForward(20_000);
  await kiosk.enterPin('2468');
  await expect(kiosk.getFormsHeading()).toBeVisible();
});

test('check 8: three responses submitted offline are listed as complete', async ({ page }) => {
  const kiosk = new KioskPage(page);
  await page.clock.install();
  await openApp(page, { forms: [{ definition }] });
  await page.context().setOffline(true);
  await kiosk.launchWithoutPin();

  for (const name of ['Ada', 'Grace', 'Alan']) {
    await kiosk.answerText('Name', name);
    await kiosk.submit();
    await kiosk.startNextPerson();
  }

  await kiosk.exitKiosk();
  await new FormsPage(page).openForm(definition.title, 'Responses');
  await expect(new ResponsesPage(page).getRows('Complete')).toHaveCount(3);
});

test('check 9: after 30 idle seconds the form resets and a partial response is recorded', async ({
  page,
}) => {
  const kiosk = new KioskPage(page);
  const questions = [...definition.questions, buildQuestion({ id: 'host', label: 'Host' })];
  await page.clock.install();
  await openApp(page, {
    forms: [{ definition: { ...definition, questions }, settings: { idleResetSeconds: 30 } }],
  });
  await kiosk.launchWithoutPin();
  await kiosk.answerText('Name', 'Ada');
  await kiosk.goNext();
  await kiosk.getQuestion('Host').waitFor();

  await page.clock.fastForward(30_000);

  await expect(kiosk.getControl('Name', 'textbox')).toHaveValue('');
  await kiosk.exitKiosk();
  await new FormsPage(page).openForm(definition.title, 'Responses');
  await expect(new ResponsesPage(page).getRows('Partial')).toHaveText([/Ada/]);
});
