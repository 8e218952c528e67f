import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/useServices';
import { Screen, ThemeProvider } from '../ui';
import { FatalErrorScreen } from './FatalErrorScreen';
import { startApp, type StartupFailure, type StartupResult } from './startApp';

const FAILURE_TEXTS: Record<StartupFailure, { title: string; message: string }> = {
  newer_database: {
    title: 'Update the app to continue',
    message: 'A newer version of the app saved the data on this device. Nothing has been changed.',
  },
  unreadable_database: {
    title: 'Couldn’t open your data',
    message:
      'Nothing has been deleted. Free some storage or restart the device, then try again. Don’t uninstall the app: that erases its responses.',
  },
};

/** Opens the database, then provides the services and the query client to `children`. */
export function StartupGate({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [result, setResult] = useState<StartupResult>();
  const isStarting = result === undefined;

  useEffect(() => {
    if (isStarting) {
      void startApp(services).then(setResult);
    }
  }, [isStarting, services]);

  if (isStarting) {
    return (
      <ThemeProvider appearance="system">
        <Screen background="background" />
      </ThemeProvider>
    );
  }
  if (result.status === 'failed') {
    return (
      <FatalErrorScreen {...FAILURE_TEXTS[result.failure]} onRetry={() => setResult(undefined)} />
    );
  }
  return (
    <ServicesContext value={result.appServices}>
      <QueryClientProvider client={result.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
