import { KIOSK_THEME_NAMES, QUESTION_TYPES } from '../../domain/src';
import { buildDefinition, buildOptions, buildQuestion } from '../../domain/test/builders';
import { KioskPage } from '../pages/KioskPage';
import { auditKioskPage } from '../support/auditKioskPage';
import { test } from '../support/fixtures';
import { openApp } from '../support/openApp';

const TYPE_FIELDS = {
  single_choice: { options: buildOptions('Meeting', 'Delivery') },
  multi_choice: { options: buildOptions('Tea', 'Coffee') },
  consent: { body: 'I will follow the safety rules.', requiresSignature: true },
  statement: { body: 'Please wear your badge.' },
};

const definition = buildDefinition({
  questions: QUESTION_TYPES.map((type, index) =>
    buildQuestion({ type, id: `q${index}`, label: type, required: false, ...TYPE_FIELDS[type] }),
  ),
});

for (const themeName of KIOSK_THEME_NAMES) {
  for (const textSize of ['large', 'extra_large']) {
    test(`every question type passes the audit: ${themeName}, ${textSize}`, async ({ page }) => {
      const kiosk = new KioskPage(page);
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await openApp(page, { forms: [{ definition, settings: { themeName, textSize } }] });
      await kiosk.launchWithoutPin();

      for (const type of QUESTION_TYPES) {
        await kiosk.getQuestion(type).waitFor();
        await auditKioskPage(page, type);
        await kiosk.tapControl(/^(Next|Continue|Submit)$/);
      }
    });
  }
}
