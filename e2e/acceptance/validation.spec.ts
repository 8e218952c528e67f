import { buildDefinition, buildQuestion } from '../../domain/test/builders';
import { expect, test } from '../support/fixtures';
import { openKiosk } from '../support/openKiosk';

test('check 7: an invalid email blocks Next with an inline error', async ({ page }) => {
  const questions = [
    buildQuestion({ id: 'email', type: 'email', label: 'Email', required: true }),
    buildQuestion({ id: 'name', label: 'Name' }),
  ];
  const kiosk = await openKiosk(page, { definition: buildDefinition({ questions }) });

  await kiosk.answerText('Email', 'abc');
  await kiosk.goNext();

  await expect(kiosk.getError()).toContainText('Enter a full address, like name@example.com');
  await expect(kiosk.getQuestion('Email')).toBeVisible();
});
