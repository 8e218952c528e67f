import { getDisplayTitle } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { AnalyticsSegment } from '../features/analytics/AnalyticsSegment';
import { EditorProvider } from '../features/editor/EditorProvider';
import { QuestionsSegment } from '../features/editor/QuestionsSegment';
import { useEditorSelector } from '../features/editor/state/EditorStoreContext';
import { useStoredForm } from '../features/editor/state/StoredFormContext';
import { UnsavedFormSegment } from '../features/editor/UnsavedFormSegment';
import { KioskSetupSegment } from '../features/kiosk/KioskSetupSegment';
import { ResponsesSegment } from '../features/responses/ResponsesSegment';
import { formatFormStatus } from '../ui';
import { FormHeaderContext } from './FormSegmentLayout';
import type { FormSegment, ScreenProps } from './routes';

const SAVED_FORM_SEGMENTS = {
  kiosk: KioskSetupSegment,
  responses: ResponsesSegment,
  analytics: AnalyticsSegment,
};

/** The editor's state is above the segments, so that unsaved edits survive a switch. */
export function FormScreen({ route, navigation }: ScreenProps<'Form'>): ReactNode {
  const { formId, initialDefinition, segment = 'questions' } = route.params;
  return (
    <EditorProvider key={formId} formId={formId} initialDefinition={initialDefinition}>
      <FormSegments
        segment={segment}
        selectSegment={(nextSegment) => navigation.setParams({ segment: nextSegment })}
      />
    </EditorProvider>
  );
}

interface FormSegmentsProps {
  segment: FormSegment;
  selectSegment(segment: FormSegment): void;
}

function FormSegments({ segment, selectSegment }: FormSegmentsProps): ReactNode {
  const { status, publishedVersion } = useStoredForm();
  const title = useEditorSelector(({ definition }) => getDisplayTitle(definition));
  const statusLabel =
    status === undefined ? 'Not saved yet' : formatFormStatus(status, publishedVersion?.name);
  return (
    <FormHeaderContext value={{ title, statusLabel, segment, selectSegment }}>
      <SelectedSegment segment={segment} />
    </FormHeaderContext>
  );
}

function SelectedSegment({ segment }: { segment: FormSegment }): ReactNode {
  const { formId, status } = useStoredForm();
  if (segment === 'questions') {
    return <QuestionsSegment />;
  }
  if (status === undefined) {
    return <UnsavedFormSegment segment={segment} />;
  }
  const Segment = SAVED_FORM_SEGMENTS[segment];
  return <Segment formId={formId} />;
}
