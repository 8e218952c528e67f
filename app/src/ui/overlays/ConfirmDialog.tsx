import type { PropsWithChildren, ReactNode } from 'react';
import { Dialog, type DialogProps } from './Dialog';
import type { DismissibleProps } from './Overlay';

export interface ConfirmDialogProps extends DismissibleProps, PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
}

/** A dialog with Cancel and one action. It cannot be dismissed while the action runs. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  return <Dialog {...buildConfirmationProps(props)} />;
}

export function buildConfirmationProps(props: ConfirmDialogProps): DialogProps {
  const { confirmLabel, onConfirm, isDestructive, isBusy, isConfirmDisabled, ...dialogProps } =
    props;

  function dismissUnlessBusy(): void {
    if (!isBusy) {
      props.onDismiss();
    }
  }

  return {
    ...dialogProps,
    onDismiss: dismissUnlessBusy,
    actions: [
      { label: 'Cancel', isDisabled: isBusy, onPress: props.onDismiss },
      {
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'filled',
        isBusy,
        isDisabled: isConfirmDisabled,
        onPress: onConfirm,
      },
    ],
  };
}
