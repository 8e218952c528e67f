import { sessionResponseSchema, type SessionResponse } from '@form-kiosk/domain';
import type { SecureStorage } from '../services/system';

const SESSION_KEY = 'session';

export async function findStoredSession(
  secureStorage: SecureStorage,
): Promise<SessionResponse | undefined> {
  const sessionJson = await secureStorage.findItem(SESSION_KEY);
  return sessionJson === undefined
    ? undefined
    : sessionResponseSchema.parse(JSON.parse(sessionJson));
}

export function storeSession(
  secureStorage: SecureStorage,
  session: SessionResponse,
): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(SESSION_KEY);
}
