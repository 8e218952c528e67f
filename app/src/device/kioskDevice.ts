import { NativeKioskDevice } from 'kiosk-native';
import HapticFeedback from 'react-native-haptic-feedback';
import type { KioskDevice } from '../services/KioskDevice';

export const kioskDevice: KioskDevice = {
  getLockState: () => NativeKioskDevice.getLockState(),
  requestLock: () => NativeKioskDevice.requestLock(),
  releaseLock: () => NativeKioskDevice.releaseLock(),
  setKeepAwake: (isEnabled) => NativeKioskDevice.setKeepAwake(isEnabled),
  setImmersiveMode: (isEnabled) => NativeKioskDevice.setImmersiveMode(isEnabled),
  setSecureWindow: (isEnabled) => NativeKioskDevice.setSecureWindow(isEnabled),
  clearClipboard: () => NativeKioskDevice.clearClipboard(),
  playSelectionHaptic: () => HapticFeedback.trigger('selection'),
};
