import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useFormSummaries } from '../../queries/formQueries';
import { AppBar, QueryView, Screen, StateView } from '../../ui';
import { BackupForm } from './sharing/BackupForm';
import { TaskSkeleton } from './TaskSkeleton';

export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>): ReactNode {
  const formsQuery = useFormSummaries();
  return (
    <Screen>
      <AppBar isModal onBack={navigation.goBack} />
      <QueryView query={formsQuery} subject="your forms" skeleton={<TaskSkeleton />}>
        {(forms) =>
          forms.length > 0 ? (
            <BackupForm allForms={forms} initialFormId={route.params?.formId ?? null} />
          ) : (
            <StateView
              kind="empty"
              headingLevel={1}
              title="Nothing to back up yet"
              message="Create a form first, or bring your forms over from another device."
              action={{
                label: 'Restore from a file',
                onPress: () => navigation.replace('Restore'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
