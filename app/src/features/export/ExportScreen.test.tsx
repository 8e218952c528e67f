import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDefinition, buildQuestion } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { pressControl, renderApp } from '../../../test/renderApp';
import { deleteResponses } from '../../storage/deleteResponses';

const DEFINITION = buildDefinition({
  questions: [buildQuestion({ id: 'name' }), buildQuestion({ id: 'weight', type: 'number' })],
});
const RECENT_RESPONSE = { values: { name: 'Ada', weight: 37.5 } };
const OLD_RESPONSE = { submittedAt: Date.parse('2026-01-01'), values: { name: 'Bruno' } };

/** Each element of `responsesByVersion` is published as one version. */
async function openExport(responsesByVersion = [[RECENT_RESPONSE]], options = {}) {
  const services = options.services ?? (await createTestServices());
  for (const responses of responsesByVersion) {
    await seedForm(services, { formId: 'form', definition: DEFINITION, responses });
  }
  const app = await renderApp({ services, ...options });
  await pressControl('More actions: Visitor sign-in');
  await pressControl('Responses', 'menuitem');
  await pressControl('Export');
  return app;
}

async function exportFile(services) {
  await pressControl(/^Export \d/);
  await screen.findByText('Responses exported');
  return services.sharedFiles[0];
}

/** Starts an export whose writes wait for the returned function. */
async function startSuspendedExport({ files }) {
  const { appendFile } = files;
  let resumeExport;
  const resumed = new Promise((resolve) => (resumeExport = resolve));
  files.appendFile = (path, content) => resumed.then(() => appendFile(path, content));
  await pressControl(/^Export \d/);
  await screen.findByText('Exporting…');
  return resumeExport;
}

async function waitForCleanup({ files }) {
  await waitFor(async () => expect(await files.listDirectory('/temporary/shared')).toEqual([]));
}

test('the preview shows the file name and the size of the table', async () => {
  await openExport([[RECENT_RESPONSE, OLD_RESPONSE]]);

  expect(await screen.findByText('visitor-sign-in-2027-03-09.csv')).toBeOnTheScreen();
  expect(screen.getByText('2 rows · 6 columns')).toBeOnTheScreen();
});

test.each([
  ['CSV', 'text/csv'],
  ['Excel', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['ZIP', 'application/zip'],
])('the format %s is shared as %s', async (format, mimeType) => {
  const { services } = await openExport();

  await pressControl(format, 'radio');

  expect(await exportFile(services)).toMatchObject({ mimeType });
});

test('a ZIP export reports missing photo files', async () => {
  const services = await createTestServices();
  await seedForm(services, {
    formId: 'form',
    definition: buildDefinition({ questions: [buildQuestion({ id: 'photo', type: 'photo' })] }),
    responses: [{ values: { photo: true } }, { values: { photo: true } }],
  });
  await services.files.deletePath('/data/attachments');
  await openExport([], { services });
  await pressControl('ZIP', 'radio');

  await pressControl('Export 2 responses');

  expect(await screen.findByText('Responses exported without 2 images')).toBeOnTheScreen();
});

test('"Use semicolons" changes the delimiter and the decimal separator', async () => {
  const { services } = await openExport();

  await fireEvent(
    await screen.findByRole('switch', { name: 'Use semicolons' }),
    'valueChange',
    true,
  );

  expect((await exportFile(services)).bytes.toString()).toContain(';Ada;37,5\r\n');
});

test('"One version" exports the chosen version', async () => {
  const { services } = await openExport([[OLD_RESPONSE], [RECENT_RESPONSE]]);

  await screen.findByText('2 rows · 6 columns');
  await pressControl('One version', 'radio');
  await pressControl('Version: Version 2');
  await pressControl('Version 1', 'menuitem');

  expect((await exportFile(services)).bytes.toString().match(/Ada|Bruno/g)).toEqual(['Bruno']);
});

test('"Last 30 days" omits older responses from the count', async () => {
  await openExport([[RECENT_RESPONSE, OLD_RESPONSE]]);

  await pressControl('Last 30 days', 'radio');

  expect(await screen.findByRole('button', { name: 'Export 1 response' })).toBeOnTheScreen();
});

test('"Clear filters" restores the export after a filter without matches', async () => {
  await openExport([[OLD_RESPONSE]]);
  await pressControl('Last 30 days', 'radio');

  await pressControl('Clear filters');

  expect(await screen.findByRole('button', { name: 'Export 1 response' })).toBeOnTheScreen();
});

test('choosing another form clears the version', async () => {
  const services = await createTestServices();
  const responses = [RECENT_RESPONSE, OLD_RESPONSE];
  await seedForm(services, { definition: buildDefinition({ title: 'Lobby' }), responses });
  await openExport(undefined, { services });
  await screen.findByText('1 row · 6 columns');
  await pressControl('One version', 'radio');

  await pressControl('Form: Visitor sign-in');
  await pressControl('Lobby', 'menuitem');

  expect(await screen.findByRole('button', { name: 'Export 2 responses' })).toBeOnTheScreen();
});

test('a form whose responses were deleted has nothing to export', async () => {
  const { services } = await openExport([[{ ...RECENT_RESPONSE, id: 'r1' }]]);
  await deleteResponses(services, ['r1']);

  await pressControl('Excel', 'radio');

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

test('the screen locks when Pro expires', async () => {
  const { services, changeAppState } = await openExport();
  services.billingProvider.subscription = 'expired';

  await changeAppState('active');

  expect(await screen.findByText('Export is part of Pro')).toBeOnTheScreen();
});

test('a failed export is reported, and a retry succeeds', async () => {
  const { services } = await openExport();
  jest.spyOn(services.files, 'appendFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Export 1 response');
  await screen.findByText('Couldn’t export the file');

  expect((await exportFile(services)).bytes.toString()).toContain('Ada');
});

test('an answer that is too long for Excel gets its own message', async () => {
  await openExport([[{ values: { name: 'a'.repeat(32_768) } }]]);
  await pressControl('Excel', 'radio');

  await pressControl('Export 1 response');

  expect(await screen.findByText(/over Excel’s 32,767 characters/)).toBeOnTheScreen();
});

test('Cancel shares nothing and shows no error', async () => {
  const { services } = await openExport();
  const resumeExport = await startSuspendedExport(services);

  await pressControl('Cancel');
  resumeExport();

  await screen.findByRole('button', { name: 'Export 1 response' });
  expect(services.sharedFiles).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Android Back cancels a running export', async () => {
  const { services, pressAndroidBack } = await openExport(undefined, { platform: 'android' });
  const resumeExport = await startSuspendedExport(services);

  await pressAndroidBack();
  resumeExport();

  await waitForCleanup(services);
  expect(services.sharedFiles).toEqual([]);
});
