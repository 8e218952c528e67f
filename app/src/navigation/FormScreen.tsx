import type { ReactNode } from 'react';
import { AnalyticsSegment } from '../features/analytics/AnalyticsSegment';
import { QuestionsSegment } from '../features/editor/QuestionsSegment';
import { KioskSetupSegment } from '../features/kiosk/KioskSetupSegment';
import { ResponsesSegment } from '../features/responses/ResponsesSegment';
import { useForm } from '../queries/formQueries';
import { FormHeaderContext } from './FormSegmentLayout';
import type { ScreenProps } from './routes';

const SEGMENTS = {
  questions: QuestionsSegment,
  kiosk: KioskSetupSegment,
  responses: ResponsesSegment,
  analytics: AnalyticsSegment,
};

export function FormScreen({ route, navigation }: ScreenProps<'Form'>): ReactNode {
  const { formId, segment = 'questions' } = route.params;
  const form = useForm(formId).data;
  const Segment = SEGMENTS[segment];
  return (
    <FormHeaderContext
      value={{
        title: form?.title ?? '',
        statusLabel: form?.status ?? '',
        segment,
        selectSegment: (next) => navigation.setParams({ segment: next }),
      }}
    >
      <Segment formId={formId} />
    </FormHeaderContext>
  );
}
