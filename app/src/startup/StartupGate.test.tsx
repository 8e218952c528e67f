import { screen } from '@testing-library/react-native';
import {
  buildDefinition,
  buildPendingResponse,
  buildQuestion,
} from '../../../domain/test/builders';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createFileConnection } from '../../test/createFileConnection';
import { createTestServices } from '../../test/createTestServices';
import { dumpDatabase } from '../../test/dumpDatabase';
import { hasTextInDatabaseFiles } from '../../test/readDatabaseFiles';
import { pressControl, renderApp } from '../../test/renderApp';
import { savePendingResponse } from '../database/pendingResponses';
import { writeAttachment } from '../storage/attachments';
import { deleteResponses } from '../storage/deleteResponses';

async function createServicesWithForm() {
  const services = await createTestServices();
  await seedForm(services, { definition: buildDefinition({ title: 'Lobby' }) });
  return services;
}

test('a database from a newer app version is reported and left unchanged', async () => {
  const services = await createServicesWithForm();
  services.connection.sqliteDatabase.exec('pragma user_version = 999');
  const expectedRows = dumpDatabase(services.connection);

  await renderApp({ services });

  expect(await screen.findByText('Update the app to continue')).toBeOnTheScreen();
  expect(dumpDatabase(services.connection)).toEqual(expectedRows);
});

test('Try again opens the forms after the database failed to open', async () => {
  const services = await createServicesWithForm();
  services.connection.shouldFail = () => true;
  await renderApp({ services });
  await screen.findByText('Couldn’t open your data');
  services.connection.shouldFail = () => false;

  await pressControl('Try again');

  expect(await screen.findByText('Lobby')).toBeOnTheScreen();
});

test('the app starts when every write fails', async () => {
  const services = await createServicesWithForm();
  services.connection.shouldFail = (statement) =>
    /^(insert|update|delete|pragma wal_checkpoint)/.test(statement);

  await renderApp({ services });

  expect(await screen.findByText('Lobby')).toBeOnTheScreen();
});

test('Try again opens the forms after a render error', async () => {
  const services = await createServicesWithForm();
  const setUpdatedAt = (value) =>
    services.connection.sqliteDatabase.exec(`update forms set updated_at = ${value}`);
  setUpdatedAt(Number.MAX_SAFE_INTEGER);
  await renderApp({ services });
  await screen.findByText('Something went wrong');
  // React logs the error that the boundary caught.
  jest.mocked(console.error).mockClear();
  setUpdatedAt(0);

  await pressControl('Try again');

  expect(await screen.findByText('Lobby')).toBeOnTheScreen();
});

test('startup deletes only the attachments that nothing refers to', async () => {
  const services = await createTestServices();
  const ids = await seedForm(services, {
    definition: buildDefinition({ questions: [buildQuestion({ id: 'photo', type: 'photo' })] }),
    settings: { logoPath: 'attachments/logo.png' },
    responses: [{ id: 'stored', values: { photo: true } }],
  });
  const inputs = { photo: { kind: 'photo', attachmentPath: 'attachments/pending.jpg' } };
  await savePendingResponse(
    services.database,
    buildPendingResponse({ ...ids, source: 'staff', inputs }),
  );
  for (const name of ['logo.png', 'pending.jpg', 'orphan.png']) {
    await writeAttachment(services.files, `attachments/${name}`, '');
  }

  await renderApp({ services });
  await screen.findByText('Forms');

  const entries = await services.files.listDirectory('/data/attachments');
  expect(entries.map(({ name }) => name).sort()).toEqual([
    'logo.png',
    'pending.jpg',
    'stored_photo.png',
  ]);
});

test('startup erases the text that an interrupted deletion left in the database files', async () => {
  const services = await createTestServices({ connection: createFileConnection() });
  const responses = [{ id: 'response', values: { name: 'penicillin' } }];
  await seedForm(services, { definition: buildDefinition(), responses });
  services.connection.shouldFail = (statement) => statement.includes('wal_checkpoint');
  await deleteResponses(services, ['response']);
  services.connection.shouldFail = () => false;
  expect(hasTextInDatabaseFiles(services, 'penicillin')).toBe(true);

  await renderApp({ services });
  await screen.findByText('Forms');

  expect(hasTextInDatabaseFiles(services, 'penicillin')).toBe(false);
});
