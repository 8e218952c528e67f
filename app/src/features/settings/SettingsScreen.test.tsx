import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { renderWithSubscription } from '../../../test/renderWithSubscription';

async function renderSettings() {
  const app = await renderWithSubscription('pro');
  await pressControl('Settings');
  return app;
}

async function enterDeletionConfirmation(text) {
  await pressControl(/^Delete all data/);
  await enterText('Type DELETE to confirm', text);
}

test('the appearance survives a restart', async () => {
  const { services, unmount } = await renderSettings();
  await pressControl('Dark', 'radio');
  await screen.findByRole('radio', { name: 'Dark', checked: true });

  await unmount();
  await renderApp({ services });
  await pressControl('Settings');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a failed restore is reported and keeps Pro', async () => {
  const { services } = await renderSettings();
  services.billingProvider.failure = { status: 'failed', code: 'timeout' };

  await pressControl('Restore subscription');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t check your subscription now/);
  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
});

test('signing out removes Pro from the device', async () => {
  await renderSettings();
  await pressControl('Sign out');
  await screen.findByText('Sign out?');

  await pressControl('Sign out');

  expect(await screen.findByText('You’re on the free plan')).toBeOnTheScreen();
});

test('deleting the account signs out and removes Pro', async () => {
  await renderSettings();
  await pressControl(/^Delete account, /);

  await pressControl('Delete account');

  expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
  expect(await screen.findByText('You’re on the free plan')).toBeOnTheScreen();
});

test('a failed account deletion is reported in the dialog', async () => {
  const { services } = await renderSettings();
  services.authProvider.failure = { status: 'failed', code: 'unreachable' };
  await pressControl(/^Delete account, /);

  await pressControl('Delete account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t delete your account now/);
});

test('deleting all data is disabled until DELETE is typed', async () => {
  await renderSettings();

  await enterDeletionConfirmation('DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('deleting all data empties the Forms list', async () => {
  await renderSettings();
  await enterDeletionConfirmation('DELETE ');

  await pressControl('Delete everything');
  await screen.findByText('All data deleted');
  await pressControl('Back');

  expect(await screen.findByText('What would you like to ask?')).toBeOnTheScreen();
});

test('a failed deletion of all data is reported in the dialog', async () => {
  const { services } = await renderSettings();
  await enterDeletionConfirmation('DELETE');
  services.connection.shouldFail = (statement) => statement.startsWith('delete');

  await pressControl('Delete everything');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t delete everything/);
});
