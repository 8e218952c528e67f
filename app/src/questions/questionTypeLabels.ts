import type { QuestionType } from '@form-kiosk/domain';
import type { IconName } from '../ui';

export type QuestionTint = 'text' | 'choice' | 'scale' | 'attachment' | 'neutral';

interface QuestionTypeLabel {
  name: string;
  icon: IconName;
  tint: QuestionTint;
}

/** How the admin area names and depicts each question type. */
export const QUESTION_TYPE_LABELS: Record<QuestionType, QuestionTypeLabel> = {
  short_text: { name: 'Short text', icon: 'text-short', tint: 'text' },
  long_text: { name: 'Long text', icon: 'text-long', tint: 'text' },
  email: { name: 'Email', icon: 'at', tint: 'text' },
  phone: { name: 'Phone', icon: 'phone-outline', tint: 'text' },
  number: { name: 'Number', icon: 'pound', tint: 'text' },
  date: { name: 'Date', icon: 'calendar-blank-outline', tint: 'text' },
  yes_no: { name: 'Yes / No', icon: 'toggle-switch-outline', tint: 'choice' },
  single_choice: { name: 'Single choice', icon: 'radiobox-marked', tint: 'choice' },
  multi_choice: { name: 'Multiple choice', icon: 'checkbox-marked-outline', tint: 'choice' },
  rating: { name: 'Rating', icon: 'star-outline', tint: 'scale' },
  nps: { name: '0–10 scale', icon: 'gauge', tint: 'scale' },
  signature: { name: 'Signature', icon: 'signature-freehand', tint: 'attachment' },
  consent: { name: 'Consent', icon: 'file-sign', tint: 'attachment' },
  photo: { name: 'Photo', icon: 'camera-outline', tint: 'attachment' },
  statement: { name: 'Statement', icon: 'text-box-outline', tint: 'neutral' },
};
