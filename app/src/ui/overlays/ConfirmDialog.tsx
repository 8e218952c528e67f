import type { PropsWithChildren, ReactNode } from 'react';
import { Dialog } from './Dialog';
import type { DismissibleProps } from './Overlay';

export interface ConfirmDialogProps extends DismissibleProps, PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Called by Cancel while `isBusy`. Without it, Cancel is disabled then. */
  onAbort?(): void;
  isConfirmDisabled?: boolean;
  error?: string;
}

/** A dialog with Cancel and one action. It cannot be dismissed while the action runs. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const {
    confirmLabel,
    onConfirm,
    isDestructive,
    isBusy,
    isConfirmDisabled,
    onAbort,
    ...dialogProps
  } = props;
  const onCancel = isBusy ? onAbort : props.onDismiss;

  function dismissUnlessBusy(): void {
    if (!isBusy) {
      props.onDismiss();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onDismiss={dismissUnlessBusy}
      actions={[
        { label: 'Cancel', isDisabled: onCancel === undefined, onPress: () => onCancel?.() },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'filled',
          isBusy,
          isDisabled: isConfirmDisabled,
          onPress: onConfirm,
        },
      ]}
    />
  );
}
