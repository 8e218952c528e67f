import { buildDefinition, buildQuestion } from '../../../domain/test/builders';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createTestServices } from '../../test/createTestServices';
import * as schema from '../database/schema';
import { refreshEntitlement } from '../entitlement/refreshEntitlement';
import { deleteAllData } from './deleteAllData';

async function createServicesWithData() {
  const services = await createTestServices();
  const { database, files } = services;
  const definition = buildDefinition({
    questions: [buildQuestion({ id: 'signature', type: 'signature' })],
  });
  await seedForm(services, { definition, responses: [{ values: { signature: true } }] });
  await database.insert(schema.unsavedEdits).values({ formId: 'new', updatedAt: 0, definition });
  await database.insert(schema.aiDraftSessions).values({
    id: 'draft',
    prompt: 'clinic intake',
    engine: 'cloud',
    resultJson: '{}',
    createdAt: 0,
  });
  await files.writeFile(`${files.temporaryDirectory}/export.csv`, 'name', 'utf8');
  await refreshEntitlement(services);
  return services;
}

async function listNonEmptyTables({ database }) {
  const rowCounts = await Promise.all(Object.values(schema).map((table) => database.$count(table)));
  return Object.keys(schema).filter((_name, index) => rowCounts[index] > 0);
}

test('only the preferences and the entitlement remain', async () => {
  const services = await createServicesWithData();

  await deleteAllData(services);

  expect((await listNonEmptyTables(services)).sort()).toEqual(['entitlements', 'preferences']);
});

test('attachments and exports are deleted', async () => {
  const services = await createServicesWithData();
  const { files } = services;

  await deleteAllData(services);

  expect(await files.listDirectory(`${files.dataDirectory}/attachments`)).toEqual([]);
  expect(await files.listDirectory(files.temporaryDirectory)).toEqual([]);
});

test('a failed commit deletes no row and no attachment', async () => {
  const services = await createServicesWithData();
  const { files } = services;
  const expectedTables = await listNonEmptyTables(services);
  services.connection.shouldFail = (statement) => statement === 'commit';

  await expect(deleteAllData(services)).rejects.toThrow('SQLITE_FULL');

  expect(await listNonEmptyTables(services)).toEqual(expectedTables);
  expect(await files.listDirectory(`${files.dataDirectory}/attachments`)).toHaveLength(1);
});
