import { buildDefinition } from '../domain/test/builders';
import { CheckoutPage } from './pages/CheckoutPage';
import { KioskPage } from './pages/KioskPage';
import { SubscriptionPage } from './pages/SubscriptionPage';
import { expect } from './support/fixtures';
import { openApp } from './support/openApp';
import { test } from './support/serverFixtures';

test('a free user subscribes through the real server and launches the kiosk', async ({
  page,
  server,
}) => {
  const subscription = new SubscriptionPage(page);
  const kiosk = new KioskPage(page);
  await openApp(page, { ...server.queryParameters, forms: [{ definition: buildDefinition() }] });

  await subscription.tapControl(/^Launch kiosk/);
  await subscription.tapControl('Subscribe');
  await subscription.requestCode('owner@example.com');
  const checkoutTab = page.waitForEvent('popup');
  await subscription.enterCode(server.inbox.getLatestCode());

  const checkout = new CheckoutPage(await checkoutTab);
  const paymentReference = await checkout.confirmSubscription();
  await checkout.page.close();
  await subscription.tapControl('Restore');
  await expect(subscription.getText('Waiting for your payment')).toBeVisible();

  await server.api.recordPayment(paymentReference);
  await subscription.tapControl('Restore');
  await subscription.tapControl('Continue');
  await kiosk.launchWithoutPin();

  await expect(kiosk.getExitCorner()).toBeVisible();
});
