import { formatRecoveryCode, parsePin } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/useServices';
import { createThemedStyles, Dialog, radii, spacing, Text } from '../../../ui';
import { EMPTY_PIN_ENTRY, PinFields } from './PinFields';
import { setKioskPin } from './setKioskPin';

interface SetPinDialogProps {
  formId: string;
  isVisible: boolean;
  onCancel(): void;
  /** Called once the PIN is stored and the admin has seen its recovery code. */
  onComplete(): void;
}

/** Asks for a new PIN twice, stores it, and shows its recovery code once. */
export function SetPinDialog(props: SetPinDialogProps): ReactNode {
  const { formId, isVisible, onCancel, onComplete } = props;
  const styles = useStyles();
  const services = useServices();
  const [entry, setEntry] = useState(EMPTY_PIN_ENTRY);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const saving = useMutation({ mutationFn: (pin: string) => setKioskPin(services, formId, pin) });

  function savePin(): void {
    const pin = parsePin(entry.pinText);
    if (pin === undefined || pin !== parsePin(entry.confirmationText)) {
      setShouldShowErrors(true);
    } else if (!saving.isPending) {
      saving.mutate(pin);
    }
  }

  function closeDialog(onClosed: () => void): void {
    onClosed();
    setEntry(EMPTY_PIN_ENTRY);
    setShouldShowErrors(false);
    saving.reset();
  }

  if (saving.isSuccess) {
    return (
      <Dialog
        isVisible={isVisible}
        // A stray tap on the backdrop must not discard a code that cannot be shown again.
        onDismiss={noop}
        title="Write down your recovery code"
        message="If you forget the PIN, this code is the only other way out of the kiosk. You won’t see it again."
        actions={[
          { label: 'I wrote it down', variant: 'filled', onPress: () => closeDialog(onComplete) },
        ]}
      >
        <Text variant="numberMedium" color="onPrimaryContainer" style={styles.recoveryCode}>
          {formatRecoveryCode(saving.data)}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          Keep it somewhere safe, away from this device.
        </Text>
      </Dialog>
    );
  }
  const cancelEntry = (): void => closeDialog(onCancel);
  return (
    <Dialog
      isVisible={isVisible}
      onDismiss={saving.isPending ? noop : cancelEntry}
      title="Choose an exit PIN"
      error={saving.isError ? 'Couldn’t save the PIN. Free some storage and try again.' : undefined}
      actions={[
        { label: 'Cancel', isDisabled: saving.isPending, onPress: cancelEntry },
        { label: 'Save PIN', variant: 'filled', isBusy: saving.isPending, onPress: savePin },
      ]}
    >
      <PinFields
        entry={entry}
        shouldShowErrors={shouldShowErrors}
        onChange={setEntry}
        onSubmit={savePin}
      />
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  recoveryCode: {
    overflow: 'hidden',
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
    textAlign: 'center',
  },
}));
