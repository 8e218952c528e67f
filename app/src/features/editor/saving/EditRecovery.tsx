import { hasSameDefinition } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/useServices';
import { Dialog, formatRelativeTime } from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';
import { useRecoveryCopy } from './useRecoveryCopy';

/** Offers the edits that an earlier run of the app left unsaved, then keeps a new recovery copy. */
export function EditRecovery(): ReactNode {
  const { clock } = useServices();
  const { state, editDefinition } = useEditorStore();
  const [recoveredEdits] = useState(useStoredForm().unsavedEdits);
  const [isOfferVisible, setIsOfferVisible] = useState(
    () =>
      recoveredEdits !== undefined &&
      !hasSameDefinition(recoveredEdits.definition, state.definition),
  );
  useRecoveryCopy({ isEnabled: !isOfferVisible });

  if (recoveredEdits === undefined) {
    return null;
  }

  const restoreEdits = (): void => {
    editDefinition(() => recoveredEdits.definition);
    setIsOfferVisible(false);
  };

  return (
    <Dialog
      title="Restore your edits?"
      message={`The app closed before you saved the edits you made ${formatRelativeTime(recoveredEdits.updatedAt, clock)}.`}
      isVisible={isOfferVisible}
      // Only an explicit choice discards the edits.
      onDismiss={restoreEdits}
      actions={[
        { label: 'Discard', onPress: () => setIsOfferVisible(false) },
        { label: 'Restore', variant: 'filled', onPress: restoreEdits },
      ]}
    />
  );
}
