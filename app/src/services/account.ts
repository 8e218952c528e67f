import type { Timestamp } from '@form-kiosk/domain';

export interface AuthProvider {
  findUserId(): Promise<string | undefined>;
}

export type EntitlementResult =
  | { status: 'received'; active: boolean; expiresAt: Timestamp | null }
  | { status: 'unauthorized' }
  | { status: 'unreachable' };

export interface BillingProvider {
  fetchEntitlement(): Promise<EntitlementResult>;
}
