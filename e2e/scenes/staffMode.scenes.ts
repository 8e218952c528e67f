import { FORM_TEMPLATES, QUESTION_TYPES } from '../../domain/src';
import { buildDefinition, buildOptions, buildQuestion } from '../../domain/test/builders';
import { FillInPage } from '../pages/FillInPage';
import { FormsPage } from '../pages/FormsPage';
import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { openApp, setQueryParameter } from '../support/openApp';

async function openEntry(page, definition) {
  await openApp(page, { forms: [{ definition }] });
  await new FormsPage(page).selectFormAction(definition.title, 'Fill in');
  return new FillInPage(page);
}

function captureAtCard(entry, sceneName, label) {
  const onResize = () =>
    entry.getCard(label).evaluate((card) => card.parentElement.scrollIntoView());
  return captureScene(entry.page, `staffMode-${sceneName}`, { onResize });
}

test('an inspection', async ({ page }) => {
  const entry = await openEntry(page, FORM_TEMPLATES.safetyInspection.definition);
  await entry.answerText('Which area are you inspecting?', 'Loading bay');
  await entry.submit();
  await captureScene(page, 'staffMode-problems');

  await entry.getOption('Are all exits clear and unlocked?', 'No').tap();
  await entry.answerText('Exits: what’s wrong?', 'A box blocks the rear door.');
  await entry.addPhoto('Exits: add a photo');
  await captureAtCard(entry, 'fault', 'Are all exits clear and unlocked?');

  await entry.goBack();
  await entry.getControl('Resume').waitFor();
  await captureScene(page, 'staffMode-notice');

  await entry.tapControl('Resume');
  await setQueryParameter(page, 'sqlError', 'insert into "pending_responses"');
  await entry.answerText('Inspector’s name', 'Sam');
  await captureScene(page, 'staffMode-save-error');
});

test('every question type', async ({ page }) => {
  const fields = {
    options: buildOptions('Kitchen', 'Store room'),
    body: 'I checked every item myself.',
  };
  const questions = QUESTION_TYPES.map((type) =>
    buildQuestion({ ...fields, type, id: type.replace('_', '-'), label: type }),
  );
  const entry = await openEntry(page, buildDefinition({ questions }));
  await entry.tapControl('Day');
  for (const type of ['date', 'rating', 'signature']) {
    await captureAtCard(entry, type, type);
  }
});
