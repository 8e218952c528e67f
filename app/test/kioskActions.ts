import { screen, userEvent } from '@testing-library/react-native';
import { buildDefinition } from '../../domain/test/builders';
import { seedForm } from '../dev/sampleData/seedForm';
import { setKioskPin } from '../src/features/kiosk/pin/setKioskPin';
import { createTestConnection, createTestServices } from './createTestServices';
import { pressControl, renderApp } from './renderApp';

/** Starts a kiosk on fake timers, with an idle timeout of 30 seconds. */
export async function launchKiosk({
  questions = buildDefinition().questions,
  pin,
  platform,
  ...overrides
} = {}) {
  jest.useFakeTimers();
  const services = await createTestServices(overrides);
  const { formId } = await seedForm(services, {
    definition: buildDefinition({ questions }),
    settings: { idleResetSeconds: 30 },
  });
  const recoveryCode = pin && (await setKioskPin(services, formId, pin));
  const app = await renderApp({ services, platform });
  await pressControl(/^Launch kiosk/);
  if (pin === undefined) {
    await pressControl('Launch without PIN');
  }
  await screen.findByRole('button', { name: 'Staff exit' });
  return { ...app, recoveryCode };
}

/** The old process loses its database connection first, so its cleanup cannot write. */
export async function killAndRestart({ services, unmount }, overrides = {}) {
  services.connection.shouldFail = () => true;
  await unmount();
  const { files, clock, secureStorage } = services;
  const connection = createTestConnection(services.connection.sqliteDatabase);
  return renderApp({
    services: await createTestServices({ connection, files, clock, secureStorage, ...overrides }),
  });
}

export async function holdExitCorner(duration = 3_000) {
  const corner = await screen.findByRole('button', { name: 'Staff exit' });
  await userEvent.longPress(corner, { duration });
}

export async function enterDigits(digits) {
  for (const digit of digits) {
    await pressControl(digit);
  }
  await pressControl('Unlock');
}
