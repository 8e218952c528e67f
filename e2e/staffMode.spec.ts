import { range } from 'es-toolkit';
import { buildDefinition, buildQuestion } from '../domain/test/builders';
import { ExportPage } from './pages/ExportPage';
import { FillInPage } from './pages/FillInPage';
import { FormsPage } from './pages/FormsPage';
import { ResponsesPage } from './pages/ResponsesPage';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const FAULTY_ITEMS = [3, 38];

function buildItemQuestions(item) {
  const condition = { questionId: `item-${item}`, operator: 'equals', value: 'no' };
  return [
    buildQuestion({ id: `item-${item}`, type: 'yes_no', label: `Item ${item}`, required: true }),
    buildQuestion({
      id: `note-${item}`,
      type: 'long_text',
      label: `Note ${item}`,
      required: true,
      condition,
    }),
    buildQuestion({ id: `photo-${item}`, type: 'photo', label: `Photo ${item}`, condition }),
  ];
}

async function inspectItems(entry, items) {
  for (const item of items) {
    const isFaulty = FAULTY_ITEMS.includes(item);
    await entry.getOption(`Item ${item}`, isFaulty ? 'No' : 'Yes').tap();
    if (isFaulty) {
      await entry.answerText(`Note ${item}`, `Fault at item ${item}`);
      await entry.addPhoto(`Photo ${item}`);
    }
  }
}

test(
  'a 40-item inspection survives a reload at item 35 and is shared as a PDF',
  { tag: '@phone' },
  async ({ page }) => {
    test.slow();
    const forms = new FormsPage(page);
    const entry = new FillInPage(page);
    const definition = buildDefinition({
      title: 'Inspection',
      questions: range(1, 41).flatMap(buildItemQuestions),
    });
    await openApp(page, { forms: [{ definition }] });
    await forms.selectFormAction('Inspection', 'Fill in');
    await inspectItems(entry, range(1, 36));
    await expect(entry.getText('37 of 42 answered · Saved')).toBeVisible();

    await page.reload();
    await forms.tapControl('Resume');
    await inspectItems(entry, range(36, 41));
    await entry.submit();
    await forms.openForm('Inspection', 'Responses');
    await new ResponsesPage(page).openResponse();
    const { html } = await new ExportPage(page).downloadPdfHtml();

    expect(html.match(/Fault at item \d+/g)).toEqual(['Fault at item 3', 'Fault at item 38']);
    expect(html.match(/data:image\/jpeg/g)).toHaveLength(2);
    expect(html.match(/>Yes</g)).toHaveLength(38);
  },
);

test('Submit scrolls to the first problem', { tag: '@tablet' }, async ({ page }) => {
  const entry = new FillInPage(page);
  const questions = range(1, 31).map((item) =>
    buildQuestion({ id: `item-${item}`, label: `Item ${item}`, required: item >= 20 }),
  );
  await openApp(page, {
    forms: [{ definition: buildDefinition({ title: 'Inspection', questions }) }],
  });
  await new FormsPage(page).selectFormAction('Inspection', 'Fill in');

  await entry.submit();

  await expect(entry.getCard('Item 20').getByRole('alert')).toBeInViewport();
});
