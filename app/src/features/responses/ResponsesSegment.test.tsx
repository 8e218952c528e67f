import { MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildDefinition, buildQuestion, TEST_TIME } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { TABLET_SIZE } from '../../../test/simulateDevice';

const definition = buildDefinition({
  questions: [buildQuestion({ id: 'name', label: 'Name' }), buildQuestion({ id: 'company' })],
});

const VISITORS = [
  { values: { name: 'Ada', company: 'Acme' }, submittedAt: TEST_TIME },
  { values: { name: 'Bruno' }, submittedAt: TEST_TIME - 60_000, status: 'partial' },
  { values: { name: 'Cleo', company: 'Acme' }, submittedAt: TEST_TIME - MILLISECONDS_PER_DAY },
];

/** Each element of `versions` is a `FormSeed` for the next version of one form. */
async function renderResponses({
  versions = [{ definition, responses: VISITORS }],
  ...options
} = {}) {
  const services = await createTestServices();
  for (const seed of versions) {
    await seedForm(services, { formId: 'form', ...seed });
  }
  const app = await renderApp({ services, ...options });
  await pressControl(/^Visitor sign-in, /);
  await pressControl('Responses', 'tab');
  return app;
}

function expectRows(expectedTitles) {
  return waitFor(() => {
    const labels = screen
      .queryAllByTestId('response-row')
      .map((row) => row.props.accessibilityLabel);
    expect(labels.map((label) => label.split(',')[0])).toEqual(expectedTitles);
  });
}

async function findDetail() {
  return within(await screen.findByTestId('response-detail'));
}

test('a form without responses offers to launch the kiosk', async () => {
  await renderResponses({ versions: [{ definition }] });

  expect(await screen.findByText('No responses yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Launch kiosk' })).toBeOnTheScreen();
});

test('a row states the first text answer, the time, the status and the version', async () => {
  await renderResponses();

  expect(await screen.findByLabelText('Ada, Acme, 10:00, Complete, v1')).toBeOnTheScreen();
});

test('each day has a heading with its count', async () => {
  await renderResponses();

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(await screen.findByText('1 response')).toBeOnTheScreen();
});

test('typing narrows the list', async () => {
  await renderResponses();

  await enterText('Search answers', 'acm');

  await expectRows(['Ada', 'Cleo']);
});

test.each([
  ['Status', 'Partial', ['Bruno']],
  ['Dates', 'Yesterday', ['Cleo']],
  ['Version', 'v2', ['Dev']],
])('the %s filter %s narrows the list', async (filterLabel, optionLabel, expectedTitles) => {
  const versions = [VISITORS, [{ values: { name: 'Dev' } }]].map((responses) => ({
    definition,
    responses,
  }));
  await renderResponses({ versions });

  await pressControl(new RegExp(`^${filterLabel}: `));
  await pressControl(optionLabel, 'menuitem');

  await expectRows(expectedTitles);
});

test('Clear filters restores the list after a search without matches', async () => {
  await renderResponses();
  await enterText('Search answers', 'payroll');
  await screen.findByText('No matching responses');

  await pressControl('Clear filters');

  await expectRows(['Ada', 'Bruno', 'Cleo']);
});

test('Delete all that match deletes only the matches', async () => {
  await renderResponses();
  await enterText('Search answers', 'acme');
  await expectRows(['Ada', 'Cleo']);

  await pressControl('More actions');
  await pressControl('Delete all that match', 'menuitem');
  await screen.findByText('Delete 2 responses?');
  await pressControl('Delete responses');
  await screen.findByText('No matching responses');
  await pressControl('Clear filters');

  await expectRows(['Bruno']);
});

test('a screen reader deletes a row through its action', async () => {
  await renderResponses();

  await fireEvent(await screen.findByLabelText(/^Bruno, /), 'accessibilityAction');
  await pressControl('Delete response');

  await expectRows(['Ada', 'Cleo']);
});

test('deleting in the pushed detail returns to the updated list', async () => {
  await renderResponses();
  await pressControl(/^Ada, /);

  await pressControl('Delete this response');
  await pressControl('Delete response');

  await expectRows(['Bruno', 'Cleo']);
});

test('a failed deletion is reported in the dialog', async () => {
  const { services } = await renderResponses({ size: TABLET_SIZE });
  await pressControl('Delete this response');
  services.connection.shouldFail = (statement) => statement.startsWith('delete');

  await pressControl('Delete response');

  expect(await screen.findByText('Couldn’t delete. Nothing was removed.')).toBeOnTheScreen();
});

test('Try again reloads a list that failed to load', async () => {
  const { services } = await renderResponses();
  await expectRows(['Ada', 'Bruno', 'Cleo']);
  services.connection.shouldFail = (statement) => statement.includes(' like ');
  await enterText('Search answers', 'ada');
  await screen.findByText('Couldn’t load the responses');
  services.connection.shouldFail = () => false;

  await pressControl('Try again');

  await expectRows(['Ada']);
});

test('after Next, Android Back returns to the list', async () => {
  const { pressAndroidBack } = await renderResponses({ platform: 'android' });
  await pressControl(/^Ada, /);
  await pressControl('Next response');
  await screen.findByRole('heading', { name: 'Bruno' });

  await pressAndroidBack();

  await expectRows(['Ada', 'Bruno', 'Cleo']);
});

test('Next steps through the search results only', async () => {
  await renderResponses();
  await enterText('Search answers', 'acme');
  await expectRows(['Ada', 'Cleo']);
  await pressControl(/^Ada, /);

  await pressControl('Next response');

  expect(await screen.findByRole('heading', { name: 'Cleo' })).toBeOnTheScreen();
});

test('on a tablet, deleting the selected response selects the next one', async () => {
  await renderResponses({ size: TABLET_SIZE });
  await pressControl(/^Bruno, /);

  await pressControl('Delete this response');
  await pressControl('Delete response');

  expect(await screen.findByRole('heading', { name: 'Cleo' })).toBeOnTheScreen();
});

test('the detail keeps the wording of its own version', async () => {
  const buildVersion = (label) =>
    buildDefinition({
      questions: [buildQuestion({ type: 'single_choice', options: [{ id: 'good', label }] })],
    });
  const responses = [{ values: { question: { optionIds: ['good'] } } }];
  const versions = [
    { definition: buildVersion('Exelent'), responses },
    { definition: buildVersion('Excellent') },
  ];

  await renderResponses({ versions, size: TABLET_SIZE });

  expect(await screen.findByTestId('response-detail')).toHaveTextContent(
    /QuestionExelent.*worded in v1/,
  );
});

test('the detail has the respondent’s language, and names it and the device', async () => {
  const translations = { es: { 'name.label': { text: 'Nombre', sourceText: 'Name' } } };
  const responses = [{ values: { name: 'Ada' }, language: 'es', deviceName: 'Front desk' }];

  await renderResponses({
    versions: [{ definition: { ...definition, translations }, responses }],
    size: TABLET_SIZE,
  });

  expect(await screen.findByTestId('response-detail')).toHaveTextContent(
    /NombreAda.*Answered in Spanish on Front desk/,
  );
});

test.each([
  ['signature', 'Signature'],
  ['photo', 'Photo'],
])('the detail shows a %s as an image', async (type, imageLabel) => {
  const seed = {
    definition: buildDefinition({ questions: [buildQuestion({ type })] }),
    responses: [{ values: { question: true } }],
  };

  await renderResponses({ versions: [seed], size: TABLET_SIZE });

  const image = await (await findDetail()).findByLabelText(imageLabel);
  expect(image.props.source.uri).toMatch(/^data:image\/png;base64,iVBOR/);
});
