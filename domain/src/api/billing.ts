import { z } from 'zod';

export const planSchema = z.object({
  /** In major units: 19.5 with `USD` is $19.50. */
  monthlyPrice: z.number().positive(),
  /** An ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
});
export type Plan = z.infer<typeof planSchema>;

/** `expiresAt` is the end of the latest paid period, or `null` if there has been none. */
export const entitlementResponseSchema = z.object({
  active: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;

export const subscriptionStatusSchema = z.enum(['pending', 'active', 'lapsed', 'cancelled']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

/** `status` is `null` if the user has never confirmed a checkout. */
export const subscriptionResponseSchema = z.object({ status: subscriptionStatusSchema.nullable() });

/** `checkoutPath` is relative to the server's base URL. */
export const checkoutResponseSchema = z.object({ checkoutPath: z.string().startsWith('/') });

export function formatMonthlyPrice({ monthlyPrice, currency }: Plan, locale: string): string {
  const fractionDigitCount = Number.isInteger(monthlyPrice) ? 0 : undefined;
  return monthlyPrice.toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}
