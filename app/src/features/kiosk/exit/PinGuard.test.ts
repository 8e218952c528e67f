import { inspect } from 'node:util';
import { buildDefinition } from '../../../../../domain/test/builders';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../../test/createTestServices';
import { findKioskPin, hasKioskPin } from '../../../database/kioskPins';
import { setKioskPin } from '../pin/setKioskPin';
import { PinGuard } from './PinGuard';

const PIN = '24681357';
const HOUR_MILLISECONDS = 3_600_000;

async function startGuard(services, formId) {
  const guard = new PinGuard(services, await findKioskPin(services.database, formId));
  guard.start();
  return guard;
}

async function createGuard({ wrongAttemptCount = 0 } = {}) {
  jest.useFakeTimers();
  const services = await createTestServices();
  const { formId } = await seedForm(services, { definition: buildDefinition() });
  const recoveryCode = await setKioskPin(services, formId, PIN);
  const guard = await startGuard(services, formId);
  for (let attemptIndex = 0; attemptIndex < wrongAttemptCount; attemptIndex += 1) {
    await guard.verifyAttempt('pin', '1111');
  }
  return { services, formId, recoveryCode, guard };
}

test('the correct PIN is accepted as the fifth attempt', async () => {
  const { guard } = await createGuard({ wrongAttemptCount: 4 });

  expect(await guard.verifyAttempt('pin', PIN)).toBe(true);
  expect(guard.state).toMatchObject({ failedAttemptCount: 0, remainingLockoutSeconds: 0 });
});

test.each([
  [59_999, false],
  [60_000, true],
])('%i ms after five wrong PINs, the correct PIN yields %s', async (milliseconds, expected) => {
  const { guard } = await createGuard({ wrongAttemptCount: 5 });

  await jest.advanceTimersByTimeAsync(milliseconds);

  expect(await guard.verifyAttempt('pin', PIN)).toBe(expected);
});

test('setting the clock forward does not shorten the lockout', async () => {
  const { guard, services } = await createGuard({ wrongAttemptCount: 5 });

  services.clock.setTime(services.clock.getTime() + HOUR_MILLISECONDS);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(guard.state.remainingLockoutSeconds).toBe(59);
});

test('a restart during the lockout repeats it in full', async () => {
  const { guard, services, formId } = await createGuard({ wrongAttemptCount: 5 });
  await jest.advanceTimersByTimeAsync(45_000);
  guard.stop();

  const restartedGuard = await startGuard(services, formId);

  expect(restartedGuard.state.remainingLockoutSeconds).toBe(60);
});

test('an attempt is stored before its verification ends', async () => {
  const { guard, services, formId } = await createGuard();
  services.crypto = { derivePbkdf2Key: () => new Promise(() => {}) };
  void guard.verifyAttempt('pin', '1111');
  await jest.advanceTimersByTimeAsync(0);

  const restartedGuard = await startGuard(services, formId);

  expect(restartedGuard.state.failedAttemptCount).toBe(1);
});

test('the recovery code shares the lockout with the PIN', async () => {
  const { guard, recoveryCode } = await createGuard({ wrongAttemptCount: 4 });

  await guard.verifyAttempt('recovery_code', '000000000000');

  expect(await guard.verifyAttempt('recovery_code', recoveryCode)).toBe(false);
});

test('the recovery code deletes the forgotten PIN', async () => {
  const { guard, recoveryCode, services, formId } = await createGuard();

  await guard.verifyAttempt('recovery_code', recoveryCode);

  expect(await hasKioskPin(services.database, formId)).toBe(false);
});

test('the lockout applies while writes fail', async () => {
  const { guard, services } = await createGuard({ wrongAttemptCount: 4 });
  services.connection.shouldFail = () => true;

  await guard.verifyAttempt('pin', '1111');

  expect(guard.state.remainingLockoutSeconds).toBe(60);
});

test('the database file contains neither the PIN nor the recovery code', async () => {
  const { services, formId, recoveryCode } = await createGuard();
  const { pinHash } = await findKioskPin(services.database, formId);

  const bytes = globalThis.sqlite.capi.sqlite3_js_db_export(services.connection.sqliteDatabase);

  const content = Buffer.from(bytes).toString('latin1');
  expect(content).toContain(pinHash);
  expect(content).not.toMatch(new RegExp(`${PIN}|${recoveryCode}`));
});

test('the log of failed writes contains neither the PIN nor the recovery code', async () => {
  const { guard, services, recoveryCode } = await createGuard();
  services.connection.shouldFail = () => true;

  await guard.verifyAttempt('pin', PIN);
  await guard.verifyAttempt('recovery_code', recoveryCode);

  const log = inspect(jest.mocked(console.warn).mock.calls, { depth: null });
  expect(log).toContain('SQLITE_FULL');
  expect(log).not.toMatch(new RegExp(`${PIN}|${recoveryCode}`));
});
