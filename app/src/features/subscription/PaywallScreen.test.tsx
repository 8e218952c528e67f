import { MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { TEST_TIME } from '../../../../domain/test/builders';
import { pressControl, renderApp } from '../../../test/renderApp';
import { completeSignIn, renderWithSubscription } from '../../../test/renderWithSubscription';
import { PHONE_SIZE, TABLET_SIZE } from '../../../test/simulateDevice';
import { getEntitlement } from '../../database/entitlement';

const PAYWALL_HEADING = 'What you get with Pro';
const OFFLINE_FAILURE = { status: 'failed', code: 'unreachable' };

async function renderPaywall(subscription, options) {
  const app = await renderWithSubscription(subscription, options);
  await pressControl('Launch kiosk: Lobby');
  await screen.findByText('$19');
  return app;
}

/** Restarts the app offline, `dayCount` days after Pro was cached with 30 days left. */
async function restartOffline({ services, unmount }, dayCount) {
  await unmount();
  services.billingProvider.failure = OFFLINE_FAILURE;
  services.clock.setTime(TEST_TIME + dayCount * MILLISECONDS_PER_DAY);
  const app = await renderApp({ services });
  await screen.findByText('Lobby');
  return app;
}

async function renderWithExpiredSession() {
  const app = await renderWithSubscription('pro');
  app.services.billingProvider.failure = { status: 'failed', code: 'unauthorized' };
  await app.changeAppState('active');
  await screen.findByText('You’ve been signed out');
  return app;
}

test.each([PHONE_SIZE, TABLET_SIZE])(
  'Subscribe continues to checkout after sign-in at %j',
  async (size) => {
    await renderPaywall('free', { size });

    await pressControl('Subscribe');
    await completeSignIn();

    expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
  },
);

test('leaving sign-in returns to the Paywall', async () => {
  const { pressAndroidBack } = await renderPaywall('free', { platform: 'android' });
  await pressControl('Subscribe');
  await screen.findByLabelText('Email');

  await pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Subscribe', busy: false })).toBeOnTheScreen();
});

test('Subscribe opens no checkout for an account that has already paid', async () => {
  const { services } = await renderPaywall('free');
  services.billingProvider.subscription = 'pro';
  services.billingProvider.openCheckout = (browser) => browser.openUrl('checkout');

  await pressControl('Subscribe');
  await completeSignIn();

  await screen.findByText(/^Active until/);
  expect(services.openedUrls).toEqual([]);
});

test.each([
  ['pending', 'Your payment hasn’t arrived yet'],
  ['pro', 'Pro restored'],
])('Restore with a %s subscription says "%s"', async (subscription, expected) => {
  const { services } = await renderPaywall('pending');
  services.billingProvider.subscription = subscription;

  await pressControl('Restore');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a browser that fails to open is reported', async () => {
  const { services } = await renderPaywall('expired');
  services.billingProvider.openCheckout = () => Promise.reject(new Error('No browser'));

  await pressControl('Renew');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t open checkout now/);
});

test('Try again loads a price that was unavailable offline', async () => {
  const { services } = await renderWithSubscription('free');
  services.billingProvider.failure = OFFLINE_FAILURE;
  await pressControl('Launch kiosk: Lobby');
  await screen.findByText('Price unavailable');
  services.billingProvider.failure = undefined;

  await pressControl('Try again');

  expect(await screen.findByText('$19')).toBeOnTheScreen();
});

test('returning to the foreground refreshes the entitlement', async () => {
  const { services, changeAppState } = await renderPaywall('pending');
  services.billingProvider.subscription = 'pro';

  await changeAppState('active');

  expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
});

test.each([
  [25, /^Pro ends on/],
  [32, /^Pro works offline until/],
  [34, /^Pro ended on/],
  [-1, /date looks wrong/],
])('offline on day %d, the Forms list shows %s', async (dayCount, expected) => {
  await restartOffline(await renderWithSubscription('pro'), dayCount);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('setting the clock back after a lapse does not unlock the kiosk', async () => {
  const lapsedApp = await restartOffline(await renderWithSubscription('pro'), 34);
  await restartOffline(lapsedApp, 10);

  await pressControl('Launch kiosk: Lobby');

  expect(await screen.findByText(PAYWALL_HEADING)).toBeOnTheScreen();
});

test.each([
  ['owner@example.com', /^Active until/],
  ['other@example.com', 'You’re on the free plan'],
])('after a 401, signing in as %s without a refresh shows %s', async (email, expected) => {
  const { services } = await renderWithExpiredSession();
  services.billingProvider.failure = OFFLINE_FAILURE;

  await pressControl('Sign in again');
  await completeSignIn(email);
  await pressControl('Settings');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  [{ subscription: 'expired' }, { active: false }],
  [{ failure: { status: 'failed', code: 'unauthorized' } }, { isSessionExpired: true }],
])('a running kiosk continues after %j', async (billingChanges, expectedEntitlement) => {
  const { services, changeAppState } = await renderWithSubscription('pro');
  await pressControl('Launch kiosk: Lobby');
  await pressControl('Launch without PIN');
  const kioskButton = await screen.findByRole('button', { name: /^(Next|Submit)$/ });
  Object.assign(services.billingProvider, billingChanges);

  await changeAppState('active');

  await waitFor(() =>
    expect(getEntitlement(services.database)).resolves.toMatchObject(expectedEntitlement),
  );
  expect(kioskButton).toBeOnTheScreen();
  expect(screen.queryByText(/Pro|sign in/)).not.toBeOnTheScreen();
});
