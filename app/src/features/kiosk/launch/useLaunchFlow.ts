import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getForm, unarchiveForm } from '../../../database/forms';
import { publishForm } from '../../../database/formVersions';
import type { AppServices } from '../../../services/AppServices';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';
import { useKioskMode } from '../useKioskMode';
import { findLaunchObstacle, type LaunchObstacle, type LaunchRequest } from './findLaunchObstacle';

interface LaunchAttempt extends LaunchRequest {
  /** Runs before the checks. */
  removeObstacle?(services: AppServices, formId: string): Promise<void>;
}

/** A launch that waits for the admin, with the ways to continue it. */
export interface PausedLaunch {
  formId: string;
  obstacle: LaunchObstacle;
  isBusy: boolean;
  retryLaunch(): void;
  acceptObstacle(): void;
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
  const [pause, setPause] = useState<{ request: LaunchRequest; obstacle: LaunchObstacle }>();

  const { mutate: attemptLaunch, isPending } = useMutation({
    async mutationFn({ removeObstacle, ...request }: LaunchAttempt) {
      await removeObstacle?.(services, request.formId);
      const obstacle = await findLaunchObstacle(services, request);
      setPause(obstacle && { request, obstacle });
      if (obstacle === undefined) {
        await enterKiosk(request.formId);
      }
    },
    onError() {
      setPause(undefined);
      showSnackbar('Couldn’t launch the kiosk. Free some storage and try again.');
    },
  });

  return {
    startLaunch: (formId) => attemptLaunch({ formId, acceptedObstacles: [] }),
    cancelLaunch: () => setPause(undefined),
    pausedLaunch: pause && {
      formId: pause.request.formId,
      obstacle: pause.obstacle,
      isBusy: isPending,
      retryLaunch: () => attemptLaunch(pause.request),
      acceptObstacle: () =>
        attemptLaunch({
          formId: pause.request.formId,
          acceptedObstacles: [...pause.request.acceptedObstacles, pause.obstacle.status],
        }),
      publishAndLaunch: () => attemptLaunch({ ...pause.request, removeObstacle: publishDraft }),
      unarchiveAndLaunch: () =>
        attemptLaunch({
          ...pause.request,
          removeObstacle: ({ database }, formId) => unarchiveForm(database, formId),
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
