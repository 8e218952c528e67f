import { pbkdf2Sync, randomBytes } from 'node:crypto';
import { act, screen, userEvent } from '@testing-library/react-native';
import { buildDefinition } from '../../domain/test/builders';
import { seedForm } from '../dev/sampleData/seedForm';
import { setKioskPin } from '../src/features/kiosk/pin/setKioskPin';
import { createTestConnection, createTestServices } from './createTestServices';
import { advanceTime, pressControl, renderApp } from './renderApp';

const TIME_STEP_MILLISECONDS = 1_000;

/** Fake timers can exhaust a `findBy` timeout before another thread has derived a key. */
const synchronousCrypto = {
  getRandomBytes: randomBytes,
  derivePbkdf2Key: async ({ password, salt, iterationCount, byteCount }) =>
    pbkdf2Sync(password, salt, iterationCount, byteCount, 'sha256'),
};

/**
 * Settles promises once per simulated second. `advanceTime` does so after each timer, which is too
 * slow for long intervals, because the mocked animation frames are 1 ms apart.
 */
export async function advanceSeconds(secondCount) {
  await advanceTime(0);
  for (let index = 0; index < secondCount; index += 1) {
    await act(() => jest.advanceTimersByTime(TIME_STEP_MILLISECONDS));
    await advanceTime(0);
  }
}

/** Starts the app on real timers and a kiosk on fake timers, with an idle timeout of 30 seconds. */
export async function launchKiosk({
  questions = buildDefinition().questions,
  pin,
  platform,
  ...overrides
} = {}) {
  const services = await createTestServices({ crypto: synchronousCrypto, ...overrides });
  const { formId } = await seedForm(services, {
    definition: buildDefinition({ questions }),
    settings: { idleResetSeconds: 30 },
  });
  const recoveryCode = pin && (await setKioskPin(services, formId, pin));
  const app = await renderApp({ services, platform });
  await screen.findByLabelText(/^Launch kiosk/);
  jest.useFakeTimers();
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
  jest.useRealTimers();
  const { files, clock, crypto } = services;
  const connection = createTestConnection(services.connection.sqliteDatabase);
  return renderApp({
    services: await createTestServices({ connection, files, clock, crypto, ...overrides }),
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

export function findFormsList() {
  return screen.findByRole('heading', { name: 'Forms' });
}
