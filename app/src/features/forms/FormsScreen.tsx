import type { ReactNode } from 'react';
import { useFormSummaries } from '../../queries/formQueries';
import { ActionBar, QueryView, Screen, useLayout } from '../../ui';
import { FirstRunView } from './FirstRunView';
import { FormGrid } from './FormGrid';
import { FormGridSkeleton } from './FormGridSkeleton';
import { FormsHeader } from './FormsHeader';
import { NewFormButtons } from './NewFormButtons';

/** `notices` are other features' reminders, shown above the forms. */
export function FormsScreen({ notices }: { notices: ReactNode }): ReactNode {
  const formsQuery = useFormSummaries();
  const { isCompact } = useLayout();
  const hasForms = (formsQuery.data?.length ?? 0) > 0;

  return (
    <Screen background="background">
      <FormsHeader hasForms={hasForms} />
      <QueryView query={formsQuery} subject="your forms" skeleton={<FormGridSkeleton />}>
        {(forms) =>
          hasForms ? (
            <FormGrid forms={forms} notices={notices} />
          ) : (
            <FirstRunView notices={notices} />
          )
        }
      </QueryView>
      {hasForms && isCompact && (
        <ActionBar>
          <NewFormButtons shouldGrow />
        </ActionBar>
      )}
    </Screen>
  );
}
