import { buildDefinition } from '../../domain/test/builders';
import { EditorPage } from '../pages/EditorPage';
import { FormsPage } from '../pages/FormsPage';
import { ResponsesPage } from '../pages/ResponsesPage';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('check 5: a response keeps its v1 label after the question is renamed in v2', async ({
  page,
}) => {
  const editor = new EditorPage(page);
  const responses = new ResponsesPage(page);
  const form = { definition: buildDefinition(), responses: [{ values: { name: 'Ada' } }] };
  await openApp(page, { forms: [form] });
  await new FormsPage(page).openForm('Visitor sign-in', 'Questions');

  await editor.renameQuestion('Name', 'Who is visiting?');
  await editor.publish();
  await editor.selectSegment('Responses');
  await responses.openResponse('Ada');

  await expect(responses.getAnswer('Name')).toContainText('Ada');
  await expect(responses.getDetail()).not.toContainText('Who is visiting?');
  await expect(responses.getDetail()).toContainText('as they were worded in v1');
});
