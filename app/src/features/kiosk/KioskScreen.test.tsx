import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildQuestion } from '../../../../domain/test/builders';
import { createTestConnection } from '../../../test/createTestServices';
import {
  advanceSeconds,
  enterDigits,
  findFormsList,
  holdExitCorner,
  killAndRestart,
  launchKiosk,
} from '../../../test/kioskActions';
import { listStoredResponses } from '../../../test/listStoredResponses';
import { enterText, pressControl } from '../../../test/renderApp';
import { listPendingResponses } from '../../database/pendingResponses';

const PIN = '2468';
const YEAR_MILLISECONDS = 365 * 86_400_000;
const NAME_QUESTION = buildQuestion({ id: 'name', label: 'Name' });
const HOST_QUESTION = buildQuestion({ id: 'host', label: 'Host' });
const PARTIAL_RESPONSE = { status: 'partial', values: { name: 'Ada' } };
const COMPLETE_RESPONSE = { status: 'complete', values: { name: 'Ada' } };

const isWrite = (statement) => /^(insert|update|delete)/.test(statement);

async function submitWhileWritesFail(services) {
  await enterText('Name', 'Ada');
  services.connection.shouldFail = isWrite;
  await pressControl('Submit');
  await screen.findByRole('button', { name: 'Try again' });
}

describe('between respondents', () => {
  test('Thank-You returns to a blank form after 5 seconds', async () => {
    await launchKiosk();
    await enterText('Name', 'Ada');
    await pressControl('Submit');
    await screen.findByText('Thank you!');

    await advanceSeconds(5);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('the next respondent gets a new input and an empty clipboard', async () => {
    const { services } = await launchKiosk();
    const firstInput = screen.getByLabelText('Name');
    services.kioskDevice.state.clipboardText = 'Ada';
    await enterText('Name', 'Ada');

    await advanceSeconds(30);

    expect(firstInput).not.toBeOnTheScreen();
    expect(services.kioskDevice.state.clipboardText).toBe('');
  });

  test('the idle warning hides the answers until the respondent continues', async () => {
    await launchKiosk();
    await enterText('Name', 'Ada');
    const input = screen.getByDisplayValue('Ada');

    await advanceSeconds(20);
    expect(isHiddenFromAccessibility(input)).toBe(true);

    await pressControl('I’m still here');
    await advanceSeconds(15);
    expect(isHiddenFromAccessibility(input)).toBe(false);
  });

  test('the answers are hidden while the app is in the background', async () => {
    const { changeAppState } = await launchKiosk();
    await enterText('Name', 'Ada');
    const input = screen.getByDisplayValue('Ada');

    await changeAppState('background');

    expect(isHiddenFromAccessibility(input)).toBe(true);
  });

  test('Start over stores a partial response', async () => {
    const { services } = await launchKiosk();
    await enterText('Name', 'Ada');
    await advanceSeconds(20);

    await pressControl('Start over');
    await advanceSeconds(1);

    expect(await listStoredResponses(services)).toEqual([PARTIAL_RESPONSE]);
  });

  test('the idle reset closes the keyboard', async () => {
    await launchKiosk();
    await enterText('Name', 'Ada');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await advanceSeconds(30);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('a render error stores a partial response and shows a blank form', async () => {
    const camera = {
      getAccess: async () => 'granted',
      requestAccess: async () => 'granted',
      CameraView() {
        throw new Error('Simulated render error');
      },
    };
    const questions = [NAME_QUESTION, buildQuestion({ type: 'photo' })];
    const { services } = await launchKiosk({ questions, camera });
    await enterText('Name', 'Ada');

    await pressControl('Next');
    await pressControl('Open camera');
    await waitFor(() => expect(console.error).toHaveBeenCalled());

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
    expect(await listStoredResponses(services)).toEqual([PARTIAL_RESPONSE]);
    jest.mocked(console.error).mockClear();
  });
});

describe('failed writes', () => {
  test('a failed Submit keeps the answers, and a retry stores one response', async () => {
    const { services } = await launchKiosk();
    await submitWhileWritesFail(services);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');

    services.connection.shouldFail = () => false;
    await pressControl('Try again');

    await screen.findByText('Thank you!');
    expect(await listStoredResponses(services)).toEqual([COMPLETE_RESPONSE]);
  });

  test('after the idle timeout, the kiosk asks for staff until the response commits', async () => {
    const { services } = await launchKiosk();
    await submitWhileWritesFail(services);

    await advanceSeconds(30);
    expect(screen.getByText(/^Please ask a member of staff/)).toBeOnTheScreen();

    services.connection.shouldFail = () => false;
    await advanceSeconds(5);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('an unsaved response survives the exit and commits once storage is free', async () => {
    const { services } = await launchKiosk({ pin: PIN });
    await submitWhileWritesFail(services);
    await holdExitCorner();
    await enterDigits(PIN);
    await screen.findByText('The last response isn’t saved yet');

    services.connection.shouldFail = () => false;
    await advanceSeconds(5);

    expect(await listStoredResponses(services)).toEqual([COMPLETE_RESPONSE]);
  });
});

describe('restart', () => {
  test('answers typed before a kill become one partial response, and the kiosk is blank', async () => {
    const app = await launchKiosk({ questions: [NAME_QUESTION, HOST_QUESTION], pin: PIN });
    await enterText('Name', 'Ada');
    await pressControl('Next');
    await enterText('Host', 'Grace');
    await app.changeAppState('background');

    const { services } = await killAndRestart(app);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
    expect(await listPendingResponses(services.database, 'kiosk')).toEqual([]);
    expect(await listStoredResponses(services)).toEqual([
      { status: 'partial', values: { name: 'Ada', host: 'Grace' } },
    ]);
  });

  test('offline and with an expired entitlement, the kiosk reopens and the PIN exits it', async () => {
    const app = await launchKiosk({ pin: PIN });
    const { clock, billingProvider } = app.services;
    billingProvider.failure = { status: 'failed', code: 'unreachable' };
    clock.setTime(clock.getTime() + YEAR_MILLISECONDS);

    await killAndRestart(app, { billingProvider });
    await holdExitCorner();
    await enterDigits(PIN);

    expect(await findFormsList()).toBeOnTheScreen();
  });

  test('a kiosk without a PIN restarts on the Forms list', async () => {
    const app = await launchKiosk();

    await killAndRestart(app);

    expect(await findFormsList()).toBeOnTheScreen();
  });

  test('a form that cannot be read still needs the PIN to exit', async () => {
    const app = await launchKiosk({ pin: PIN });
    const connection = createTestConnection(app.services.connection.sqliteDatabase);
    connection.shouldFail = (statement) => statement.includes('form_versions');

    await killAndRestart(app, { connection });
    await screen.findByText(/^Please ask a member of staff/);
    await holdExitCorner();

    expect(screen.getByText('Enter the exit PIN.')).toBeOnTheScreen();
  });
});
