import { screen } from '@testing-library/react-native';
import { buildDefinition, buildQuestion } from '../../../../domain/test/builders';
import { createFakeKioskDevice } from '../../../dev/fakes/createFakeKioskDevice';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';

const EDITED_DEFINITION = buildDefinition({
  questions: [buildQuestion({ id: 'name', label: 'Full name' })],
});
const PHOTO_DEFINITION = buildDefinition({ questions: [buildQuestion({ type: 'photo' })] });

const findExitCorner = () => screen.findByRole('button', { name: 'Staff exit' });

async function requestLaunch({ seed, draft, ...overrides } = {}) {
  const services = await createTestServices(overrides);
  const { formId } = await seedForm(services, {
    definition: buildDefinition(),
    pin: '2468',
    ...seed,
  });
  if (draft !== undefined) {
    await seedForm(services, { formId, definition: draft, status: 'draft' });
  }
  await renderApp({ services });

  await pressControl(/^Visitor sign-in, /);
  await pressControl('Kiosk', 'tab');
  await pressControl('Launch kiosk');
  return services;
}

test.each([
  ['Publish and launch', 'Full name'],
  ['Launch v1', 'Name'],
])('with unpublished edits, "%s" shows the question "%s"', async (action, expectedLabel) => {
  await requestLaunch({ draft: EDITED_DEFINITION });

  await pressControl(action);

  await findExitCorner();
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['draft', 'Publish and launch'],
  ['archived', 'Unarchive and launch'],
])('a form with status %s starts after "%s"', async (status, action) => {
  await requestLaunch({ seed: { status } });

  await pressControl(action);

  expect(await findExitCorner()).toBeOnTheScreen();
});

test('a draft that cannot be published leads to the editor', async () => {
  await requestLaunch({
    seed: { status: 'draft', definition: buildDefinition({ questions: [] }) },
  });

  await pressControl('Edit form');

  expect(await screen.findByRole('tab', { name: 'Questions', selected: true })).toBeOnTheScreen();
});

test('Set PIN shows the recovery code before the kiosk starts', async () => {
  await requestLaunch({ seed: { pin: undefined } });

  await pressControl('Set PIN');
  await enterText('PIN, 4 to 8 digits', '2468');
  await enterText('Enter it again', '2468');
  await pressControl('Save PIN');
  await screen.findByText(/^\d{4} \d{4} \d{4}$/);
  await pressControl('I wrote it down');

  expect(await findExitCorner()).toBeOnTheScreen();
});

test('camera access is requested before the system lock', async () => {
  const kioskDevice = createFakeKioskDevice('locked');
  let access = 'undetermined';
  const camera = {
    getAccess: async () => access,
    requestAccess: async () =>
      (access = kioskDevice.state.lockState === 'unlocked' ? 'granted' : access),
    CameraView: () => null,
  };

  await requestLaunch({ seed: { definition: PHOTO_DEFINITION }, kioskDevice, camera });

  await findExitCorner();
  expect(access).toBe('granted');
});

test('denied camera access is reported before the launch', async () => {
  const camera = { getAccess: async () => 'denied', requestAccess: async () => 'denied' };

  await requestLaunch({ seed: { definition: PHOTO_DEFINITION }, camera });

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

test('a launch that cannot be stored is reported', async () => {
  const services = await requestLaunch({ seed: { pin: undefined } });
  services.connection.shouldFail = (statement) => statement.startsWith('insert');

  await pressControl('Launch without PIN');

  expect(await screen.findByText(/^Couldn’t launch the kiosk/)).toBeOnTheScreen();
});
