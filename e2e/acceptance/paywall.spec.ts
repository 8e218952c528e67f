import { buildDefinition } from '../../domain/test/builders';
import { SubscriptionPage } from '../pages/SubscriptionPage';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('check 12: Launch kiosk opens the Paywall for a free user', async ({ page }) => {
  const subscription = new SubscriptionPage(page);
  await openApp(page, { pro: 'free', forms: [{ definition: buildDefinition() }] });

  await subscription.tapControl(/^Launch kiosk/);

  await expect(subscription.getPaywallHeading()).toBeVisible();
});
