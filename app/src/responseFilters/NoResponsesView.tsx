import type { ReactNode } from 'react';
import { useProAccess } from '../entitlement/useProAccess';
import { useFormHeader } from '../navigation/FormSegmentLayout';
import { useLaunchKiosk } from '../navigation/useLaunchKiosk';
import { useForm } from '../queries/formQueries';
import { StateView } from '../ui';

/** The empty state of a form without responses. Its action depends on the form's status. */
export function NoResponsesView({ formId }: { formId: string }): ReactNode {
  const form = useForm(formId);
  const launchKiosk = useLaunchKiosk();
  const { selectSegment } = useFormHeader();
  const { hasProAccess } = useProAccess();
  const stateProps = { kind: 'empty', title: 'No responses yet' } as const;

  if (form.isPending) {
    return null;
  }
  switch (form.data?.status ?? 'draft') {
    case 'draft':
      return (
        <StateView
          {...stateProps}
          message="Publish the form and launch the kiosk. Answers will appear here."
          action={{ label: 'Go to questions', onPress: () => selectSegment('questions') }}
        />
      );
    case 'published':
      return (
        <StateView
          {...stateProps}
          message="Launch the kiosk and answers will&nbsp;appear&nbsp;here."
          action={{
            label: 'Launch kiosk',
            icon: 'play',
            isLocked: !hasProAccess,
            onPress: () => launchKiosk(formId),
          }}
        />
      );
    case 'archived':
      return (
        <StateView
          {...stateProps}
          message="This form is archived. Unarchive it in the Forms list to collect answers."
        />
      );
  }
}
