import type { ReactNode } from 'react';
import { useProAccess } from '../entitlement/useProAccess';
import { useCancellableTask } from '../queries/useCancellableTask';
import { useServices } from '../services/useServices';
import { shareTemporaryFile } from '../storage/shareTemporaryFile';
import { Button, useSnackbar, type ButtonProps } from '../ui';
import { writeResponsePdf } from './writeResponsePdf';

interface SharePdfButtonProps extends Pick<
  ButtonProps,
  'variant' | 'isProminent' | 'shouldGrow' | 'style'
> {
  responseId: string;
}

/** Shares one response as a PDF, or opens the Paywall without Pro. */
export function SharePdfButton({ responseId, ...buttonProps }: SharePdfButtonProps): ReactNode {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { hasProAccess, runWithProAccess } = useProAccess();
  const task = useCancellableTask({
    runTask: (id: string, { signal }) =>
      shareTemporaryFile(services, signal, (directory) =>
        writeResponsePdf(services, id, directory),
      ),
    onError: () => showSnackbar('Couldn’t create the PDF. Free some storage and try again.'),
  });
  return (
    <Button
      label="Share PDF"
      icon="tray-arrow-up"
      isLocked={!hasProAccess}
      isBusy={task.isRunning}
      onPress={() => runWithProAccess(() => task.startTask(responseId))}
      {...buttonProps}
    />
  );
}
