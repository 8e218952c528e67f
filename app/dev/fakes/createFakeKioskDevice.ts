import { noop } from 'es-toolkit';
import type { KioskDevice, LockState } from '../../src/services/KioskDevice';

interface FakeDeviceState {
  lockState: LockState;
  isKeptAwake: boolean;
  isImmersive: boolean;
  isWindowSecure: boolean;
  clipboardText: string;
}

/**
 * `grantedState` is the result of a lock request. The default refuses, like an unmanaged iPad.
 * Setting `state.lockState` simulates a lock that the user started, which the app cannot release.
 */
export function createFakeKioskDevice(
  grantedState: LockState = 'unlocked',
): KioskDevice & { state: FakeDeviceState } {
  const state: FakeDeviceState = {
    lockState: 'unlocked',
    isKeptAwake: false,
    isImmersive: false,
    isWindowSecure: false,
    clipboardText: '',
  };
  let isLockedByApp = false;
  return {
    state,
    getLockState: async () => state.lockState,
    async requestLock() {
      if (state.lockState === 'unlocked') {
        state.lockState = grantedState;
        isLockedByApp = grantedState !== 'unlocked';
      }
      return state.lockState;
    },
    async releaseLock() {
      if (isLockedByApp) {
        state.lockState = 'unlocked';
        isLockedByApp = false;
      }
      return state.lockState;
    },
    setKeepAwake: (isEnabled) => (state.isKeptAwake = isEnabled),
    setImmersiveMode: (isEnabled) => (state.isImmersive = isEnabled),
    setSecureWindow: (isEnabled) => (state.isWindowSecure = isEnabled),
    clearClipboard: () => (state.clipboardText = ''),
    playSelectionHaptic: noop,
  };
}
