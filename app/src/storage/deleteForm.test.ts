import { buildPendingResponse } from '../../../domain/test/builders';
import { seedForm } from '../../dev/sampleData/seedForm';
import { ALL_TYPES_DEFINITION, ALL_TYPES_VALUES } from '../../test/allTypesForm';
import { createTestServices } from '../../test/createTestServices';
import { dumpDatabase } from '../../test/dumpDatabase';
import { savePendingResponse } from '../database/pendingResponses';
import { deleteForm } from './deleteForm';

test('deleting a form with a response in progress leaves no row or file of it', async () => {
  const services = await createTestServices();
  const initialRows = dumpDatabase(services.connection);
  const responses = [{ values: ALL_TYPES_VALUES }];
  const ids = await seedForm(services, {
    definition: ALL_TYPES_DEFINITION,
    responses,
    settings: {},
  });
  const photo = { kind: 'photo', attachmentPath: 'attachments/pending.jpg' };
  await services.files.writeFile(`/data/${photo.attachmentPath}`, 'photo', 'utf8');
  await savePendingResponse(services.database, buildPendingResponse({ ...ids, inputs: { photo } }));

  await deleteForm(services, ids.formId);

  expect(dumpDatabase(services.connection)).toEqual(initialRows);
  expect(await services.files.listDirectory('/data/attachments')).toEqual([]);
});
