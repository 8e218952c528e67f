import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestServices } from './createTestServices';
import { PHONE_SIZE, simulateDevice } from './simulateDevice';

configure({ asyncUtilTimeout: 10_000 });

/** Renders the whole app. Rendering it again with the same `services` simulates a restart. */
export async function renderApp({ services, size = PHONE_SIZE, platform = 'ios' } = {}) {
  const appServices = services ?? (await createTestServices());
  const device = await simulateDevice({ size, platform });
  const { unmount } = await render(<App services={appServices} />);
  return { services: appServices, unmount, ...device };
}

/** Waits for the control and presses it. An overlay's control is preferred to one behind it. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(controls.at(-1));
}

export async function enterText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await fireEvent.changeText(inputs.at(-1), text);
}

/** Requires `jest.useFakeTimers()`. */
export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
