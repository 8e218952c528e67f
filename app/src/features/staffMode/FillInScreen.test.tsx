import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildDefinition,
  buildPendingResponse,
  buildQuestion,
  buildTextInput,
} from '../../../../domain/test/builders';
import { createFakeAccountServices } from '../../../dev/fakes/createFakeAccountServices';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { listStoredResponses } from '../../../test/listStoredResponses';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { listPendingResponses, savePendingResponse } from '../../database/pendingResponses';
import { systemClock } from '../../services/Clock';
import { renderSignaturePng } from '../../storage/renderSignaturePng';

const DEFINITION = buildDefinition({
  title: 'Inspection',
  questions: [
    { id: 'area', label: 'Area', required: true, sectionTitle: 'Details' },
    { id: 'exits', type: 'yes_no', label: 'Exits clear?', required: true, sectionTitle: 'Safety' },
    {
      id: 'photo',
      type: 'photo',
      label: 'Fault',
      sectionTitle: 'Safety',
      condition: { questionId: 'exits', operator: 'equals', value: 'no' },
    },
  ].map(buildQuestion),
});

async function openBlankEntry(options = {}) {
  const services = await createTestServices();
  await seedForm(services, { definition: DEFINITION });
  const app = await renderApp({ services, ...options });
  await selectFillIn();
  return app;
}

async function selectFillIn() {
  await pressControl('More actions: Inspection');
  await pressControl('Fill in', 'menuitem');
  await screen.findByText('0 of 2 answered');
}

async function seedUnfinishedEntry(overrides) {
  const services = await createTestServices(overrides);
  const formIds = await seedForm(services, { definition: DEFINITION });
  const inputs = { area: buildTextInput('Kitchen') };
  await savePendingResponse(
    services.database,
    buildPendingResponse({ ...formIds, source: 'staff', inputs }),
  );
  return { services, ...formIds };
}

function failInserts(services) {
  services.connection.shouldFail = (statement) => statement.startsWith('insert');
}

test('Submit stores one complete response and no unfinished entry', async () => {
  const { services } = await openBlankEntry();
  await enterText('Area', 'Kitchen');
  await pressControl('Yes', 'radio');

  await pressControl('Submit');

  await screen.findByText('Response saved');
  expect(await listStoredResponses(services)).toMatchObject([
    { status: 'complete', values: { area: 'Kitchen', exits: true } },
  ]);
  expect(await listPendingResponses(services.database, 'staff')).toEqual([]);
});

test('Submit marks every problem and announces the first', async () => {
  await openBlankEntry();

  await pressControl('Submit');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Check 2 questions, starting with: Area',
  );
});

test('progress includes a question once its condition is met', async () => {
  await openBlankEntry();

  await pressControl('No', 'radio');

  expect(await screen.findByText('1 of 3 answered · Saved')).toBeOnTheScreen();
});

test('after a restart an entry can be resumed and is not a response', async () => {
  const { services, unmount } = await openBlankEntry();
  await enterText('Area', 'Kitchen');
  await screen.findByText(/Saved$/);
  await unmount();

  await renderApp({ services });
  await pressControl('Resume');

  expect(await screen.findByDisplayValue('Kitchen')).toBeOnTheScreen();
  expect(await listStoredResponses(services)).toEqual([]);
});

test('Android Back leaves the entry as a notice on the Forms list', async () => {
  const { pressAndroidBack } = await openBlankEntry({ platform: 'android' });
  await enterText('Area', 'Kitchen');

  await pressAndroidBack();

  expect(await screen.findByText('1 of 2 answered · Edited just now')).toBeOnTheScreen();
});

test('an entry whose only answer was deleted is not kept', async () => {
  const { services } = await openBlankEntry();
  await enterText('Area', 'Kitchen');
  await screen.findByText(/Saved$/);

  await enterText('Area', '');

  await waitFor(async () =>
    expect(await listPendingResponses(services.database, 'staff')).toEqual([]),
  );
});

test('a blank entry offers the unfinished entry of the same form', async () => {
  await renderApp(await seedUnfinishedEntry());
  await selectFillIn();

  await pressControl('Resume');

  expect(await screen.findByDisplayValue('Kitchen')).toBeOnTheScreen();
});

test('an entry resumes on the version that it was started on', async () => {
  const { services, formId } = await seedUnfinishedEntry();
  await seedForm(services, { formId, definition: buildDefinition({ title: 'Inspection' }) });
  await renderApp({ services });

  await pressControl('Resume');

  expect(await screen.findByText('Exits clear?')).toBeOnTheScreen();
});

test('Resume needs Pro', async () => {
  const freeAccount = createFakeAccountServices({ clock: systemClock, subscription: 'free' });
  await renderApp(await seedUnfinishedEntry(freeAccount));

  await pressControl('Resume');

  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('Discard on the Forms list deletes the entry', async () => {
  const { services } = await renderApp(await seedUnfinishedEntry());

  await pressControl('Discard');
  await pressControl('Discard entry');

  await waitFor(() => expect(screen.queryByText(/^Unfinished entry/)).not.toBeOnTheScreen());
  expect(await listPendingResponses(services.database, 'staff')).toEqual([]);
});

test('discarding an open entry deletes a photo that was chosen from the library', async () => {
  const { services } = await openBlankEntry();
  await services.files.writeFile('/temporary/picked', renderSignaturePng([[[0.5, 0.5]]]), 'base64');
  services.pickers.pickImage = async () => ({ path: '/temporary/picked', name: 'picked.png' });
  await pressControl('No', 'radio');
  await pressControl('Choose from library');
  await screen.findByLabelText('Your photo');

  await pressControl('Discard');
  await pressControl('Discard entry');

  await screen.findByRole('heading', { name: 'Forms' });
  expect(await services.files.listDirectory('/data/attachments')).toEqual([]);
});

test('a failed save can be retried', async () => {
  const { services } = await openBlankEntry();
  failInserts(services);
  await enterText('Area', 'Kitchen');
  await screen.findByText('Couldn’t save your latest changes');

  services.connection.shouldFail = () => false;
  await pressControl('Try again');

  expect(await screen.findByText('1 of 2 answered · Saved')).toBeOnTheScreen();
});

test('leaving after a failed save asks first', async () => {
  const { services } = await openBlankEntry();
  failInserts(services);
  await enterText('Area', 'Kitchen');
  await screen.findByText('Couldn’t save your latest changes');

  await pressControl('Back');

  expect(await screen.findByText('Leave without your latest changes?')).toBeOnTheScreen();
});

test('a failed Submit keeps the answers on screen', async () => {
  const { services } = await openBlankEntry();
  await enterText('Area', 'Kitchen');
  await pressControl('Yes', 'radio');
  failInserts(services);

  await pressControl('Submit');

  expect(await screen.findByText('Couldn’t submit this entry')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Kitchen')).toBeOnTheScreen();
});
