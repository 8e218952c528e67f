import { useLayout } from '../../ui';

/** True for a phone in either orientation, where the app bar has no room for Publish. */
export function useIsPhoneLayout(): boolean {
  const { isCompact, isShort } = useLayout();
  return isCompact || isShort;
}
