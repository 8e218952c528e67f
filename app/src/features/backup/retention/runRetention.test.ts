import { MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { buildDefinition, TEST_TIME } from '../../../../../domain/test/builders';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { createTaskControl } from '../../../../test/createTaskControl';
import { createTestServices } from '../../../../test/createTestServices';
import { listStoredResponses } from '../../../../test/listStoredResponses';
import { listRetentionPolicies, saveRetentionPolicy } from '../../../database/retentionPolicies';
import { confirmRetentionPolicy, runRetention } from './runRetention';

const POLICY = { formId: 'form', retentionDays: 30, lastRunAt: TEST_TIME };
const CUTOFF = TEST_TIME - 30 * MILLISECONDS_PER_DAY;

async function createServices({ utcOffsetMinutes = 0 } = {}) {
  const services = await createTestServices();
  const responses = [
    { submittedAt: CUTOFF - 1, utcOffsetMinutes, values: { name: 'Older' } },
    { submittedAt: CUTOFF, utcOffsetMinutes, values: { name: 'Newer' } },
  ];
  await seedForm(services, { formId: 'form', definition: buildDefinition(), responses });
  return services;
}

function runOnDay(services, dayOffset) {
  services.clock.getTime = () => TEST_TIME + dayOffset * MILLISECONDS_PER_DAY;
  return runRetention(services);
}

async function listNames(services) {
  return (await listStoredResponses(services)).map(({ values }) => values.name);
}

test.each([-720, 0, 840])(
  'at UTC offset %i, only responses older than the period are deleted',
  async (utcOffsetMinutes) => {
    const services = await createServices({ utcOffsetMinutes });
    await saveRetentionPolicy(services.database, POLICY);

    await runOnDay(services, 0);

    expect(await listNames(services)).toEqual(['Newer']);
  },
);

test("another form's policy deletes nothing", async () => {
  const services = await createServices();
  await seedForm(services, { formId: 'other', definition: buildDefinition() });
  await saveRetentionPolicy(services.database, { ...POLICY, formId: 'other' });

  await runOnDay(services, 0);

  expect(await listNames(services)).toEqual(['Older', 'Newer']);
});

test.each([
  ['a gap of 7 days deletes', [7], []],
  ['a gap of 8 days deletes nothing', [8], ['Older', 'Newer']],
  ['a second run after the gap still deletes nothing', [8, 8], ['Older', 'Newer']],
  ['correcting a clock that jumped forward resumes', [400, 0], ['Newer']],
  ['correcting a clock that jumped back deletes nothing', [-400, 0], ['Older', 'Newer']],
])('%s', async (_description, dayOffsets, expectedNames) => {
  const services = await createServices();
  await saveRetentionPolicy(services.database, POLICY);

  for (const dayOffset of dayOffsets) {
    await runOnDay(services, dayOffset);
  }

  expect(await listNames(services)).toEqual(expectedNames);
});

test('a confirmation deletes only what had expired when it was counted', async () => {
  const services = await createServices();
  services.clock.setTime(TEST_TIME + MILLISECONDS_PER_DAY);

  await confirmRetentionPolicy(services, POLICY);

  expect(await listNames(services)).toEqual(['Newer']);
});

test('a confirmation that cannot store the policy deletes nothing', async () => {
  const services = await createServices();
  services.connection.shouldFail = (statement) => statement.includes('retention_policies');

  await expect(confirmRetentionPolicy(services, POLICY)).rejects.toThrow();

  expect(await listNames(services)).toEqual(['Older', 'Newer']);
});

test('a cancelled confirmation stores no policy, even if no response has expired', async () => {
  const services = await createServices();
  const policy = { ...POLICY, retentionDays: 90 };
  const control = createTaskControl({ signal: AbortSignal.abort() });

  await expect(confirmRetentionPolicy(services, policy, control)).rejects.toMatchObject({
    name: 'AbortError',
  });

  expect(await listRetentionPolicies(services.database)).toEqual([]);
});

test('a confirmation that deletes nothing keeps a shared file', async () => {
  const services = await createServices();
  await services.files.writeFile('/temporary/backup.zip', 'backup', 'utf8');

  await confirmRetentionPolicy(services, { ...POLICY, retentionDays: 90 });

  expect(await services.files.hasPath('/temporary/backup.zip')).toBe(true);
});
