import { buildResponse, MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { difference, range, uniq } from 'es-toolkit';
import {
  buildDefinition,
  buildPendingResponse,
  buildQuestion,
  buildTextInput,
  TEST_TIME,
} from '../../../../../domain/test/builders';
import { createFakeFileSystem } from '../../../../dev/fakes/createFakeFileSystem';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { createFileConnection } from '../../../../test/createFileConnection';
import { createTestServices } from '../../../../test/createTestServices';
import { readDatabaseFiles } from '../../../../test/readDatabaseFiles';
import { savePendingResponse } from '../../../database/pendingResponses';
import { listMatchingResponseIds } from '../../../database/responseSearch';
import { saveRetentionPolicy } from '../../../database/retentionPolicies';
import { saveResponse } from '../../../database/saveResponse';
import { deleteAllData } from '../../../storage/deleteAllData';
import { deleteForm } from '../../../storage/deleteForm';
import { deleteResponses } from '../../../storage/deleteResponses';
import { runRetention } from './runRetention';

const RESPONSE_COUNT = 120;
const MARKER_PATTERN = /marker\d+x/g;
const DEFINITION = buildDefinition({
  questions: [
    buildQuestion({ id: 'note', type: 'long_text' }),
    buildQuestion({ id: 'photo', type: 'photo' }),
  ],
});

/** Each response, one a day, has a unique marker in its text, its photo, an export and a PDF. */
async function createServicesWithMarkers() {
  const fileStore = new Map();
  const files = createFakeFileSystem(fileStore);
  const services = await createTestServices({ connection: createFileConnection(), files });
  const { versionId } = await seedForm(services, { formId: 'form', definition: DEFINITION });
  await files.createDirectory('/library');

  for (const index of range(RESPONSE_COUNT)) {
    const marker = `marker${index}x`;
    const photo = { kind: 'photo', attachmentPath: `attachments/photo-${index}.jpg` };
    const pendingResponse = buildPendingResponse({
      id: `response-${index}`,
      versionId,
      lastActivityAt: TEST_TIME - (index + 0.5) * MILLISECONDS_PER_DAY,
      // Varied lengths make SQLite move rows between pages.
      inputs: { note: buildTextInput(`${marker} `.repeat(1 + ((index * 7) % 40))), photo },
    });
    await files.writeFile(`/data/${photo.attachmentPath}`, marker, 'utf8');
    await files.appendFile('/temporary/export.csv', marker);
    await files.appendFile('/library/response.pdf', marker);
    await savePendingResponse(services.database, pendingResponse);
    // Like a restore, and unlike `submitResponse`, this leaves the text in the write-ahead log.
    const { questions } = DEFINITION;
    const response = buildResponse({
      pendingResponse,
      questions,
      status: 'complete',
      deviceName: 'Desk',
    });
    await saveResponse(services.database, response);
  }
  return { ...services, fileStore };
}

function listMarkersInFiles({ connection, fileStore }) {
  const contents = [...Object.values(readDatabaseFiles(connection)), ...fileStore.values()];
  return uniq(
    contents.flatMap((bytes) => Buffer.from(bytes).toString('latin1').match(MARKER_PATTERN) ?? []),
  );
}

function listMarkers(startIndex, endIndex) {
  return range(startIndex, endIndex).map((index) => `marker${index}x`);
}

async function deleteLastWeek(services) {
  const filter = { formId: 'form', startDate: '2027-03-02' };
  await deleteResponses(services, await listMatchingResponseIds(services.database, filter));
}

async function applyRetention(services) {
  await saveRetentionPolicy(services.database, {
    formId: 'form',
    retentionDays: 30,
    lastRunAt: TEST_TIME,
  });
  await runRetention(services);
}

test.each([
  ['one response', (services) => deleteResponses(services, ['response-5']), listMarkers(5, 6)],
  ['a filter', deleteLastWeek, listMarkers(0, 7)],
  ['expired responses', applyRetention, listMarkers(30, RESPONSE_COUNT)],
  ['a form', (services) => deleteForm(services, 'form'), listMarkers(0, RESPONSE_COUNT)],
  ['all data', deleteAllData, listMarkers(0, RESPONSE_COUNT)],
])(
  'deleting %s removes exactly its text from every file',
  async (_description, runDeletion, deletedMarkers) => {
    const services = await createServicesWithMarkers();
    expect(readDatabaseFiles(services.connection).writeAheadLog.toString('latin1')).toContain(
      'marker',
    );

    await runDeletion(services);

    const expectedMarkers = difference(listMarkers(0, RESPONSE_COUNT), deletedMarkers);
    expect(listMarkersInFiles(services).sort()).toEqual(expectedMarkers.sort());
  },
);
