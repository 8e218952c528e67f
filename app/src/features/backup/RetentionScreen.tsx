import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui';
import { FormTaskScreen } from './FormTaskScreen';
import { RetentionForm } from './retention/RetentionForm';
import { useRetentionStates } from './retention/useRetentionStates';
import { TaskSkeleton } from './TaskSkeleton';

export function RetentionScreen({ route }: ScreenProps<'Retention'>): ReactNode {
  const statesQuery = useRetentionStates();
  return (
    <FormTaskScreen formId={route.params.formId}>
      {(form) => (
        <QueryView query={statesQuery} subject="auto-delete" skeleton={<TaskSkeleton />}>
          {(states) => (
            <RetentionForm form={form} state={states.find(({ formId }) => formId === form.id)} />
          )}
        </QueryView>
      )}
    </FormTaskScreen>
  );
}
