import type { ReactNode } from 'react';
import { SwitchRow } from '../../ui';
import { BodyFields } from './BodyFields';
import { DateRuleFields } from './DateRuleFields';
import { NumberRuleFields } from './NumberRuleFields';
import type { QuestionFieldsProps } from './QuestionFieldsProps';
import { ScaleFields } from './ScaleFields';
import { TextRuleFields } from './TextRuleFields';

/** The fields that are particular to the question's type, except the rows of `OptionList`. */
export function TypeFields({ question, ...props }: QuestionFieldsProps): ReactNode {
  switch (question.type) {
    case 'short_text':
    case 'long_text':
      return <TextRuleFields question={question} {...props} />;
    case 'number':
      return <NumberRuleFields question={question} {...props} />;
    case 'date':
      return <DateRuleFields question={question} {...props} />;
    case 'single_choice':
    case 'multi_choice':
      return (
        <SwitchRow
          label="Offer “Other”"
          description="People can type their own answer."
          value={question.allowOther ?? false}
          onChange={(allowOther) => props.onChange({ ...question, allowOther })}
        />
      );
    case 'rating':
    case 'nps':
      return <ScaleFields question={question} {...props} />;
    case 'consent':
    case 'statement':
      return <BodyFields question={question} {...props} />;
    case 'email':
    case 'phone':
    case 'yes_no':
    case 'signature':
    case 'photo':
      return null;
  }
}
