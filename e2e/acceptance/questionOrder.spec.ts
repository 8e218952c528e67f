import { buildDefinition, buildQuestion } from '../../domain/test/builders';
import { EditorPage } from '../pages/EditorPage';
import { FormsPage } from '../pages/FormsPage';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('check 4: a question dragged to the top stays there after Save and reopening', async ({
  page,
}) => {
  const forms = new FormsPage(page);
  const editor = new EditorPage(page);
  const questions = ['Name', 'Company', 'Host'].map((label) => buildQuestion({ id: label, label }));
  await openApp(page, { forms: [{ definition: buildDefinition({ questions }), status: 'draft' }] });
  await forms.openForm('Visitor sign-in');

  await editor.dragQuestion('Host', 'Name');
  await editor.save();
  await page.reload();
  await forms.openForm('Visitor sign-in');

  await expect.poll(() => editor.listQuestionLabels()).toEqual(['Host', 'Name', 'Company']);
});
