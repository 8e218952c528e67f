import type { Services } from '../services/Services';
import type { SecureStorage } from '../services/system';
import { createApiClient } from './ApiClient';
import { createCloudDraftEngine } from './createCloudDraftEngine';
import { createHttpAuthProvider } from './createHttpAuthProvider';
import { createHttpBillingProvider } from './createHttpBillingProvider';

interface ApiOptions {
  serverUrl: string;
  secureStorage: SecureStorage;
}

type ApiServices = Pick<Services, 'authProvider' | 'billingProvider' | 'cloudDraftEngine'>;

export function createApiServices({ serverUrl, secureStorage }: ApiOptions): ApiServices {
  const client = createApiClient(serverUrl, secureStorage);
  return {
    authProvider: createHttpAuthProvider(client, secureStorage),
    billingProvider: createHttpBillingProvider(client),
    cloudDraftEngine: createCloudDraftEngine(client),
  };
}
