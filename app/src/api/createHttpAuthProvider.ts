import { sessionResponseSchema } from '@form-kiosk/domain';
import { omit } from 'es-toolkit';
import { z } from 'zod';
import type { AuthProvider } from '../services/account';
import type { SecureStorage } from '../services/system';
import type { ApiClient } from './ApiClient';
import { deleteStoredSession, findStoredSession, storeSession } from './storedSession';

export function createHttpAuthProvider(
  client: ApiClient,
  secureStorage: SecureStorage,
): AuthProvider {
  return {
    async findAccount() {
      const session = await findStoredSession(secureStorage);
      return session && omit(session, ['token']);
    },

    requestSignInCode: (email) =>
      client.sendRequest({
        method: 'POST',
        path: '/sign-in-codes',
        body: { email },
        responseSchema: z.void(),
      }),

    async signIn(request) {
      const result = await client.sendRequest({
        method: 'POST',
        path: '/sessions',
        body: request,
        responseSchema: sessionResponseSchema,
      });
      if (result.status === 'failed') {
        return result;
      }
      await storeSession(secureStorage, result.value);
      return { status: 'succeeded', value: omit(result.value, ['token']) };
    },

    async signOut() {
      await client.sendAuthenticatedRequest({
        method: 'DELETE',
        path: '/sessions/current',
        responseSchema: z.void(),
      });
      await deleteStoredSession(secureStorage);
    },

    async deleteAccount() {
      const result = await client.sendAuthenticatedRequest({
        method: 'DELETE',
        path: '/account',
        responseSchema: z.void(),
      });
      if (result.status === 'succeeded') {
        await deleteStoredSession(secureStorage);
      }
      return result;
    },
  };
}
