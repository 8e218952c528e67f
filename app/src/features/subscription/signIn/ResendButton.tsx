import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services/useServices';
import { Button, spacing, Text, type ButtonProps } from '../../../ui';

const RESEND_DELAY_SECONDS = 30;

/** Shows a countdown from when it mounts, then the button. */
export function ResendButton(props: Pick<ButtonProps, 'isBusy' | 'onPress'>): ReactNode {
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const startTime = clock.getMonotonicTime();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((clock.getMonotonicTime() - startTime) / 1000);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [clock]);

  if (remainingSeconds === 0) {
    return <Button label="Resend code" variant="text" {...props} />;
  }
  return (
    <Text color="onSurfaceVariant" style={styles.countdown}>
      Resend in 0:{String(remainingSeconds).padStart(2, '0')}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: spacing.sm, fontVariant: ['tabular-nums'] },
});
