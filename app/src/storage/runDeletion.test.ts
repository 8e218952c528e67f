import { range } from 'es-toolkit';
import { buildDefinition, buildQuestion } from '../../../domain/test/builders';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createTaskControl } from '../../test/createTaskControl';
import { createTestServices } from '../../test/createTestServices';
import { dumpDatabase } from '../../test/dumpDatabase';
import { deleteAllData } from './deleteAllData';
import { deleteForm } from './deleteForm';
import { deleteResponses } from './deleteResponses';

/** Two pages. */
const RESPONSE_IDS = range(1_000).map(String);
const PHOTO_COUNT = 2;

const DELETIONS = {
  deleteResponses: (services, control) => deleteResponses(services, RESPONSE_IDS, control),
  deleteForm: (services, control) => deleteForm(services, 'form', control),
  deleteAllData,
};

async function createServices() {
  const services = await createTestServices();
  await seedForm(services, {
    formId: 'form',
    definition: buildDefinition({ questions: [buildQuestion({ id: 'photo', type: 'photo' })] }),
    responses: RESPONSE_IDS.map((id, index) => ({
      id,
      values: index < PHOTO_COUNT ? { photo: true } : {},
    })),
  });
  return services;
}

async function listAttachmentNames({ files }) {
  return (await files.listDirectory('/data/attachments')).map(({ name }) => name);
}

describe.each(Object.entries(DELETIONS))('%s', (_name, deleteData) => {
  test('reports progress after each page and each attachment', async () => {
    const percentages = [];
    const onProgress = (fraction) => percentages.push(Math.round(fraction * 100));

    await deleteData(await createServices(), createTaskControl({ onProgress }));

    expect(percentages).toEqual([40, 80, 90, 100]);
  });

  test.each([0.4, 0.8])(
    'deletes nothing if it is cancelled at fraction %d',
    async (abortFraction) => {
      const services = await createServices();
      const expectedRows = dumpDatabase(services.connection);
      const controller = new AbortController();
      const onProgress = (fraction) => fraction >= abortFraction && controller.abort();
      const control = createTaskControl({ signal: controller.signal, onProgress });

      await expect(deleteData(services, control)).rejects.toMatchObject({ name: 'AbortError' });

      expect(dumpDatabase(services.connection)).toEqual(expectedRows);
      expect(await listAttachmentNames(services)).toHaveLength(PHOTO_COUNT);
    },
  );

  test('deletes the attachments if it is cancelled during its commit', async () => {
    const services = await createServices();
    const controller = new AbortController();
    const disableCancellation = () => controller.abort();

    await deleteData(
      services,
      createTaskControl({ signal: controller.signal, disableCancellation }),
    );

    expect(await listAttachmentNames(services)).toEqual([]);
  });
});

test('an attachment that cannot be deleted does not prevent deleting the others', async () => {
  const services = await createServices();
  const { deletePath } = services.files;
  services.files.deletePath = (path) =>
    path.endsWith('/0_photo.png') ? Promise.reject(new Error('EBUSY')) : deletePath(path);

  await deleteResponses(services, RESPONSE_IDS);

  expect(await listAttachmentNames(services)).toEqual(['0_photo.png']);
});
