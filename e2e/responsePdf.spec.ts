import { buildDefinition, buildQuestion } from '../domain/test/builders';
import { ExportPage } from './pages/ExportPage';
import { FormsPage } from './pages/FormsPage';
import { ResponsesPage } from './pages/ResponsesPage';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test(
  'the preview shares a PDF as an HTML page that displays the signature',
  { tag: '@phone' },
  async ({ page, context }) => {
    const definition = buildDefinition({ questions: [buildQuestion({ type: 'signature' })] });
    await openApp(page, { forms: [{ definition, responses: [{ values: { question: true } }] }] });
    await new FormsPage(page).selectFormAction('Visitor sign-in', 'Responses');
    await new ResponsesPage(page).openResponse();

    const { name, html } = await new ExportPage(page).downloadPdfHtml();

    const documentPage = await context.newPage();
    await documentPage.setContent(html);
    expect(name).toMatch(/\.html$/);
    await expect(documentPage.getByAltText('signature')).toHaveJSProperty('naturalWidth', 900);
  },
);
