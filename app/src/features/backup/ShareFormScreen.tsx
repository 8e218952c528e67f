import { buildFileName } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import type { FormSummary } from '../../database/formSummaries';
import type { ScreenProps } from '../../navigation/routes';
import { formatFormStatus, Notice, ScreenContent, ScreenIntro, SummaryCard } from '../../ui';
import { FormTaskScreen } from './FormTaskScreen';
import { BackupActionBar } from './sharing/BackupActionBar';
import { TransferSteps } from './sharing/TransferSteps';
import { useBackupTask } from './sharing/useBackupTask';

export function ShareFormScreen({ route }: ScreenProps<'ShareForm'>): ReactNode {
  return (
    <FormTaskScreen formId={route.params.formId}>
      {(form) => <ShareFormContent form={form} />}
    </FormTaskScreen>
  );
}

function ShareFormContent({ form }: { form: FormSummary }): ReactNode {
  const task = useBackupTask('Form shared');
  const fileName = buildFileName(form.title, 'form', 'zip');
  return (
    <>
      <ScreenContent isNarrow>
        <ScreenIntro
          title="Share form"
          message="Collect on several devices and finish with one set of responses."
        />
        {form.versionName === undefined && (
          <Notice
            tone="warning"
            title="This form isn’t published yet"
            message="Publish it first, so that every device asks the same questions."
          />
        )}
        <SummaryCard
          shape="radio"
          title={fileName}
          description={formatFormStatus(form.status, form.versionName)}
          note="The file holds the questions and kiosk settings, but no responses and no PIN."
        />
        <TransferSteps />
      </ScreenContent>
      <BackupActionBar
        task={task}
        label="Share form"
        onPress={() => task.startTask({ kind: 'shared_form', forms: [form], fileName })}
      />
    </>
  );
}
