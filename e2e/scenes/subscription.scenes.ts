import { buildDefinition } from '../../domain/test/builders';
import { CheckoutPage } from '../pages/CheckoutPage';
import { SubscriptionPage } from '../pages/SubscriptionPage';
import { captureScene } from '../support/captureScene';
import { openApp } from '../support/openApp';
import { test } from '../support/serverFixtures';

const forms = [{ definition: buildDefinition({ title: 'Visitor sign-in' }) }];
const LONG_EMAIL =
  'front.desk.and.visitor.services@riverside-community-health-partnership.example.com';

test('subscribing', async ({ page }) => {
  const subscription = new SubscriptionPage(page);
  await openApp(page, { pro: 'free', forms });
  await subscription.tapControl(/^Launch kiosk/);
  await captureScene(page, 'paywall-free');

  await subscription.tapControl('Subscribe');
  await captureScene(page, 'sign-in-email');

  await subscription.requestCode('owner@example.com');
  await subscription.enterCode('4072');
  await captureScene(page, 'sign-in-code');

  await subscription.tapControl('Use another email');
  await subscription.requestCode(LONG_EMAIL);
  await subscription.enterCode('000000');
  await captureScene(page, 'sign-in-code-incorrect');

  await subscription.enterCode('407218');
  await subscription.getControl('Continue').waitFor();
  await captureScene(page, 'paywall-active');
});

test('failing requests', async ({ page }) => {
  const subscription = new SubscriptionPage(page);
  await openApp(page, { pro: 'free', apiError: 'unreachable', forms });
  await subscription.tapControl(/^Launch kiosk/);
  await subscription.tapControl('Subscribe');
  await subscription.enterText('Email', 'owner@example.com');
  await subscription.tapControl('Send code');
  await captureScene(page, 'sign-in-offline');

  await openApp(page, { pro: 'grace' });
  await captureScene(page, 'subscription-notice-grace');

  await openApp(page, { apiError: 'unreachable' });
  await subscription.tapControl('Renew');
  await subscription.tapControl('Restore');
  await captureScene(page, 'paywall-offline');

  await openApp(page, { apiError: 'unauthorized' });
  await subscription.tapControl('Settings');
  await captureScene(page, 'settings-session-expired');
});

test('unpaid subscriptions', async ({ page }) => {
  for (const pro of ['pending', 'expired']) {
    await openApp(page, { pro, forms });
    await new SubscriptionPage(page).tapControl(/^Launch kiosk/);
    await captureScene(page, `paywall-${pro}`);
  }
});

test('settings', async ({ page }) => {
  const settings = new SubscriptionPage(page);
  await openApp(page, { forms });
  await settings.tapControl('Settings');
  await captureScene(page, 'settings-pro');

  await settings.tapControl(/^Delete all data/);
  await captureScene(page, 'settings-delete-data');

  await settings.tapControl('Cancel');
  await settings.tapControl(/^Delete account, /);
  await captureScene(page, 'settings-delete-account');

  await openApp(page, { pro: 'free' });
  await settings.tapControl('Settings');
  await captureScene(page, 'settings-free');
});

test('checkout page', async ({ browser, page, server }) => {
  const { checkoutPath } = await server.api.startCheckout();
  await page.goto(server.url + checkoutPath);
  await captureScene(page, 'checkout-confirm');

  const paymentReference = await new CheckoutPage(page).confirmSubscription();
  await captureScene(page, 'checkout-pending');

  await server.api.recordPayment(paymentReference);
  await page.reload();
  await captureScene(page, 'checkout-active');

  // A separate context, because Chromium logs the 410 status as a console error.
  const expiredPage = await browser.newPage();
  await expiredPage.goto(`${server.url}/checkouts/expired`);
  await captureScene(expiredPage, 'checkout-expired');
  await expiredPage.close();
});
