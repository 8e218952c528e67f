import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { createFakeKioskDevice } from '../../../dev/fakes/createFakeKioskDevice';
import {
  advanceSeconds,
  enterDigits,
  findFormsList,
  holdExitCorner,
  launchKiosk,
} from '../../../test/kioskActions';
import { listStoredResponses } from '../../../test/listStoredResponses';
import { enterText, pressControl } from '../../../test/renderApp';

const PIN = '2468';

describe('exit', () => {
  test('holding the corner for less than 3 seconds does nothing', async () => {
    await launchKiosk();

    await holdExitCorner(2_900);
    await advanceSeconds(1);

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('exiting stores the answers on screen as a partial response', async () => {
    const { services } = await launchKiosk();
    await enterText('Name', 'Ada');

    await holdExitCorner();

    await findFormsList();
    expect(await listStoredResponses(services)).toEqual([
      { status: 'partial', values: { name: 'Ada' } },
    ]);
  });

  test('the PIN prompt hides the answers', async () => {
    await launchKiosk({ pin: PIN });
    await enterText('Name', 'Ada');
    const input = screen.getByDisplayValue('Ada');

    await holdExitCorner();

    expect(isHiddenFromAccessibility(input)).toBe(true);
  });

  test('the PIN prompt closes after 30 idle seconds', async () => {
    await launchKiosk({ pin: PIN });
    await holdExitCorner();
    await pressControl('2');

    await advanceSeconds(30);

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('a screen reader opens the PIN prompt with a double tap', async () => {
    await launchKiosk({ pin: PIN });

    await fireEvent(screen.getByRole('button', { name: 'Staff exit' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(screen.getByText('Enter the exit PIN.')).toBeOnTheScreen();
  });

  test('the recovery code exits the kiosk', async () => {
    const { recoveryCode } = await launchKiosk({ pin: PIN });
    await holdExitCorner();

    await pressControl('Forgot the PIN?');
    await enterDigits(recoveryCode);

    expect(await findFormsList()).toBeOnTheScreen();
  });
});

describe('device', () => {
  test('Android Back on the first page stays in the kiosk', async () => {
    const { pressAndroidBack } = await launchKiosk({ platform: 'android' });

    expect(await pressAndroidBack()).toBe(true);
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('no admin screen is mounted for an iOS edge swipe to reveal', async () => {
    await launchKiosk({ platform: 'ios' });

    expect(screen.queryByText('Forms', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('the lock and the window flags last from launch to exit', async () => {
    const kioskDevice = createFakeKioskDevice('pinned');
    const getFlags = ({ state }) => [state.isKeptAwake, state.isImmersive, state.isWindowSecure];

    await launchKiosk({ kioskDevice, platform: 'android' });
    expect(kioskDevice.state.lockState).toBe('pinned');
    expect(getFlags(kioskDevice)).toEqual([true, true, true]);

    await holdExitCorner();
    await findFormsList();
    expect(kioskDevice.state.lockState).toBe('unlocked');
    expect(getFlags(kioskDevice)).toEqual([false, false, false]);
  });

  test('returning to the foreground restores lost window flags', async () => {
    const { services, changeAppState } = await launchKiosk({ platform: 'android' });
    services.kioskDevice.state.isWindowSecure = false;

    await changeAppState('active');

    expect(services.kioskDevice.state.isWindowSecure).toBe(true);
  });

  test.each([
    ['ios', 'locked', /end Guided Access/],
    ['android', 'pinned', /To unpin it/],
  ])('on %s, staff are told how to end a remaining lock', async (platform, lockState, expected) => {
    const { services } = await launchKiosk({ platform });
    services.kioskDevice.state.lockState = lockState;

    await holdExitCorner();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
