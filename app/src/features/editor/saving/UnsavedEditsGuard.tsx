import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { LaunchKioskContext, useLaunchKiosk } from '../../../navigation/useLaunchKiosk';
import { Dialog } from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';
import { useHasUnsavedEdits } from './useHasUnsavedEdits';
import { useSaveDraft } from './useSaveDraft';

/**
 * Asks before the working copy is lost: when any navigation action removes the screen, and when a
 * child launches the kiosk, which unmounts the navigator.
 */
export function UnsavedEditsGuard({ children }: PropsWithChildren): ReactNode {
  const navigation = useAppNavigation();
  const launchKiosk = useLaunchKiosk();
  const { editDefinition } = useEditorStore();
  const { draft, status } = useStoredForm();
  const hasUnsavedEdits = useHasUnsavedEdits();
  const save = useSaveDraft();
  const [pendingExit, setPendingExit] = useState<{ proceed(): void }>();

  function requestExit(proceed: () => void): void {
    Keyboard.dismiss();
    save.clearError();
    setPendingExit({ proceed });
  }

  usePreventRemove(hasUnsavedEdits, ({ data }) =>
    requestExit(() => navigation.dispatch(data.action)),
  );

  // Save and Discard both make the working copy equal to the draft, which releases the exit.
  useEffect(() => {
    if (pendingExit !== undefined && !hasUnsavedEdits) {
      setPendingExit(undefined);
      pendingExit.proceed();
    }
  }, [hasUnsavedEdits, pendingExit]);

  const cancelExit = (): void => setPendingExit(undefined);
  const isNewForm = status === undefined;

  return (
    <LaunchKioskContext value={(formId) => requestExit(() => launchKiosk(formId))}>
      {children}
      <Dialog
        title={isNewForm ? 'Save this form?' : 'Save your edits?'}
        message={
          isNewForm
            ? 'It isn’t in your forms yet. You can save it unfinished and come back later.'
            : 'You changed this form after you last saved it.'
        }
        error={save.error && `${save.error.title}. ${save.error.message}`}
        isVisible={pendingExit !== undefined && hasUnsavedEdits}
        onDismiss={cancelExit}
        actions={[
          { label: 'Keep editing', variant: 'text', isDisabled: save.isBusy, onPress: cancelExit },
          { label: 'Discard', isDisabled: save.isBusy, onPress: () => editDefinition(() => draft) },
          { label: 'Save', variant: 'filled', isBusy: save.isBusy, onPress: save.run },
        ]}
      />
    </LaunchKioskContext>
  );
}
