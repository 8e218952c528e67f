import { buildDefinition, buildQuestion } from '../../domain/test/builders';
import { ExportPage } from '../pages/ExportPage';
import { FormsPage } from '../pages/FormsPage';
import { ResponsesPage } from '../pages/ResponsesPage';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('check 11: a formula is exported with an apostrophe, in the right column', async ({
  page,
}) => {
  const questions = [
    buildQuestion({ id: 'name', label: 'Name' }),
    buildQuestion({ id: 'comment', label: 'Comment' }),
  ];
  const response = {
    id: 'response-1',
    submittedAt: Date.parse('2026-03-09T10:00:00Z'),
    utcOffsetMinutes: 60,
    values: { name: 'Müller, Zoë', comment: '=SUM(A1)' },
  };
  await openApp(page, {
    forms: [{ definition: buildDefinition({ questions }), responses: [response] }],
  });
  await new FormsPage(page).selectFormAction('Visitor sign-in', 'Responses');
  await new ResponsesPage(page).openExport();

  const rows = await new ExportPage(page).downloadCsvRows();

  expect(rows).toEqual([
    ['response_id', 'submitted_at', 'version', 'status', 'Name', 'Comment'],
    ['response-1', '2026-03-09T11:00:00+01:00', '1', 'complete', 'Müller, Zoë', "'=SUM(A1)"],
  ]);
});
