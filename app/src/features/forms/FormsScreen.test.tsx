import { screen, waitFor } from '@testing-library/react-native';
import { buildDefinition } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { TABLET_SIZE } from '../../../test/simulateDevice';

async function renderForms(seeds, options = {}) {
  const services = await createTestServices();
  for (const { title, ...seed } of seeds) {
    await seedForm(services, { definition: buildDefinition({ title }), ...seed });
  }
  return renderApp({ services, ...options });
}

async function selectFormAction(title, action) {
  await pressControl(`More actions: ${title}`);
  await pressControl(action, 'menuitem');
}

test('a fresh install offers Settings and two ways to create a form', async () => {
  await renderApp();

  await screen.findByText('What would you like to ask?');

  const names = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(names).toEqual(['Settings', 'Describe a form', 'Start blank']);
});

test('a card shows the status, the version and the response count', async () => {
  await renderForms([{ title: 'Lobby', responses: [{ values: { name: 'Ada' } }] }]);

  expect(await screen.findByRole('button', { name: 'Lobby, Published · v1' })).toBeOnTheScreen();
  expect(screen.getByText('1 response')).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await renderForms([{ title: 'Café feedback' }, { title: 'Lobby' }]);

  await enterText('Search forms', 'CAFE');

  expect(screen.getByText('Café feedback')).toBeOnTheScreen();
  expect(screen.queryByText('Lobby')).toBeNull();
});

test('Clear filters restores the forms after a search without matches', async () => {
  await renderForms([{ title: 'Lobby' }]);
  await enterText('Search forms', 'zzz');

  await pressControl('Clear filters');

  expect(screen.getByText('Lobby')).toBeOnTheScreen();
});

test('the status filter shows only forms with that status', async () => {
  await renderForms([{ title: 'Lobby' }, { title: 'Idea', status: 'draft' }], {
    size: TABLET_SIZE,
  });

  await pressControl('Drafts', 'radio');

  expect(screen.getByText('Idea')).toBeOnTheScreen();
  expect(screen.queryByText('Lobby')).toBeNull();
});

test('an archived form keeps its responses and has no launch button', async () => {
  await renderForms([{ title: 'Lobby', responses: [{ values: { name: 'Ada' } }] }]);

  await selectFormAction('Lobby', 'Archive');

  await screen.findByText('Archived · v1');
  expect(screen.getByText('1 response')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Launch kiosk: Lobby' })).toBeNull();
});

test('Unarchive makes a form with a version published again', async () => {
  await renderForms([{ title: 'Lobby', status: 'archived' }]);

  await selectFormAction('Lobby', 'Unarchive');

  expect(await screen.findByText('Published · v1')).toBeOnTheScreen();
});

test('Duplicate adds a draft', async () => {
  await renderForms([{ title: 'Lobby' }]);

  await selectFormAction('Lobby', 'Duplicate');

  expect(await screen.findByRole('button', { name: 'Lobby (copy), Draft' })).toBeOnTheScreen();
});

test('Delete states the response count before it deletes', async () => {
  await renderForms([{ title: 'Lobby', responses: [{ values: {} }, { values: {} }] }]);

  await selectFormAction('Lobby', 'Delete');

  expect(await screen.findByText(/its 2 responses will be deleted/)).toBeOnTheScreen();
});

test('confirming Delete removes the form', async () => {
  await renderForms([{ title: 'Lobby' }]);
  await selectFormAction('Lobby', 'Delete');

  await pressControl('Delete form');

  expect(await screen.findByText('What would you like to ask?')).toBeOnTheScreen();
});

test('a failed deletion is reported in the dialog', async () => {
  const { services } = await renderForms([{ title: 'Lobby' }]);
  await selectFormAction('Lobby', 'Delete');
  services.connection.shouldFail = (statement) => statement.startsWith('delete');

  await pressControl('Delete form');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t delete the form/);
});

test('Android Back leaves Templates', async () => {
  const { pressAndroidBack } = await renderForms([{ title: 'Lobby' }], { platform: 'android' });
  await pressControl('Templates');
  await screen.findByText('Hotel stay');

  await pressAndroidBack();

  await waitFor(() => expect(screen.queryByText('Hotel stay')).toBeNull());
});

test('Try again reloads the forms after a failed query', async () => {
  const services = await createTestServices();
  services.connection.shouldFail = (statement) => statement.includes('response_counts');
  await renderApp({ services });
  await screen.findByText('Couldn’t load your forms');
  services.connection.shouldFail = () => false;

  await pressControl('Try again');

  expect(await screen.findByText('What would you like to ask?')).toBeOnTheScreen();
});
