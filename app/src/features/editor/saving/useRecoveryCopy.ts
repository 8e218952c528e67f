import { throttle } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { subscribeKey } from 'valtio/utils';
import { deleteUnsavedEdits, storeUnsavedEdits } from '../../../database/unsavedEdits';
import { logError } from '../../../logError';
import { useServices } from '../../../services/useServices';
import { useAppStateChange } from '../../../useAppStateChange';
import { useEditorStore } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';
import { useHasUnsavedEdits } from './useHasUnsavedEdits';

const WRITE_INTERVAL_MILLISECONDS = 1_000;

/**
 * Mirrors the working copy into the `unsavedEdits` table while it differs from the saved draft.
 * Unmounting leaves the row, so that the edits also survive a render error.
 */
export function useRecoveryCopy({ isEnabled }: { isEnabled: boolean }): void {
  const { database, clock } = useServices();
  const { state } = useEditorStore();
  const { formId } = useStoredForm();
  const hasUnsavedEdits = useHasUnsavedEdits();

  const writeCopy = useMemo(
    () =>
      throttle(() => {
        const update = { formId, definition: state.definition, now: clock.getTime() };
        storeUnsavedEdits(database, update).catch((error: unknown) =>
          logError(`Storing unsaved edits failed: formId=${formId}`, error),
        );
      }, WRITE_INTERVAL_MILLISECONDS),
    [clock, database, formId, state],
  );

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    if (!hasUnsavedEdits) {
      deleteUnsavedEdits(database, formId).catch((error: unknown) =>
        logError(`Deleting unsaved edits failed: formId=${formId}`, error),
      );
      return undefined;
    }
    writeCopy();
    const unsubscribe = subscribeKey(state, 'definition', writeCopy, true);
    return () => {
      unsubscribe();
      writeCopy.cancel();
    };
  }, [database, formId, hasUnsavedEdits, isEnabled, state, writeCopy]);

  // Timers stop in the background, where the system may kill the app without notice.
  useAppStateChange(writeCopy.flush);
}
