import { FORM_TEMPLATES } from '../../domain/src';
import { buildDefinition, buildOptions, buildQuestion } from '../../domain/test/builders';
import { EditorPage } from '../pages/EditorPage';
import { FormsPage } from '../pages/FormsPage';
import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { openApp, setQueryParameter } from '../support/openApp';

const visitorSignIn = FORM_TEMPLATES.visitorSignIn.definition;

function buildLongText(length) {
  return 'Quarterly contractor induction and safety declaration '.repeat(400).slice(0, length);
}

async function openEditor(page, seed) {
  await openApp(page, { forms: [seed] });
  await new FormsPage(page).openForm(seed.definition.title, 'Questions');
  return new EditorPage(page);
}

test('published form with edits', async ({ page }) => {
  const editor = await openEditor(page, { definition: visitorSignIn });
  await captureScene(page, 'editor-published');

  await editor.renameQuestion('Do you need guest Wi-Fi?', 'Would you like guest Wi-Fi?');
  await editor.openQuestion('Who are you here to see?');
  await editor.selectOption('Type', 'Single choice');
  await editor.enterText('Option 1', 'Tess Mockford\nMilo Sampleton\nNoor Demoli');
  await captureScene(page, 'editor-question');

  await editor.closeSheet();
  await captureScene(page, 'editor-changed');

  await editor.openQuestion('What brings you in today?');
  await editor.tapControl('Delete option 1');
  await captureScene(page, 'editor-option-deleted');

  await editor.tapControl('Delete question');
  await captureScene(page, 'editor-question-deleted');

  await editor.tapControl('Review');
  await editor.getControl('Removed', 'heading').waitFor();
  await captureScene(page, 'editor-review');
});

test('new form', async ({ page }) => {
  const editor = new EditorPage(page);
  await openApp(page);
  await editor.tapControl('Start blank');
  await editor.getControl('Add question').waitFor();
  await captureScene(page, 'editor-empty');

  await editor.selectSegment('Kiosk');
  await captureScene(page, 'editor-unsaved-segment');

  await editor.selectSegment('Questions');
  await editor.tapControl('Add question');
  await captureScene(page, 'editor-question-types');

  await editor.tapControl('Short text');
  await editor.selectOption('Answer format', 'Custom pattern');
  await editor.enterText('Pattern', '[A-Z]{2}[0-9]{4}');
  await editor.enterText('Try an answer', 'AB1234');
  await captureScene(page, 'editor-pattern');

  await editor.enterText('Pattern', '[a-z');
  await editor.closeSheet();
  await editor.tapControl('Publish');
  await editor.getControl('Not ready to publish', 'heading').waitFor();
  await captureScene(page, 'editor-problems');

  await editor.tapControl(/^The pattern/);
  await editor.getControl('Pattern', 'textbox').waitFor();
  await captureScene(page, 'editor-field-errors');

  await editor.closeSheet();
  await editor.openNewSectionDialog();
  await editor.enterText('Section title', 'About you');
  await captureScene(page, 'editor-new-section');

  await editor.tapControl('Cancel');
  await setQueryParameter(page, 'sqlError', 'insert into "forms"');
  await editor.tapControl('Save');
  await editor.getControl('Try again').waitFor();
  await captureScene(page, 'editor-save-error');

  await editor.goBack();
  await captureScene(page, 'editor-leave-prompt');

  await page.reload();
  await editor.getControl('Restore').waitFor();
  await captureScene(page, 'editor-recovery-notice');
});

test('languages', async ({ page }) => {
  const { definition } = FORM_TEMPLATES.hotelStay;
  const editor = await openEditor(page, { definition: { ...definition, title: 'Your stay' } });
  await editor.openLanguages();
  await editor.selectOption('Add a language', 'Italian');
  await captureScene(page, 'editor-languages');

  await editor.openTranslation('Arabic');
  await captureScene(page, 'editor-translation');
});

test('longest texts and other types', async ({ page }) => {
  const options = [{ id: 'long', label: buildLongText(300) }, ...buildOptions('Short')];
  const questions = [
    { id: 'choice', type: 'multi_choice', label: buildLongText(300), options },
    {
      id: 'consent',
      type: 'consent',
      label: 'Visitor agreement',
      body: buildLongText(20_000),
      condition: { questionId: 'choice', operator: 'excludes', value: 'long' },
    },
    { id: 'rating', type: 'rating', label: 'How was it?', minLabel: buildLongText(60) },
    { id: 'date', type: 'date', label: 'Arrival', minDate: '2027-09-30' },
  ].map((fields) => buildQuestion({ sectionTitle: buildLongText(120), ...fields }));
  const definition = buildDefinition({ title: buildLongText(120), questions });
  const editor = await openEditor(page, { definition });
  await captureScene(page, 'editor-long');

  for (const { id, label } of questions) {
    await editor.openQuestion(label);
    await captureScene(page, `editor-long-${id}`);
    await editor.closeSheet();
  }

  await editor.tapControl(/^Edit section/);
  await editor.getControl('Rename').waitFor();
  await captureScene(page, 'editor-section');
});

test('loading and failure', async ({ page }) => {
  const forms = new FormsPage(page);
  await openApp(page, { forms: [{ definition: visitorSignIn }] });
  await forms.getCard('Visitor sign-in').waitFor();
  await setQueryParameter(page, 'sqlError', 'unsaved_edits');
  await forms.openForm('Visitor sign-in');
  await forms.getControl('Try again').waitFor();
  await captureScene(page, 'editor-error');

  await setQueryParameter(page, 'sqlError', '');
  await setQueryParameter(page, 'sqlHang', 'unsaved_edits');
  await forms.tapControl('Try again');
  await captureScene(page, 'editor-loading');
});
