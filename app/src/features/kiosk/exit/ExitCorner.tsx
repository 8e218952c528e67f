import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CORNER_SIZE = 72;
const HOLD_DURATION_MILLISECONDS = 3_000;

const EXIT_ACTION = { name: 'longpress', label: 'Exit kiosk' };
const DOUBLE_TAP_ACTION = { name: 'activate' };

interface ExitCornerProps {
  hasPin: boolean;
  onActivate(): void;
}

/** Invisible, and without pressed feedback, so that respondents do not discover it. */
export function ExitCorner({ hasPin, onActivate }: ExitCornerProps): ReactNode {
  const { top, right } = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label="Staff exit"
      accessibilityHint="Hold for 3 seconds"
      // Without a PIN, a respondent's ordinary double tap must not open the admin area.
      accessibilityActions={hasPin ? [EXIT_ACTION, DOUBLE_TAP_ACTION] : [EXIT_ACTION]}
      onAccessibilityAction={onActivate}
      delayLongPress={HOLD_DURATION_MILLISECONDS}
      onLongPress={onActivate}
      android_disableSound
      style={[styles.corner, { top, right }]}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE },
});
