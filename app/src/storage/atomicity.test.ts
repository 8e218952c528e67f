import {
  buildDefinition,
  buildPendingResponse,
  buildTextInput,
  TEST_TIME,
} from '../../../domain/test/builders';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createTestServices } from '../../test/createTestServices';
import { dumpDatabase } from '../../test/dumpDatabase';
import { publishForm } from '../database/formVersions';
import { savePendingResponse } from '../database/pendingResponses';
import { deleteAllData } from './deleteAllData';
import { deleteForm } from './deleteForm';
import { deleteResponses } from './deleteResponses';
import { submitResponse } from './finishResponse';

const OPERATIONS = {
  submitResponse: ({ services, pendingResponse }) => submitResponse(services, pendingResponse),
  publishForm: ({ services, formId }) =>
    publishForm(services.database, {
      formId,
      versionId: 'second',
      definition: buildDefinition({ title: 'Renamed' }),
      now: TEST_TIME,
    }),
  deleteResponses: ({ services }) => deleteResponses(services, ['stored']),
  deleteForm: ({ services, formId }) => deleteForm(services, formId),
  deleteAllData: ({ services }) => deleteAllData(services),
};

async function createFixture() {
  const services = await createTestServices();
  const ids = await seedForm(services, {
    definition: buildDefinition(),
    responses: [{ id: 'stored', values: { name: 'Ada' } }],
  });
  const pendingResponse = buildPendingResponse({ ...ids, inputs: { name: buildTextInput('Bo') } });
  await savePendingResponse(services.database, pendingResponse);
  return { services, connection: services.connection, pendingResponse, ...ids };
}

async function countStatementsThroughCommit(runOperation) {
  const fixture = await createFixture();
  const executeStatement = jest.spyOn(fixture.connection, 'executeStatement');
  await runOperation(fixture);
  return executeStatement.mock.calls.findLastIndex(([statement]) => statement === 'commit') + 1;
}

test.each(Object.entries(OPERATIONS))(
  'failing each statement of %s leaves the database unchanged',
  async (_name, runOperation) => {
    const statementCount = await countStatementsThroughCommit(runOperation);
    const fixture = await createFixture();
    const expectedRows = dumpDatabase(fixture.connection);
    expect(statementCount).toBeGreaterThan(2);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      let statementIndex = 0;
      fixture.connection.shouldFail = () => statementIndex++ === failingIndex;

      await expect(runOperation(fixture)).rejects.toThrow();

      expect(dumpDatabase(fixture.connection)).toEqual(expectedRows);
    }
  },
);
