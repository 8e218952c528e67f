import type { FormDefinition } from '@form-kiosk/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { AppBar, QueryView, Screen } from '../../ui';
import { EditRecovery } from './saving/EditRecovery';
import { UnsavedEditsGuard } from './saving/UnsavedEditsGuard';
import { createEditorStore } from './state/createEditorStore';
import { EditorStoreContext } from './state/EditorStoreContext';
import { loadStoredForm } from './state/loadStoredForm';
import { StoredFormContext } from './state/StoredFormContext';

interface EditorProviderProps extends PropsWithChildren {
  formId: string;
  /** The first working copy. Defaults to the saved draft. */
  initialDefinition?: FormDefinition;
}

/** Loads the form, and holds its working copy for as long as it is mounted. */
export function EditorProvider(props: EditorProviderProps): ReactNode {
  const { formId, initialDefinition, children } = props;
  const { database } = useServices();
  const navigation = useAppNavigation();
  const query = useQuery({
    queryKey: ['storedForm', formId],
    queryFn: () => loadStoredForm(database, formId),
  });

  if (query.data === undefined) {
    return (
      <Screen>
        <AppBar title="Form" onBack={navigation.goBack} />
        <QueryView query={query} subject="this form">
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <StoredFormContext value={query.data}>
      <EditorStoreProvider initialDefinition={initialDefinition ?? query.data.draft}>
        <EditRecovery />
        <UnsavedEditsGuard>{children}</UnsavedEditsGuard>
      </EditorStoreProvider>
    </StoredFormContext>
  );
}

function EditorStoreProvider(
  props: PropsWithChildren<{ initialDefinition: FormDefinition }>,
): ReactNode {
  const { generateId } = useServices();
  const [store] = useState(() => createEditorStore(props.initialDefinition, generateId));
  return <EditorStoreContext value={store}>{props.children}</EditorStoreContext>;
}
