import type { AnswerError, Question, QuestionType } from '@form-kiosk/domain';
import type { Renderer } from '../RendererContext';
import type { MessageKey } from './catalogs/en';
import { formatExampleDate, formatLongDate } from './dateFormats';

const EXAMPLE_DECIMAL = 12.5;

const REQUIRED_MESSAGE_KEYS: Partial<Record<QuestionType, MessageKey>> = {
  date: 'date_required',
  yes_no: 'invalid_selection',
  single_choice: 'invalid_selection',
  multi_choice: 'invalid_selection',
  rating: 'invalid_selection',
  nps: 'invalid_selection',
  signature: 'signature_required',
  consent: 'agreement_required',
  photo: 'photo_required',
};

/** Returns a sentence in the respondent's language that says what to enter. */
export function formatAnswerError(
  error: AnswerError,
  question: Question,
  { translate, locale }: Pick<Renderer, 'translate' | 'locale'>,
): string {
  const formatNumber = (value: number): string =>
    value.toLocaleString(locale, { useGrouping: false, maximumSignificantDigits: 15 });

  switch (error.code) {
    case 'required':
      return translate(REQUIRED_MESSAGE_KEYS[question.type] ?? 'required');
    case 'text_too_short':
      return translate(error.code, { count: error.minLength });
    case 'text_too_long':
      return translate(error.code, { count: error.maxLength });
    case 'invalid_number':
    case 'ambiguous_number':
      return translate(error.code, { example: formatNumber(EXAMPLE_DECIMAL) });
    case 'number_too_small':
      return translate(error.code, { limit: formatNumber(error.min) });
    case 'number_too_large':
      return translate(error.code, { limit: formatNumber(error.max) });
    case 'invalid_date':
      return translate(error.code, { example: formatExampleDate(locale) });
    case 'date_too_early':
      return translate(error.code, { limit: formatLongDate(error.minDate, locale) });
    case 'date_too_late':
      return translate(error.code, { limit: formatLongDate(error.maxDate, locale) });
    default:
      return translate(error.code);
  }
}
