import type { ReactNode } from 'react';
import { FormSegmentLayout } from '../../navigation/FormSegmentLayout';

export function QuestionsSegment({ formId }: { formId: string }): ReactNode {
  return <FormSegmentLayout key={formId} />;
}
