import { utc } from '@date-fns/utc';
import { format } from 'date-fns';
import { escape } from 'es-toolkit';
import { formatMonthlyPrice, type Plan } from '@form-kiosk/domain';
import type { Subscription } from '../billing/subscriptionQueries';
import { CHECKOUT_LIFETIME_MINUTES } from './checkoutQueries';

interface Checkout {
  email: string;
  subscription: Subscription | undefined;
  plan: Plan;
  paymentInstructions: string;
}

export function renderCheckoutPage(checkout: Checkout): string {
  const { subscription } = checkout;
  if (subscription?.status === 'pending') {
    return renderPendingPage(checkout);
  }
  if (subscription?.status === 'active' && subscription.currentPeriodEnd !== null) {
    return renderActivePage(checkout, subscription.currentPeriodEnd);
  }
  return renderConfirmationPage(checkout);
}

export function renderExpiredLinkPage(): string {
  return renderLayout(
    'This link has expired',
    `<p>Checkout links work for ${CHECKOUT_LIFETIME_MINUTES} minutes. Go back to Form Kiosk and open checkout again.</p>
    <p>If you’ve already confirmed your subscription, it’s still in place.</p>`,
  );
}

function renderConfirmationPage(checkout: Checkout): string {
  return renderLayout(
    'Subscribe to Pro',
    `<p>Kiosk mode, response collection, analytics and export.</p>
    ${renderSummary(checkout)}
    ${renderInstructions('How to pay', checkout)}
    <form method="post"><button>Confirm subscription</button></form>
    <small>Nothing is charged now. You’ll get a payment reference next, and Pro starts when your payment arrives.</small>`,
  );
}

function renderPendingPage(checkout: Checkout): string {
  return renderLayout(
    'Waiting for your payment',
    `<p>Pro starts when your payment arrives. Include the reference so that we can match it.</p>
    ${renderSummary(checkout)}
    ${renderInstructions('How to pay', checkout)}
    <small>You can close this page. Form Kiosk checks for your payment each time you open it.</small>`,
  );
}

function renderActivePage(checkout: Checkout, currentPeriodEnd: Date): string {
  const endDate = format(currentPeriodEnd, 'd MMMM yyyy', { in: utc });
  return renderLayout(
    'Pro is active',
    `<p>You’re paid up until <strong>${endDate}</strong>. Go back to Form Kiosk and tap Restore if Pro isn’t showing yet.</p>
    ${renderSummary(checkout)}
    ${renderInstructions('How to renew', checkout)}
    <small>Paying early adds to the time you have left.</small>`,
  );
}

function renderSummary({ email, subscription, plan }: Checkout): string {
  return `<p class="price"><strong>${escape(formatMonthlyPrice(plan, 'en'))}</strong> per month</p>
    <dl>
      ${renderSummaryRow('Account', email)}
      ${subscription ? renderSummaryRow('Payment reference', subscription.subscriptionId) : ''}
    </dl>`;
}

function renderSummaryRow(label: string, value: string): string {
  return `<div><dt>${label}</dt><dd>${escape(value)}</dd></div>`;
}

function renderInstructions(heading: string, { paymentInstructions }: Checkout): string {
  return `<section><h2>${heading}</h2><p>${escape(paymentInstructions)}</p></section>`;
}

function renderLayout(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Form Kiosk</title>
  <link rel="icon" href="../assets/tiles.svg">
  <link rel="stylesheet" href="../assets/checkout.css">
</head>
<body>
  <header>
    <div class="brand">Form Kiosk <span class="badge">Pro</span></div>
    <img src="../assets/tiles.svg" alt="" width="156" height="104">
  </header>
  <main>
    <h1>${title}</h1>
    ${contentHtml}
  </main>
</body>
</html>`;
}
