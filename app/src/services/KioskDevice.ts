/** `pinned` is Android screen pinning, which the user can leave with a system gesture. */
export type LockState = 'unlocked' | 'pinned' | 'locked';

export interface KioskDevice {
  getLockState(): Promise<LockState>;
  /** Resolves to the resulting state. A refusal is normal and resolves to `unlocked`. */
  requestLock(): Promise<LockState>;
  /** Resolves to the resulting state. The app cannot end a lock that it did not start. */
  releaseLock(): Promise<LockState>;
  setKeepAwake(isEnabled: boolean): void;
  /** Hides Android's system bars. */
  setImmersiveMode(isEnabled: boolean): void;
  /** Blocks screenshots and the app switcher's preview on Android. */
  setSecureWindow(isEnabled: boolean): void;
  clearClipboard(): void;
  playSelectionHaptic(): void;
}
