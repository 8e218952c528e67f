import { countCodePoints } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { usePreferences, useUpdatePreferences } from '../../../queries/usePreferences';
import { ConfirmDialog, Icon, ListRow, TextField } from '../../../ui';

const MAX_NAME_LENGTH = 40;

export function DeviceNameRow(): ReactNode {
  const { deviceName } = usePreferences();
  const update = useUpdatePreferences();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function openDialog(): void {
    update.reset();
    changeText(deviceName);
    setIsDialogVisible(true);
  }

  function saveName(): void {
    const name = text.trim().replace(/\s+/g, ' ');
    const problem = findNameProblem(name);
    setError(problem);
    if (problem === undefined) {
      update.mutate({ deviceName: name }, { onSuccess: () => setIsDialogVisible(false) });
    }
  }

  return (
    <>
      <ListRow
        title="Device name"
        description={deviceName}
        trailing={<Icon name="pencil-outline" />}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Name this device"
        message="New responses record this name, so you can tell where each was collected."
        confirmLabel="Save"
        isBusy={update.isPending}
        error={update.isError ? 'Couldn’t save the name. Try again.' : undefined}
        onConfirm={saveName}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <TextField
          label="Device name"
          placeholder="Front desk"
          value={text}
          error={error}
          onChangeText={changeText}
          onSubmitEditing={saveName}
          returnKeyType="done"
          autoComplete="off"
          autoFocus
          selectTextOnFocus
        />
      </ConfirmDialog>
    </>
  );
}

function findNameProblem(name: string): string | undefined {
  if (name === '') {
    return 'Enter a name, such as Front desk.';
  }
  return countCodePoints(name) > MAX_NAME_LENGTH
    ? `Use at most ${MAX_NAME_LENGTH} characters.`
    : undefined;
}
