import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getForm, unarchiveForm } from '../../../database/forms';
import { publishForm } from '../../../database/formVersions';
import type { AppServices } from '../../../services/AppServices';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';
import { useKioskMode } from '../useKioskMode';
import { findLaunchBlocker, type LaunchBlocker, type LaunchRequest } from './findLaunchBlocker';

interface LaunchAttempt extends LaunchRequest {
  /** Runs before the checks. */
  removeBlocker?(services: AppServices, formId: string): Promise<void>;
}

/** A launch that waits for the admin, with the ways to continue it. */
export interface PausedLaunch {
  formId: string;
  blocker: LaunchBlocker;
  isBusy: boolean;
  retryLaunch(): void;
  acceptBlocker(): void;
  publishAndLaunch(): void;
  unarchiveAndLaunch(): void;
}

interface LaunchFlow {
  pausedLaunch: PausedLaunch | undefined;
  startLaunch(formId: string): void;
  cancelLaunch(): void;
}

export function useLaunchFlow(): LaunchFlow {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { enterKiosk } = useKioskMode();
  const [pause, setPause] = useState<{ request: LaunchRequest; blocker: LaunchBlocker }>();

  const { mutate: attemptLaunch, isPending } = useMutation({
    async mutationFn({ removeBlocker, ...request }: LaunchAttempt) {
      await removeBlocker?.(services, request.formId);
      const blocker = await findLaunchBlocker(services, request);
      setPause(blocker && { request, blocker });
      if (blocker === undefined) {
        await enterKiosk(request.formId);
      }
    },
    onError() {
      setPause(undefined);
      showSnackbar('Couldn’t launch the kiosk. Free some storage and try again.');
    },
  });

  return {
    startLaunch: (formId) => attemptLaunch({ formId, acceptedBlockers: [] }),
    cancelLaunch: () => setPause(undefined),
    pausedLaunch: pause && {
      formId: pause.request.formId,
      blocker: pause.blocker,
      isBusy: isPending,
      retryLaunch: () => attemptLaunch(pause.request),
      acceptBlocker: () =>
        attemptLaunch({
          formId: pause.request.formId,
          acceptedBlockers: [...pause.request.acceptedBlockers, pause.blocker.status],
        }),
      publishAndLaunch: () => attemptLaunch({ ...pause.request, removeBlocker: publishDraft }),
      unarchiveAndLaunch: () =>
        attemptLaunch({
          ...pause.request,
          removeBlocker: ({ database }, formId) => unarchiveForm(database, formId),
        }),
    },
  };
}

async function publishDraft(services: AppServices, formId: string): Promise<void> {
  const { database, clock, generateId } = services;
  const { draft: definition } = await getForm(database, formId);
  await publishForm(database, {
    formId,
    definition,
    versionId: generateId(),
    now: clock.getTime(),
  });
}
