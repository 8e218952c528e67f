import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { FatalErrorScreen } from './FatalErrorScreen';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FatalErrorScreen
      title="Something went wrong"
      message="Saved forms and responses are safe on this device."
      onRetry={resetErrorBoundary}
    />
  );
}
