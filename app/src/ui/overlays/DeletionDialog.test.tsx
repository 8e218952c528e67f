import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDefinition } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { listStoredResponses } from '../../../test/listStoredResponses';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { TABLET_SIZE } from '../../../test/simulateDevice';
import { suspendStatements } from '../../../test/suspendStatements';
import { listRetentionPolicies } from '../../database/retentionPolicies';

async function selectFormAction(name) {
  await pressControl('More actions: Visitor sign-in');
  await pressControl(name, 'menuitem');
}

async function deleteAllResponses() {
  await selectFormAction('Responses');
  await pressControl('More actions');
  await pressControl('Delete all responses', 'menuitem');
  await pressControl('Delete response');
}

async function deleteForm() {
  await selectFormAction('Delete');
  await pressControl('Delete form');
}

async function deleteAllData() {
  await pressControl('Settings');
  await pressControl(/^Delete all data/);
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');
}

async function enableRetention() {
  await selectFormAction('Auto-delete');
  await pressControl('Turn on auto-delete');
  await pressControl('Delete 1 response');
}

/** The test's queries bypass the app's mutex, so they would read uncommitted changes. */
function waitForTransactionEnd({ sqliteDatabase }) {
  const { capi } = globalThis.sqlite;
  return waitFor(() => expect(capi.sqlite3_get_autocommit(sqliteDatabase)).toBe(1));
}

/** Returns once the deletion shows its progress. It waits at the statement that matches `pattern`. */
async function startSuspendedDeletion(startDeletion, pattern = /^delete from "responses"/) {
  const services = await createTestServices();
  const responses = [{ submittedAt: 0, values: { name: 'Ada' } }];
  await seedForm(services, { definition: buildDefinition(), responses });
  const app = await renderApp({ services });
  await screen.findByText('Visitor sign-in');
  const resumeStatements = suspendStatements(services.connection, pattern);
  await startDeletion();
  await screen.findByText('Deleting…');

  async function resumeDeletion() {
    resumeStatements();
    await waitForTransactionEnd(services.connection);
  }
  return { ...app, resumeDeletion };
}

test.each(Object.entries({ deleteAllResponses, deleteForm, deleteAllData, enableRetention }))(
  'Cancel during %s keeps the responses',
  async (_name, startDeletion) => {
    const { services, resumeDeletion } = await startSuspendedDeletion(startDeletion);

    await pressControl('Cancel');
    await resumeDeletion();

    expect(await listStoredResponses(services)).toHaveLength(1);
  },
);

test('Cancel during the first retention run leaves retention off', async () => {
  const { services, resumeDeletion } = await startSuspendedDeletion(enableRetention);

  await pressControl('Cancel');
  await resumeDeletion();
  await pressControl('Turn on auto-delete');
  await screen.findByRole('button', { name: 'Delete 1 response', disabled: false });

  expect(await listRetentionPolicies(services.database)).toEqual([]);
});

test('Android Back cancels a deletion', async () => {
  const { services, resumeDeletion } = await startSuspendedDeletion(deleteForm);

  await fireEvent(screen.getByLabelText('Deleting…'), 'requestClose');
  await resumeDeletion();

  expect(await listStoredResponses(services)).toHaveLength(1);
});

test('Cancel is disabled once the commit has started', async () => {
  await startSuspendedDeletion(deleteForm, /^commit/);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled());
});

test.each(Object.entries({ deleteAllResponses, deleteForm }))(
  'resizing the window does not cancel %s',
  async (_name, startDeletion) => {
    const { services, resumeDeletion, resizeWindow } = await startSuspendedDeletion(startDeletion);

    await resizeWindow(TABLET_SIZE);
    await resumeDeletion();

    expect(await listStoredResponses(services)).toEqual([]);
  },
);
