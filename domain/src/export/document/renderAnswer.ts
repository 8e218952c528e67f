import { listCategories, listScaleValues, OTHER_OPTION_ID } from '../../questions';
import type { AnswerValue, Question, ScaleQuestion } from '../../questions';
import type { AnsweredQuestion } from '../../responses';
import { formatLongDate } from './formatDocumentTime';
import { renderImage, renderLine, renderWithSource } from './htmlElements';
import type { ResponseDocument, TranslateControl } from './ResponseDocument';

/** `question` is in the respondent's language, and `sourceQuestion` in the base language. */
export function renderAnswer(
  { question, answer }: AnsweredQuestion,
  sourceQuestion: Question,
  document: ResponseDocument,
): string {
  switch (question.type) {
    case 'signature':
    case 'photo':
      return renderImage(question.type, document.imageUris, answer.attachmentPath);
    case 'rating':
    case 'nps':
      return renderScaleAnswer(question, Number(answer.value));
    case 'date':
      return renderLine('answer', formatLongDate(String(answer.value)));
    default:
      return renderWithSource(
        'answer',
        formatValue(question, answer.value, document.translateControl),
        formatValue(sourceQuestion, answer.value, document.translateSourceControl),
      );
  }
}

function renderScaleAnswer(question: ScaleQuestion, value: number): string {
  const { minLabel, maxLabel } = question;
  const scaleValues = listScaleValues(question);
  return [
    renderLine('answer', `${value} out of ${scaleValues.at(-1)}`),
    renderLine('note', minLabel && `${scaleValues[0]} = ${minLabel}`),
    renderLine('note', maxLabel && `${scaleValues.at(-1)} = ${maxLabel}`),
  ].join('');
}

/** Puts each selected option on its own line. */
function formatValue(question: Question, value: AnswerValue, translate: TranslateControl): string {
  if (typeof value === 'boolean') {
    return translate(value ? 'yes' : 'no');
  }
  if (typeof value !== 'object') {
    return String(value);
  }
  return listCategories(question)
    .filter(({ key }) => value.optionIds.includes(key))
    .map(({ key, label }) =>
      key === OTHER_OPTION_ID ? `${translate('other')}: ${value.otherText}` : label,
    )
    .join('\n');
}
