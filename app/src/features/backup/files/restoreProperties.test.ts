import { MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { mapValues, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { TEST_TIME } from '../../../../../domain/test/builders';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { ALL_TYPES_DEFINITION, ALL_TYPES_VALUES } from '../../../../test/allTypesForm';
import { createTestServices } from '../../../../test/createTestServices';
import { dumpDatabase } from '../../../../test/dumpDatabase';
import { readResults } from '../../../../test/readResults';
import {
  createBackupFile,
  restoreBackupFile,
  transferBackup,
} from '../../../../test/transferBackup';
import { listAttachmentPaths } from '../../../database/attachmentPaths';

const SEED = 20270309;

jest.setTimeout(120_000);

const timeArbitrary = fc.integer({ min: TEST_TIME - 40 * MILLISECONDS_PER_DAY, max: TEST_TIME });
const valuesArbitrary = fc.record(
  {
    ...mapValues(ALL_TYPES_VALUES, (value) => fc.constant(value)),
    longText: fc.string({ unit: 'binary', minLength: 1 }),
    number: fc.double({ noNaN: true, noDefaultInfinity: true }),
    yesNo: fc.boolean(),
    rating: fc.integer({ min: 1, max: 5 }),
    nps: fc.nat(10),
    multiChoice: fc
      .subarray(['tea', 'coffee'], { minLength: 1 })
      .map((optionIds) => ({ optionIds })),
  },
  { requiredKeys: [] },
);
const responseArbitrary = fc.record({
  status: fc.constantFrom('complete', 'partial'),
  submittedAt: timeArbitrary,
  utcOffsetMinutes: fc.constantFrom(-480, 0, 540),
  values: valuesArbitrary,
});

const [FIRST_QUESTION, ...OTHER_QUESTIONS] = ALL_TYPES_DEFINITION.questions;

/** A `FormSeed` that publishes one version of one of two forms. */
const seedArbitrary = fc
  .record({
    formId: fc.constantFrom('form-a', 'form-b'),
    updatedAt: timeArbitrary,
    questions: fc.shuffledSubarray(OTHER_QUESTIONS, { minLength: 8 }),
    responses: fc.array(responseArbitrary, { maxLength: 5 }),
  })
  .map(({ questions, responses, ...seed }) => ({
    ...seed,
    definition: { ...ALL_TYPES_DEFINITION, questions: [FIRST_QUESTION, ...questions] },
    responses: responses.map((response) => ({
      ...response,
      dropOffQuestionId: response.status === 'partial' ? questions[0].id : null,
    })),
  }));
const deviceArbitrary = fc.array(seedArbitrary, { minLength: 1, maxLength: 3 });

async function createDevice(seeds) {
  const services = await createTestServices();
  for (const seed of seeds) {
    await seedForm(services, seed);
  }
  // Distinct contents reveal an image that is restored to the wrong answer.
  for (const path of await listAttachmentPaths(services.database)) {
    await services.files.writeFile(`/data/${path}`, path, 'utf8');
  }
  return services;
}

async function mergeBackups(backups) {
  const services = await createTestServices();
  for (const bytes of backups) {
    await restoreBackupFile(services, bytes);
  }
  return services;
}

function listResponseIds({ connection }) {
  return dumpDatabase(connection).responses.map(({ id }) => id);
}

async function readCsvExports(services) {
  return (await readResults(services)).map(({ csv }) => csv);
}

test('a backup restored into an empty app reproduces every export and statistic', async () => {
  const property = fc.asyncProperty(deviceArbitrary, async (seeds) => {
    const source = await createDevice(seeds);
    const target = await createTestServices();

    await transferBackup(source, target);

    expect(await readResults(target)).toEqual(await readResults(source));
  });

  await fc.assert(property, { seed: SEED, numRuns: 10 });
});

test('the order of merges does not change which responses exist', async () => {
  const devicesArbitrary = fc.tuple(deviceArbitrary, deviceArbitrary, deviceArbitrary);
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 0], { minLength: 4 });
  const property = fc.asyncProperty(devicesArbitrary, orderArbitrary, async (seeds, order) => {
    const devices = await Promise.all(seeds.map(createDevice));
    await transferBackup(devices[0], devices[1]);
    const backups = await Promise.all(devices.map((device) => createBackupFile(device)));

    const ordered = await mergeBackups(backups);
    const shuffled = await mergeBackups(order.map((index) => backups[index]));

    expect(listResponseIds(shuffled).sort()).toEqual(uniq(devices.flatMap(listResponseIds)).sort());
    expect(await readCsvExports(shuffled)).toEqual(await readCsvExports(ordered));
  });

  await fc.assert(property, { seed: SEED, numRuns: 4 });
});
