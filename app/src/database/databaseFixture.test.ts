import { readFileSync } from 'node:fs';
import { ALL_TYPES_VALUES } from '../../test/allTypesForm';
import { createFileConnection } from '../../test/createFileConnection';
import { listStoredResponses } from '../../test/listStoredResponses';
import { getAnalytics } from './analytics';
import { openDatabase } from './openDatabase';
import { getPreferences } from './preferences';
import * as schema from './schema';

// Devices hold databases of this version, so a failure here needs a migration, not a new fixture.
const FIXTURE_PATH = `${__dirname}/../../test/fixtures/database-v1.db`;

function openFixture() {
  return openDatabase(createFileConnection(readFileSync(FIXTURE_PATH)));
}

test.each([
  'aiDraftSessions',
  'answers',
  'entitlements',
  'formBackups',
  'forms',
  'formVersions',
  'kioskConfigs',
  'kioskPins',
  'pendingResponses',
  'preferences',
  'questionCounts',
  'responseCounts',
  'responses',
  'retentionPolicies',
  'unsavedEdits',
])('the rows of %s in a version 1 database are readable', async (tableName) => {
  const database = await openFixture();

  expect(await database.select().from(schema[tableName])).not.toEqual([]);
});

test('a version 1 database keeps an answer of every question type', async () => {
  const responses = await listStoredResponses({ database: await openFixture() });

  expect(responses.at(-1)).toEqual({ status: 'complete', values: ALL_TYPES_VALUES });
});

test('a version 1 database keeps its statistics', async () => {
  const { totals } = await getAnalytics(await openFixture(), { formId: 'all-types' }, '2027-03-09');

  expect(totals).toEqual({ completeCount: 1, partialCount: 1 });
});

test('a version 1 database keeps its preferences', async () => {
  expect(await getPreferences(await openFixture())).toMatchObject({
    deviceName: 'Front desk',
    appearance: 'dark',
  });
});
