import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions, Platform } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

function captureListeners(eventSource) {
  const listeners = new Set();
  jest.spyOn(eventSource, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

async function resizeWindow(size) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  await act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** Sets the platform and the window size, and returns functions that send system events. */
export async function simulateDevice({ size, platform }) {
  Platform.OS = platform;
  AppState.currentState = 'active';
  await resizeWindow(size);
  const backListeners = captureListeners(BackHandler);
  const appStateListeners = captureListeners(AppState);

  return {
    resizeWindow,
    /** Resolves to false if no listener handled the press, so that Android would leave the app. */
    pressAndroidBack: () => act(() => [...backListeners].reverse().some((listener) => listener())),
    async changeAppState(status) {
      AppState.currentState = status;
      await act(() => [...appStateListeners].forEach((listener) => listener(status)));
    },
  };
}
