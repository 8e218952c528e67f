import {
  buildDefinition,
  buildPendingResponse,
  buildQuestion,
  buildTextInput,
} from '../../../domain/test/builders';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createFileConnection } from '../../test/createFileConnection';
import { createTestServices } from '../../test/createTestServices';
import { dumpDatabase } from '../../test/dumpDatabase';
import { readDatabaseFiles } from '../../test/readDatabaseFiles';
import { listPendingResponses, savePendingResponse } from '../database/pendingResponses';
import { findResponse } from '../database/responses';
import { readAttachmentDataUri } from './attachments';
import { abandonResponse, discardResponse, submitResponse } from './finishResponse';

const definition = buildDefinition({
  questions: [buildQuestion({ id: 'name' }), buildQuestion({ id: 'signature', type: 'signature' })],
});

async function startResponse(inputs, settings) {
  const services = await createTestServices();
  const pendingResponse = buildPendingResponse({
    ...(await seedForm(services, { definition, settings })),
    inputs,
  });
  await savePendingResponse(services.database, pendingResponse);
  return { services, pendingResponse };
}

test('submitting twice stores and counts one response', async () => {
  const { services, pendingResponse } = await startResponse({ name: buildTextInput('Ada') });
  await submitResponse(services, pendingResponse);
  const expectedRows = dumpDatabase(services.connection);

  await submitResponse(services, pendingResponse);

  expect(dumpDatabase(services.connection)).toEqual(expectedRows);
});

test('an autosave after the submit leaves no pending response', async () => {
  const { services, pendingResponse } = await startResponse({ name: buildTextInput('Ada') });
  await submitResponse(services, pendingResponse);

  await savePendingResponse(services.database, pendingResponse);

  expect(await listPendingResponses(services.database, 'kiosk')).toEqual([]);
});

test('a submitted signature is stored as a PNG attachment', async () => {
  const { services, pendingResponse } = await startResponse({
    signature: {
      kind: 'signature',
      strokes: [
        [
          [0.1, 0.1],
          [0.9, 0.9],
        ],
      ],
    },
  });

  await submitResponse(services, pendingResponse);

  const { answers } = await findResponse(services.database, pendingResponse.id);
  expect(await readAttachmentDataUri(services.files, answers[0].attachmentPath)).toMatch(
    /^data:image\/png;base64,iVBOR/,
  );
});

test('abandoning a response whose only input is spaces stores nothing', async () => {
  const { services, pendingResponse } = await startResponse({ name: buildTextInput('   ') });

  await abandonResponse(services, pendingResponse);

  expect(dumpDatabase(services.connection)).toMatchObject({ responses: [], pending_responses: [] });
});

test('discarding a response whose only input was cleared leaves the text in no file', async () => {
  const services = await createTestServices({ connection: createFileConnection() });
  const pendingResponse = buildPendingResponse({
    ...(await seedForm(services, { definition })),
    inputs: { name: buildTextInput('penicillin') },
  });
  await savePendingResponse(services.database, pendingResponse);

  await discardResponse(services, { ...pendingResponse, inputs: {} });

  const fileBytes = Buffer.concat(Object.values(readDatabaseFiles(services.connection)));
  expect(fileBytes.includes('penicillin')).toBe(false);
});

test('with shouldKeepPartialAnswers off, an abandoned response is stored without answers', async () => {
  const { services, pendingResponse } = await startResponse(
    { name: buildTextInput('Ada') },
    { shouldKeepPartialAnswers: false },
  );

  await abandonResponse(services, pendingResponse);

  expect(await findResponse(services.database, pendingResponse.id)).toMatchObject({
    status: 'partial',
    answers: [],
  });
});
