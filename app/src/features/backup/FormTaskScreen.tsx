import type { ReactNode } from 'react';
import type { FormSummary } from '../../database/formSummaries';
import { useAppNavigation } from '../../navigation/routes';
import { useFormSummaries } from '../../queries/formQueries';
import { AppBar, QueryView, Screen } from '../../ui';
import { TaskSkeleton } from './TaskSkeleton';

interface FormTaskScreenProps {
  formId: string;
  children(form: FormSummary): ReactNode;
}

/** The shell of a screen that a form's menu opens. */
export function FormTaskScreen({ formId, children }: FormTaskScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const formsQuery = useFormSummaries();
  const form = formsQuery.data?.find(({ id }) => id === formId);
  return (
    <Screen>
      <AppBar isModal onBack={navigation.goBack} />
      <QueryView query={formsQuery} subject="this form" skeleton={<TaskSkeleton />}>
        {() => form && children(form)}
      </QueryView>
    </Screen>
  );
}
