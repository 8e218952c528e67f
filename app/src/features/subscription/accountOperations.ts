import type { ProState, SessionRequest } from '@form-kiosk/domain';
import { deleteEntitlement, getEntitlement, updateEntitlement } from '../../database/entitlement';
import { refreshEntitlement } from '../../entitlement/refreshEntitlement';
import type { Account, RequestResult } from '../../services/account';
import type { AppServices } from '../../services/AppServices';

export async function signIn(
  services: AppServices,
  request: SessionRequest,
): Promise<RequestResult<Account>> {
  const { authProvider, database } = services;
  const result = await authProvider.signIn(request);
  if (result.status === 'failed') {
    return result;
  }
  // If the refresh below fails, only the same user may keep the cached entitlement.
  const { userId: cachedUserId } = await getEntitlement(database);
  if (cachedUserId === result.value.userId) {
    await updateEntitlement(database, { isSessionExpired: false });
  } else {
    await deleteEntitlement(database);
  }
  await refreshEntitlement(services);
  return result;
}

export async function signOut({ authProvider, database }: AppServices): Promise<void> {
  await authProvider.signOut();
  await deleteEntitlement(database);
}

export async function deleteAccount({
  authProvider,
  database,
}: AppServices): Promise<RequestResult> {
  const result = await authProvider.deleteAccount();
  if (result.status === 'succeeded') {
    await deleteEntitlement(database);
  }
  return result;
}

/** Opens the checkout, unless the account turns out to be paid for already. */
export async function startCheckout(services: AppServices): Promise<RequestResult<ProState>> {
  const refreshResult = await refreshEntitlement(services);
  if (refreshResult.status === 'failed' || refreshResult.value.status === 'active') {
    return refreshResult;
  }
  const checkoutResult = await services.billingProvider.openCheckout(services.browser);
  return checkoutResult.status === 'failed' ? checkoutResult : refreshEntitlement(services);
}
