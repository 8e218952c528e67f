import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { AskStaffPage } from './AskStaffPage';
import type { KioskSession } from './KioskSession';

const RETRY_DELAY_MILLISECONDS = 5_000;

interface FormErrorBoundaryProps extends PropsWithChildren {
  session: KioskSession;
  respondentIndex: number;
}

/**
 * After a render error, stores the partial response and shows a blank form. If the blank form
 * itself fails, it is retried after a delay, because an immediate reset would loop.
 */
export function FormErrorBoundary(props: FormErrorBoundaryProps): ReactNode {
  const { session, respondentIndex, children } = props;

  function resetUnlessBlank(): void {
    if (!session.isFormBlank()) {
      void session.resetForm();
    }
  }

  return (
    <ErrorBoundary
      FallbackComponent={DelayedRetry}
      resetKeys={[respondentIndex]}
      onError={resetUnlessBlank}
    >
      {children}
    </ErrorBoundary>
  );
}

function DelayedRetry({ resetErrorBoundary }: FallbackProps): ReactNode {
  useEffect(() => {
    const timer = setTimeout(resetErrorBoundary, RETRY_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [resetErrorBoundary]);
  return <AskStaffPage />;
}
