import { screen, waitFor } from '@testing-library/react-native';
import { buildDefinition, buildQuestion } from '../../../domain/test/builders';
import { createFakeAccountServices } from '../../dev/fakes/createFakeAccountServices';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createTestServices } from '../../test/createTestServices';
import { pressControl, renderApp } from '../../test/renderApp';
import { systemClock } from '../services/Clock';

const QUESTIONS = [
  buildQuestion({ id: 'name', label: 'Your name' }),
  buildQuestion({ id: 'insured', type: 'yes_no' }),
  buildQuestion({ id: 'signature', type: 'signature' }),
];

async function createSeededServices({ response, ...overrides } = {}) {
  const services = await createTestServices(overrides);
  await seedForm(services, {
    formId: 'form',
    definition: buildDefinition({ questions: QUESTIONS }),
    responses: [{ values: { name: 'Ada', insured: true, signature: true }, ...response }],
  });
  return services;
}

async function pressSharePdf(services) {
  await renderApp({ services });
  await pressControl('More actions: Visitor sign-in');
  await pressControl('Responses', 'menuitem');
  await pressControl(/^Ada/);
  await pressControl('Share PDF');
}

/** The test's PDF renderer writes the HTML that it receives. */
async function shareDocument(services) {
  await pressSharePdf(services);
  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  return services.sharedFiles[0].bytes.toString();
}

test('the file is named after the form, the date and the response', async () => {
  const services = await createSeededServices({ response: { id: 'response-0123abcd' } });

  await shareDocument(services);

  expect(services.sharedFiles[0]).toMatchObject({
    path: expect.stringMatching(/\/visitor-sign-in-2027-03-09-0123abcd\.pdf$/),
    mimeType: 'application/pdf',
  });
});

test('the document has the wording of its own version', async () => {
  const services = await createSeededServices();
  const questions = [buildQuestion({ id: 'name', label: 'Full name' })];
  await seedForm(services, { formId: 'form', definition: buildDefinition({ questions }) });

  const html = await shareDocument(services);

  expect(html).toContain('Your name');
  expect(html).not.toContain('Full name');
});

test('the document embeds the signature file', async () => {
  const services = await createSeededServices({ response: { id: 'r1' } });
  const base64 = await services.files.readFile('/data/attachments/r1_signature.png', 'base64');

  expect(await shareDocument(services)).toContain(`data:image/png;base64,${base64}`);
});

test('Yes is in the language of the respondent', async () => {
  const services = await createSeededServices({ response: { language: 'fr' } });

  expect(await shareDocument(services)).toContain('>Oui<');
});

test('a failed rendering is reported', async () => {
  const pdfRenderer = { renderPdf: () => Promise.reject(new Error('ENOSPC')) };

  await pressSharePdf(await createSeededServices({ pdfRenderer }));

  expect(await screen.findByText(/Couldn’t create the PDF/)).toBeOnTheScreen();
});

test('without Pro the button opens the Paywall', async () => {
  const services = await createSeededServices(
    createFakeAccountServices({ clock: systemClock, subscription: 'free' }),
  );

  await pressSharePdf(services);

  expect(await screen.findByText('What you get with Pro')).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});
