import { screen } from '@testing-library/react-native';
import { buildDefinition } from '../../domain/test/builders';
import { createFakeAccountServices } from '../dev/fakes/createFakeAccountServices';
import { seedForm } from '../dev/sampleData/seedForm';
import { createTestServices } from './createTestServices';
import { enterText, pressControl, renderApp } from './renderApp';

/** Renders the Forms list with the published form "Lobby". With `free`, the user is signed out. */
export async function renderWithSubscription(subscription, options = {}) {
  const baseServices = await createTestServices();
  const services = {
    ...baseServices,
    ...createFakeAccountServices({ clock: baseServices.clock, subscription }),
  };
  await seedForm(services, { definition: buildDefinition({ title: 'Lobby' }) });
  const app = await renderApp({ services, ...options });
  await screen.findByText('Lobby');
  return app;
}

export async function requestSignInCode(email = 'owner@example.com') {
  await enterText('Email', email);
  await pressControl('Send code');
}

export async function completeSignIn(email) {
  await requestSignInCode(email);
  await enterText('Sign-in code', '407218');
}
