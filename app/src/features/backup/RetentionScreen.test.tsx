import { MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { screen } from '@testing-library/react-native';
import { buildDefinition, TEST_TIME } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { listStoredResponses } from '../../../test/listStoredResponses';
import { advanceTime, enterText, pressControl, renderApp } from '../../../test/renderApp';
import { updatePreferences } from '../../database/preferences';
import { listRetentionPolicies, saveRetentionPolicy } from '../../database/retentionPolicies';

const RUN_INTERVAL_MILLISECONDS = 5 * 60_000;

function subtractDays(dayCount) {
  return TEST_TIME - dayCount * MILLISECONDS_PER_DAY;
}

/** The form has responses that are 1, 29, 40 and 100 days old. */
async function createServices({ policy, pin } = {}) {
  const services = await createTestServices();
  const responses = [1, 29, 40, 100].map((age) => ({ submittedAt: subtractDays(age), values: {} }));
  await seedForm(services, { formId: 'form', definition: buildDefinition(), responses, pin });
  if (policy !== undefined) {
    await saveRetentionPolicy(services.database, { formId: 'form', retentionDays: 30, ...policy });
  }
  return services;
}

async function openRetention(options) {
  const { services } = await renderApp({ services: await createServices(options) });
  await pressControl('More actions: Visitor sign-in');
  await pressControl('Auto-delete', 'menuitem');
  return services;
}

test('turning it on shows the count and deletes nothing before the confirmation', async () => {
  const services = await openRetention();
  await pressControl('30 days', 'radio');

  await pressControl('Turn on auto-delete');

  expect(await screen.findByText('Delete 2 responses now?')).toBeOnTheScreen();
  expect(await listStoredResponses(services)).toHaveLength(4);
});

test('confirming a custom period deletes the older responses and stores the policy', async () => {
  const services = await openRetention();
  await pressControl('Custom', 'radio');
  await enterText('Number of days', '14');
  await pressControl('Turn on auto-delete');

  await pressControl('Delete 3 responses');

  await screen.findByText('Auto-delete is on');
  expect(await listStoredResponses(services)).toHaveLength(1);
  expect(await listRetentionPolicies(services.database)).toMatchObject([{ retentionDays: 14 }]);
});

test('a period of 0 days cannot be turned on', async () => {
  await openRetention();
  await pressControl('Custom', 'radio');

  await enterText('Number of days', '0');

  expect(await screen.findByText('Enter a whole number from 1 to 3650.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Turn on auto-delete' })).toBeDisabled();
});

test('a failed deletion shows an error and leaves it off', async () => {
  const services = await openRetention();
  await pressControl('Turn on auto-delete');
  services.connection.shouldFail = (statement) => statement === 'commit';

  await pressControl('Delete 1 response');

  expect(await screen.findByText('Couldn’t save auto-delete. Try again.')).toBeOnTheScreen();
  expect(await listRetentionPolicies(services.database)).toEqual([]);
});

test('Turn off removes the policy', async () => {
  const services = await openRetention({ policy: { lastRunAt: TEST_TIME } });

  await pressControl('Turn off');

  await screen.findByText('Auto-delete is off');
  expect(await listRetentionPolicies(services.database)).toEqual([]);
});

test('retention runs at launch', async () => {
  const services = await createServices({ policy: { lastRunAt: subtractDays(2) } });

  await renderApp({ services });

  await screen.findByRole('heading', { name: 'Forms' });
  expect(await listStoredResponses(services)).toHaveLength(2);
});

test('8 days after its last run, retention waits until the admin confirms the count', async () => {
  const services = await createServices({ policy: { lastRunAt: subtractDays(8) } });
  await renderApp({ services });
  await pressControl('Review');
  await pressControl('Resume');

  await pressControl('Delete 2 responses');

  await screen.findByText('On');
  expect(await listStoredResponses(services)).toHaveLength(2);
});

test('retention runs during a kiosk session', async () => {
  jest.useFakeTimers();
  const services = await createServices({ policy: { lastRunAt: TEST_TIME }, pin: '4821' });
  await updatePreferences(services.database, { activeKioskFormId: 'form' });
  await renderApp({ services });
  await screen.findByRole('heading', { name: 'Name' });

  services.clock.setTime(TEST_TIME + 2 * MILLISECONDS_PER_DAY);
  await advanceTime(RUN_INTERVAL_MILLISECONDS);

  expect(await listStoredResponses(services)).toHaveLength(1);
});

test('retention does not run while Restore is open', async () => {
  jest.useFakeTimers();
  const services = await createServices({ policy: { lastRunAt: TEST_TIME } });
  await renderApp({ services });
  await pressControl('Settings');
  await pressControl(/^Restore from a file/);
  await screen.findByRole('button', { name: 'Choose a file' });

  services.clock.setTime(TEST_TIME + 2 * MILLISECONDS_PER_DAY);
  await advanceTime(RUN_INTERVAL_MILLISECONDS);

  expect(await listStoredResponses(services)).toHaveLength(2);
});
