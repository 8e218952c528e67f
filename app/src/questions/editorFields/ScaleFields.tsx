import { LIMITS, type ScaleQuestion } from '@form-kiosk/domain';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Select } from '../../ui';
import { FieldRow } from './FieldRow';
import { LimitedTextField } from './LimitedTextField';
import type { QuestionFieldsProps } from './QuestionFieldsProps';

const SCALE_OPTIONS = range(LIMITS.minRatingScale, LIMITS.maxRatingScale + 1).map((value) => ({
  value,
  label: `${value} stars`,
}));

export function ScaleFields({ question, onChange }: QuestionFieldsProps<ScaleQuestion>): ReactNode {
  return (
    <>
      {question.type === 'rating' && (
        <Select
          label="Scale"
          options={SCALE_OPTIONS}
          value={question.ratingMax}
          onChange={(ratingMax) => onChange({ ...question, ratingMax })}
        />
      )}
      <FieldRow>
        <LimitedTextField
          label="Low label"
          placeholder="Optional"
          value={question.minLabel ?? ''}
          maxLength={LIMITS.scaleLabelLength}
          onChangeText={(minLabel) => onChange({ ...question, minLabel })}
        />
        <LimitedTextField
          label="High label"
          placeholder="Optional"
          value={question.maxLabel ?? ''}
          maxLength={LIMITS.scaleLabelLength}
          onChangeText={(maxLabel) => onChange({ ...question, maxLabel })}
        />
      </FieldRow>
    </>
  );
}
