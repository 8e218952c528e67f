import { chunk, intersection, range } from 'es-toolkit';
import fc from 'fast-check';
import { buildDefinition, buildQuestion } from '../../../domain/test/builders';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createFileConnection } from '../../test/createFileConnection';
import { createTestServices } from '../../test/createTestServices';
import { readDatabaseFiles } from '../../test/readDatabaseFiles';
import { getDatabaseByteCount } from '../database/getDatabaseByteCount';
import { deleteResponses } from './deleteResponses';

const RESPONSE_IDS = range(1_500).map((index) => `marker${index}x`);
const RESPONSE_ID_PATTERN = /marker\d+x/g;

function shuffleIds(seed) {
  const permutations = fc.shuffledSubarray(RESPONSE_IDS, { minLength: RESPONSE_IDS.length });
  return fc.sample(permutations, { seed, numRuns: 1 })[0];
}

/** Each answer repeats its response's id. Random order and varied lengths cause page rebalancing. */
async function createServices(responseIds) {
  const services = await createTestServices({ connection: createFileConnection() });
  await seedForm(services, {
    definition: buildDefinition({ questions: [buildQuestion({ id: 'note', type: 'long_text' })] }),
    responses: responseIds.map((id, index) => ({
      id,
      values: { note: `${id} `.repeat(index % 50 === 0 ? 400 : 1 + ((index * 7) % 40)) },
    })),
  });
  return services;
}

function listIdsInFiles({ connection }) {
  const bytes = Buffer.concat(Object.values(readDatabaseFiles(connection)));
  return bytes.toString('latin1').match(RESPONSE_ID_PATTERN) ?? [];
}

test('rebalanced pages keep no copy of a deleted answer', async () => {
  const services = await createServices(shuffleIds(1));

  for (const responseIds of chunk(shuffleIds(2), 100)) {
    expect(intersection(responseIds, listIdsInFiles(services))).toEqual(responseIds);

    await deleteResponses(services, responseIds);

    expect(intersection(responseIds, listIdsInFiles(services))).toEqual([]);
  }
});

test('deleting every response shrinks the database file to its size without them', async () => {
  const services = await createServices(RESPONSE_IDS);
  const expectedByteCount = await getDatabaseByteCount((await createServices([])).database);

  await deleteResponses(services, RESPONSE_IDS);

  expect(readDatabaseFiles(services.connection).database.length).toBe(expectedByteCount);
});

test('a failed deletion leaves an empty write-ahead log', async () => {
  const services = await createServices(RESPONSE_IDS);
  services.connection.shouldFail = (statement) => statement === 'commit';

  await expect(deleteResponses(services, RESPONSE_IDS)).rejects.toThrow('SQLITE_FULL');

  expect(readDatabaseFiles(services.connection).writeAheadLog.length).toBe(0);
});
