import type { ApiErrorCode, Plan, SessionRequest, Timestamp } from '@form-kiosk/domain';
import type { SystemBrowser } from './system';

export interface RequestFailure {
  status: 'failed';
  code: ApiErrorCode | 'unreachable' | 'timeout' | 'cancelled';
  retryAfterSeconds?: number;
}

export type RequestResult<Value = void> = { status: 'succeeded'; value: Value } | RequestFailure;

export interface Account {
  userId: string;
  email: string;
}

export interface AuthProvider {
  /** Reads the stored session, without a network request. */
  findAccount(): Promise<Account | undefined>;
  requestSignInCode(email: string): Promise<RequestResult>;
  signIn(request: SessionRequest): Promise<RequestResult<Account>>;
  /** Removes the session from the device, even if the server cannot be reached to revoke it. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<RequestResult>;
}

export interface BillingStatus {
  active: boolean;
  expiresAt: Timestamp | null;
  isPaymentPending: boolean;
}

export interface BillingProvider {
  fetchPlan(): Promise<RequestResult<Plan>>;
  fetchEntitlement(): Promise<RequestResult<BillingStatus>>;
  /** Resolves once the checkout is open. `fetchEntitlement` reports its outcome. */
  openCheckout(browser: SystemBrowser): Promise<RequestResult>;
}
