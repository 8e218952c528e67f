import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { getEntitlement } from '../database/entitlement';
import { createQueryClient } from '../queries/createQueryClient';
import { ServicesContext } from '../services/useServices';
import { useEntitlementSync } from './useEntitlementSync';

test('the entitlement refreshes after an hour in the foreground', async () => {
  jest.useFakeTimers();
  const services = await createTestServices();
  const queryClient = createQueryClient();
  await renderHook(useEntitlementSync, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(await getEntitlement(services.database)).toMatchObject({ active: true });
});
