import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useCancellableTask } from '../../../queries/useCancellableTask';
import { useServices } from '../../../services/useServices';
import {
  formatCount,
  Notice,
  ScreenContent,
  ScreenIntro,
  TaskActionBar,
  type ButtonProps,
} from '../../../ui';
import { applyRestore } from '../files/applyRestore';
import type { RestorePlan } from '../files/planRestore';
import { BackupContentsCard } from './BackupContentsCard';
import { ChangeList } from './ChangeList';
import { describeAdditions, hasAdditions } from './describeChanges';

const ADDITIONS_INTRO = {
  title: 'Ready to restore',
  message: 'The responses and kiosk settings already on this device stay as they are.',
};
const NO_ADDITIONS_INTRO = {
  title: 'Nothing new',
  message: 'Every form and response in this file is already on this device.',
};

interface ReviewStepProps {
  fileName: string;
  plan: RestorePlan;
  pickAction: ButtonProps;
  onRestored(): void;
}

export function ReviewStep({ fileName, plan, pickAction, onRestored }: ReviewStepProps): ReactNode {
  const services = useServices();
  const [hasStarted, setHasStarted] = useState(false);
  const task = useCancellableTask({
    runTask: (taskPlan: RestorePlan, control) => applyRestore(services, taskPlan, control),
    onSuccess: onRestored,
  });
  const { changes } = plan;
  const canRestore = changes.some(hasAdditions);
  const isCancelled = hasStarted && !task.isRunning && task.error === null;

  function startRestore(): void {
    setHasStarted(true);
    task.startTask(plan);
  }

  const restoreAction = {
    label: hasStarted ? 'Continue restoring' : `Add ${describeAdditions(changes)}`,
    onPress: startRestore,
  };
  return (
    <>
      <ScreenContent isNarrow>
        <ScreenIntro {...(canRestore ? ADDITIONS_INTRO : NO_ADDITIONS_INTRO)} />
        {isCancelled && (
          <Notice
            tone="warning"
            title="The restore isn’t finished"
            message="What was added so far stays. Continue to add the rest."
          />
        )}
        <BackupContentsCard fileName={fileName} plan={plan} />
        <ResponseNotices plan={plan} />
        <ChangeList changes={changes} />
      </ScreenContent>
      <TaskActionBar
        task={task}
        progressLabel="Restoring"
        errorTitle="Couldn’t finish the restore"
        errorMessage="What was added so far is safe. Free some storage, then continue."
        action={canRestore ? restoreAction : pickAction}
      />
    </>
  );
}

function ResponseNotices({ plan }: { plan: RestorePlan }): ReactNode {
  const expiredCount = sumBy(plan.changes, (change) => change.expiredResponseCount);
  return (
    <>
      {plan.changes.some((change) => change.newResponseCount > 0) && (
        <Notice title="Responses deleted since this backup was made will return." />
      )}
      {expiredCount > 0 && (
        <Notice
          tone="warning"
          title={`Auto-delete will remove ${formatCount(expiredCount, 'restored response')}`}
          message="To keep older responses, turn off auto-delete for their form first."
        />
      )}
    </>
  );
}
