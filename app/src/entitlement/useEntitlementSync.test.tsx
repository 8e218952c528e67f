import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/renderApp';
import { renderWithSubscription } from '../../test/renderWithSubscription';

test('the entitlement refreshes after an hour in the foreground', async () => {
  jest.useFakeTimers();
  const { services } = await renderWithSubscription('pro');
  services.billingProvider.subscription = 'expired';

  await advanceTime(3_600_000);

  expect(await screen.findByText(/^Pro ended on/)).toBeOnTheScreen();
});
