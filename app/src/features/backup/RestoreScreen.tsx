import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { AppBar, Button, Screen, StateView, type ButtonProps } from '../../ui';
import type { RestorePlan } from './files/planRestore';
import { describeAdditions } from './restore/describeChanges';
import { describeRefusal, type RefusalTexts } from './restore/describeRefusal';
import { OpenFileStep } from './restore/OpenFileStep';
import { ReviewStep } from './restore/ReviewStep';
import { useRestore } from './restore/useRestore';

const PICKER_FAILURE_TEXTS: RefusalTexts = {
  title: 'Couldn’t copy the file',
  message: 'Check that it has finished downloading and that this device has free storage.',
};

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  return (
    <Screen>
      <AppBar isModal onBack={navigation.goBack} />
      <CurrentStep />
    </Screen>
  );
}

function CurrentStep(): ReactNode {
  const { file, openResult, openTask, pickFile, isPicking, hasPickerFailed, releaseFile } =
    useRestore();
  const pickAction = { label: 'Choose another file', isBusy: isPicking, onPress: pickFile };

  if (hasPickerFailed) {
    return <RefusalStep texts={PICKER_FAILURE_TEXTS} pickAction={pickAction} />;
  }
  if (openResult !== undefined && 'changes' in openResult) {
    return file === undefined ? (
      <CompletionStep plan={openResult} pickAction={pickAction} />
    ) : (
      <ReviewStep
        fileName={file.name}
        plan={openResult}
        pickAction={pickAction}
        onRestored={releaseFile}
      />
    );
  }
  if (file === undefined) {
    return <PickFileStep pickAction={pickAction} />;
  }
  const refusalTexts = openResult && describeRefusal(openResult);
  if (refusalTexts !== undefined) {
    return <RefusalStep texts={refusalTexts} pickAction={pickAction} />;
  }
  return (
    <OpenFileStep
      key={file.path}
      file={file}
      problem={openResult?.problem}
      task={openTask}
      pickAction={pickAction}
    />
  );
}

interface StepProps {
  pickAction: ButtonProps;
}

function PickFileStep({ pickAction }: StepProps): ReactNode {
  return (
    <StateView
      kind="empty"
      headingLevel={1}
      title="Restore from a file"
      message="Choose a backup or a shared form. You’ll see what’s inside before anything changes."
      action={{ ...pickAction, label: 'Choose a file', icon: 'folder-open-outline' }}
    />
  );
}

function RefusalStep({ texts, pickAction }: StepProps & { texts: RefusalTexts }): ReactNode {
  return (
    <StateView
      kind="error"
      headingLevel={1}
      title={texts.title}
      message={`${texts.message} Nothing was changed.`}
      action={pickAction}
    />
  );
}

function CompletionStep({ plan, pickAction }: StepProps & { plan: RestorePlan }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <StateView
      kind="success"
      headingLevel={1}
      title="Restore complete"
      message={`Added ${describeAdditions(plan.changes)} from ${plan.manifest.deviceName}.`}
      action={{ label: 'Go to forms', onPress: navigation.popToTop }}
    >
      <Button variant="text" {...pickAction} />
    </StateView>
  );
}
