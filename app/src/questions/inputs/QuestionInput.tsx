import type { ReactNode } from 'react';
import { BodyText } from './BodyText';
import { ChoiceInput } from './choice/ChoiceInput';
import { YesNoInput } from './choice/YesNoInput';
import { DateInput } from './date/DateInput';
import type { InputProps } from './InputProps';
import { PhotoInput } from './photo/PhotoInput';
import { NpsInput } from './scale/NpsInput';
import { RatingInput } from './scale/RatingInput';
import { ConsentInput } from './signature/ConsentInput';
import { SignatureInput } from './signature/SignatureInput';
import { TextAnswerInput } from './TextAnswerInput';

/** The control that answers `question`, without its label or error message. */
export function QuestionInput({ question, ...props }: InputProps): ReactNode {
  switch (question.type) {
    case 'short_text':
    case 'long_text':
    case 'email':
    case 'phone':
    case 'number':
      return <TextAnswerInput question={question} {...props} />;
    case 'date':
      return <DateInput question={question} {...props} />;
    case 'yes_no':
      return <YesNoInput question={question} {...props} />;
    case 'single_choice':
    case 'multi_choice':
      return <ChoiceInput question={question} {...props} />;
    case 'rating':
      return <RatingInput question={question} {...props} />;
    case 'nps':
      return <NpsInput question={question} {...props} />;
    case 'signature':
      return <SignatureInput question={question} {...props} />;
    case 'consent':
      return <ConsentInput question={question} {...props} />;
    case 'photo':
      return <PhotoInput question={question} {...props} />;
    case 'statement':
      return <BodyText text={question.body} />;
  }
}
