import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressControl } from '../../../test/renderApp';
import {
  completeSignIn,
  renderWithSubscription,
  requestSignInCode,
} from '../../../test/renderWithSubscription';

async function renderSignIn(options) {
  const app = await renderWithSubscription('free', options);
  await pressControl('Settings');
  await pressControl('Sign in');
  return app;
}

async function renderCodeEntry(options) {
  const app = await renderSignIn(options);
  await requestSignInCode();
  await screen.findByText('Check your email');
  return app;
}

test('signing in returns to Settings with the normalized address', async () => {
  await renderSignIn();

  await completeSignIn(' Owner@Example.com ');

  await screen.findByRole('button', { name: 'Sign out' });
  expect(screen.getByText('owner@example.com')).toBeOnTheScreen();
});

test('an invalid address shows an inline error', async () => {
  await renderSignIn();

  await requestSignInCode('owner@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test.each([
  [{ code: 'unreachable' }, /Can’t sign in now/],
  [{ code: 'rate_limited', retryAfterSeconds: 841 }, /Too many attempts.*in 15 minutes/],
])('the failure %j shows %s and keeps the address', async (failure, expected) => {
  const { services } = await renderSignIn();
  services.authProvider.failure = { status: 'failed', ...failure };

  await requestSignInCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('owner@example.com');
});

test('the code field keeps digits of any script and drops everything else', async () => {
  await renderCodeEntry();

  await enterText('Sign-in code', ' 40٧-２');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('4072');
});

test.each([
  [0, /isn’t right/],
  [10, /has expired/],
])('a code rejected after %d minutes shows %s', async (minutes, expected) => {
  const { services } = await renderCodeEntry();
  services.clock.setTime(services.clock.getTime() + minutes * 60_000);

  await enterText('Sign-in code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('a code that could not be sent is retried with the button', async () => {
  const { services } = await renderCodeEntry();
  services.authProvider.failure = { status: 'failed', code: 'timeout' };
  await enterText('Sign-in code', '407218');
  await screen.findByText('Can’t sign in now');
  services.authProvider.failure = undefined;

  await pressControl('Sign in');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { services } = await renderCodeEntry();
  await screen.findByText(/^Resend in 0:2/);
  services.clock.getMonotonicTime = () => Date.now() + 30_000;

  await pressControl('Resend code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});

test('Android Back returns from the code to the typed address', async () => {
  const { pressAndroidBack } = await renderCodeEntry({ platform: 'android' });

  await pressAndroidBack();

  await waitFor(() => expect(screen.queryByText('Check your email')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('owner@example.com');
});
