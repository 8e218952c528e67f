import {
  formatRecoveryCode,
  MAX_FAILED_PIN_ATTEMPTS,
  PIN_LENGTH,
  PIN_LOCKOUT_SECONDS,
  RECOVERY_CODE_LENGTH,
} from '@form-kiosk/domain';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  CountdownRing,
  createRendererStyles,
  ErrorMessage,
  KioskText,
  useRenderer,
} from '../../../formRenderer';
import { radii, spacing } from '../../../ui';
import type { PinEntry } from './usePinEntry';

/** The area above the keypad: the entered digits with their error, or the lockout's countdown. */
export function PinEntryStatus({ entry }: { entry: PinEntry }): ReactNode {
  const { isTablet } = useRenderer();
  const styles = useStyles();
  if (entry.isLocked) {
    return (
      <View accessible style={[styles.status, styles.lockout]}>
        <CountdownRing
          remainingSeconds={entry.remainingLockoutSeconds}
          totalSeconds={PIN_LOCKOUT_SECONDS}
          size={isTablet ? 128 : 64}
          color="error"
        />
        <KioskText variant="help" face="medium" style={styles.lockoutLabel}>
          {entry.remainingLockoutSeconds === 1 ? 'second' : 'seconds'} until you can try again
        </KioskText>
      </View>
    );
  }
  return (
    <View style={styles.status}>
      {entry.secretKind === 'pin' ? (
        <PinDots digitCount={entry.digits.length} />
      ) : (
        <KioskText variant="input">
          {formatRecoveryCode(entry.digits.padEnd(RECOVERY_CODE_LENGTH, '•'))}
        </KioskText>
      )}
      <ErrorMessage message={findErrorMessage(entry)} />
    </View>
  );
}

/** Starts with the minimum number of dots, so it does not reveal the PIN's length. */
function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Digits entered: ${digitCount}`} style={styles.dots}>
      {range(Math.max(PIN_LENGTH.min, digitCount)).map((index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

function findErrorMessage(entry: PinEntry): string | undefined {
  const secretName = entry.secretKind === 'pin' ? 'PIN' : 'code';
  const remainingCount = MAX_FAILED_PIN_ATTEMPTS - entry.failedAttemptCount;
  switch (entry.problem) {
    case 'too_short':
      return `Enter the whole ${secretName}.`;
    case 'incorrect':
      return `Wrong ${secretName}. ${remainingCount} ${remainingCount === 1 ? 'try' : 'tries'} left.`;
    case 'verification_failed':
      return 'Couldn’t check it. Try again.';
    case undefined:
      return undefined;
  }
}

const useStyles = createRendererStyles(({ theme, metrics, isTablet }) => ({
  // The height fits each state, so that the keypad does not move under a finger.
  status: {
    minHeight: isTablet ? 224 : 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: metrics.gap,
    paddingBottom: metrics.gap,
  },
  lockout: { flexDirection: isTablet ? 'column' : 'row', gap: spacing.sm },
  lockoutLabel: { flexShrink: 1 },
  dots: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xxs },
  dot: {
    width: isTablet ? 24 : 16,
    aspectRatio: 1,
    borderWidth: metrics.borderWidth,
    borderColor: theme.border,
    borderRadius: radii.pill,
  },
  filledDot: { borderColor: theme.accent, backgroundColor: theme.accent },
}));
