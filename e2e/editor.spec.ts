import { range } from 'es-toolkit';
import { buildDefinition, buildOptions, buildQuestion } from '../domain/test/builders';
import { EditorPage } from './pages/EditorPage';
import { FormsPage } from './pages/FormsPage';
import { dragTouch, getCenter } from './support/dragTouch';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

async function openEditor(page, questions) {
  await openApp(page, { forms: [{ definition: buildDefinition({ questions }), status: 'draft' }] });
  await new FormsPage(page).openForm('Visitor sign-in');
  return new EditorPage(page);
}

function buildChecks(questionCount) {
  return range(1, questionCount + 1).map((number) =>
    buildQuestion({ id: `check-${number}`, label: `Check ${number}` }),
  );
}

test('a form is built from blank and published', async ({ page }) => {
  const editor = new EditorPage(page);
  await openApp(page);
  await editor.tapControl('Start blank');

  await editor.setTitle('Reception');
  await editor.addQuestion({ label: 'Name', isRequired: true, section: 'About you' });
  await editor.addQuestion({ type: 'Single choice', label: 'Host', options: ['Tess', 'Milo'] });
  await editor.publish();
  await editor.goBack();

  await expect(editor.getControl('Reception, Published · v1')).toBeVisible();
});

test(
  'a form that was never saved is offered back after a reload',
  { tag: '@phone' },
  async ({ page }) => {
    const editor = new EditorPage(page);
    await openApp(page);
    await editor.tapControl('Start blank');
    await editor.tapControl('Use template: Lead capture');
    await editor.getQuestionRows().first().tap();
    await editor.closeSheet();
    const expectedLabels = await editor.listQuestionLabels();

    await page.reload();
    await editor.tapControl('Restore');

    await expect.poll(() => editor.listQuestionLabels()).toEqual(expectedLabels);
  },
);

test('an option is reordered by a touch drag', { tag: '@phone' }, async ({ page }) => {
  const options = buildOptions('Tess', 'Milo', 'Noor');
  const editor = await openEditor(page, [
    buildQuestion({ type: 'single_choice', label: 'Host', options }),
  ]);
  await editor.openQuestion('Host');

  await editor.dragOption(1, 3);

  await expect.poll(() => editor.listOptionLabels()).toEqual(['Milo', 'Noor', 'Tess']);
});

test('Undo reverts a drag that invalidated a condition', { tag: '@tablet' }, async ({ page }) => {
  const condition = { questionId: 'allergies', operator: 'equals', value: 'yes' };
  const editor = await openEditor(page, [
    buildQuestion({ id: 'allergies', type: 'yes_no', label: 'Allergies' }),
    buildQuestion({ id: 'details', label: 'Details', condition }),
  ]);
  await editor.dragQuestion('Details', 'Allergies');
  await expect(editor.getText('“Show only if” on question 1 needs fixing.')).toBeVisible();

  await editor.tapControl('Undo');

  await expect.poll(() => editor.listQuestionLabels()).toEqual(['Allergies', 'Details']);
});

test('a swipe beside the handles scrolls the list', { tag: '@phone' }, async ({ page }) => {
  const editor = await openEditor(page, buildChecks(30));
  const start = await getCenter(editor.getQuestionRow('Check 9'));

  await dragTouch(page, [start, { ...start, y: start.y - 400 }]);

  await expect(editor.getQuestionRow('Check 1')).not.toBeInViewport();
});

test('a question is dragged in a list that is scrolled', { tag: '@phone' }, async ({ page }) => {
  const editor = await openEditor(page, buildChecks(30));
  await editor.getQuestionRow('Check 20').scrollIntoViewIfNeeded();

  await editor.dragQuestion('Check 20', 'Check 18');

  await expect(editor.getControl('Question 18: Check 20')).toBeVisible();
});

test('a question added to a long form scrolls into view', { tag: '@tablet' }, async ({ page }) => {
  const editor = await openEditor(page, buildChecks(60));

  await editor.tapControl('Add question');
  await editor.tapControl('Photo');

  await expect(editor.getQuestionRow('Untitled question')).toBeInViewport();
});
