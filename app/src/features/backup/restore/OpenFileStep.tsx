import type { RestoreProblem } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import type { CancellableTask } from '../../../queries/useCancellableTask';
import type { PickedFile } from '../../../services/system';
import {
  Button,
  ScreenContent,
  ScreenIntro,
  SummaryCard,
  TaskActionBar,
  type ButtonProps,
} from '../../../ui';
import type { OpenRequest } from '../files/openBackup';
import { PassphraseField } from '../PassphraseField';

interface OpenFileStepProps {
  file: PickedFile;
  /** Present if the file needs a passphrase. */
  problem: RestoreProblem | undefined;
  task: CancellableTask<OpenRequest>;
  pickAction: ButtonProps;
}

export function OpenFileStep({ file, problem, task, pickAction }: OpenFileStepProps): ReactNode {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const isEncrypted = problem !== undefined;
  const isTextMissing = isEncrypted && text.trim() === '';
  const isTextWrong = problem === 'wrong_passphrase' && text === submittedText && !task.isRunning;

  function openFile(): void {
    if (!isTextMissing) {
      setSubmittedText(text);
      task.startTask({ archivePath: file.path, passphrase: isEncrypted ? text : undefined });
    }
  }

  function cancelTask(): void {
    setSubmittedText(undefined);
    task.cancelTask();
  }

  return (
    <>
      <ScreenContent isNarrow>
        <ScreenIntro title="Restore" message="You’ll see what’s inside before anything changes." />
        <SummaryCard
          shape="check"
          title={file.name}
          description={isEncrypted ? 'Protected with a passphrase' : 'Not checked yet'}
        />
        {isEncrypted && (
          <PassphraseField
            label="Passphrase"
            help="The one you saved when you made this backup."
            error={
              isTextWrong
                ? 'That passphrase doesn’t open this file. Check it and try again.'
                : undefined
            }
            value={text}
            onChangeText={setText}
            onSubmitEditing={openFile}
            autoFocus
          />
        )}
        {!task.isRunning && <Button variant="text" {...pickAction} />}
      </ScreenContent>
      <TaskActionBar
        task={{ ...task, cancelTask }}
        progressLabel="Checking the file"
        errorTitle="Couldn’t open the file"
        errorMessage="Nothing was changed. Free some storage and try again."
        action={{ label: 'Open file', isDisabled: isTextMissing, onPress: openFile }}
      />
    </>
  );
}
