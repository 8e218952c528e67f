import { eq } from 'drizzle-orm';
import { type Database, runTransaction } from '../database/openDatabase';
import { payments, subscriptions } from '../database/schema';
import { extendPeriod } from './subscriptionState';

interface Payment {
  /** The idempotency key, such as the bank's transaction id. */
  paymentId: string;
  subscriptionId: string;
  monthCount: number;
}

/** `conflict` means that `paymentId` was already recorded with other values. */
type PaymentOutcome = 'recorded' | 'duplicate' | 'conflict' | 'subscription_not_found';

export function recordPayment(database: Database, payment: Payment): Promise<PaymentOutcome> {
  const { paymentId, subscriptionId, monthCount } = payment;
  const idCondition = eq(subscriptions.subscriptionId, subscriptionId);

  return runTransaction(database, async (transaction) => {
    // The row lock makes concurrent payments extend the period one after the other.
    const [subscription] = await transaction
      .select()
      .from(subscriptions)
      .where(idCondition)
      .for('update');
    if (subscription === undefined) {
      return 'subscription_not_found';
    }

    const { rowCount } = await transaction.insert(payments).values(payment).onConflictDoNothing();
    if (rowCount === 0) {
      const [existingPayment] = await transaction
        .select()
        .from(payments)
        .where(eq(payments.paymentId, paymentId));
      const isDuplicate =
        existingPayment?.subscriptionId === subscriptionId &&
        existingPayment.monthCount === monthCount;
      return isDuplicate ? 'duplicate' : 'conflict';
    }

    const currentPeriodEnd = extendPeriod(subscription.currentPeriodEnd, monthCount, new Date());
    await transaction
      .update(subscriptions)
      .set({ status: 'active', currentPeriodEnd })
      .where(idCondition);
    return 'recorded';
  });
}
