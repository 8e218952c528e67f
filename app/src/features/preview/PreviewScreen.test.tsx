import { screen, waitFor } from '@testing-library/react-native';
import { buildDefinition, buildQuestion } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';

async function openPreview(questionFields) {
  const services = await createTestServices();
  const definition = buildDefinition({ questions: questionFields.map(buildQuestion) });
  await seedForm(services, { definition, status: 'draft' });
  await renderApp({ services });
  await pressControl(`More actions: ${definition.title}`);
  await pressControl('Edit', 'menuitem');
  await pressControl('Preview');
  await screen.findByText('Answers aren’t saved');
  return services;
}

test('submitting in Preview changes no row', async () => {
  const services = await openPreview([{ label: 'Name' }]);
  const initialRows = dumpDatabase(services.connection);

  await enterText('Name', 'Ada');
  await pressControl('Submit');
  await screen.findByText('Thank you!');

  expect(dumpDatabase(services.connection)).toEqual(initialRows);
});

test.each(['Close', 'Restart'])('%s deletes the photos taken in Preview', async (label) => {
  const { files } = await openPreview([{ type: 'photo' }]);
  await pressControl('Open camera');
  await pressControl('Take photo');
  await screen.findByLabelText('Your photo');

  await pressControl(label);

  await waitFor(async () => expect(await files.listDirectory('/data/attachments')).toEqual([]));
});

test('a form without questions says what to do', async () => {
  await openPreview([]);

  expect(screen.getByText('Nothing to preview yet')).toBeOnTheScreen();
});

test('an invalid pattern is ignored', async () => {
  await openPreview([{ label: 'Code', pattern: '[a-z' }]);

  await enterText('Code', '123');
  await pressControl('Submit');

  expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
});

test.each([
  ['no options', { type: 'single_choice', options: [] }],
  ['a minimum above its maximum', { type: 'number', min: 10, max: 5 }],
])('a required question with %s can be passed', async (_problem, fields) => {
  await openPreview([{ ...fields, required: true }]);

  await pressControl('Submit');

  expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
});

test('an unlabelled question with a broken condition is shown', async () => {
  await openPreview([{ label: '', condition: { questionId: 'deleted', operator: 'answered' } }]);

  expect(await screen.findByRole('heading', { name: 'Untitled question' })).toBeOnTheScreen();
});
