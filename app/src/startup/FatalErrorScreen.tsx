import type { ReactNode } from 'react';
import { Screen, StateView, ThemeProvider } from '../ui';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** A respondent may see this screen, so it offers no action but a retry. */
export function FatalErrorScreen({ title, message, onRetry }: FatalErrorScreenProps): ReactNode {
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <StateView
          kind="error"
          title={title}
          message={message}
          headingLevel={1}
          action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
        />
      </Screen>
    </ThemeProvider>
  );
}
