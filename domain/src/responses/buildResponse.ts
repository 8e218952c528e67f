import { evaluateQuestions, type EvaluatedQuestion } from '../forms';
import type { AnswerInput, Question, Stroke } from '../questions';
import type { PendingResponse } from './pendingResponse';
import type { Answer, FormResponse, ResponseStatus } from './response';

export interface BuildResponseOptions {
  pendingResponse: PendingResponse;
  questions: Question[];
  status: ResponseStatus;
  deviceName: string;
}

export interface SignatureAttachment {
  attachmentPath: string;
  strokes: Stroke[];
}

/**
 * Keeps the valid answers to visible questions and drops every other input.
 * Throws if `status` is `complete` and a visible question is invalid.
 */
export function buildResponse(options: BuildResponseOptions): FormResponse {
  const { pendingResponse, questions, status, deviceName } = options;
  const { id, inputs, locale, currentQuestionId } = pendingResponse;
  const evaluatedQuestions = evaluateQuestions(questions, inputs, locale);

  const firstInvalid = evaluatedQuestions.find(({ result }) => result.status === 'invalid');
  if (status === 'complete' && firstInvalid !== undefined) {
    throw new Error(
      `Complete response has an invalid answer: questionId=${firstInvalid.question.id}`,
    );
  }
  const isDropOff =
    status === 'partial' &&
    evaluatedQuestions.some(({ question }) => question.id === currentQuestionId);

  return {
    id,
    formId: pendingResponse.formId,
    versionId: pendingResponse.versionId,
    status,
    startedAt: pendingResponse.startedAt,
    submittedAt: pendingResponse.lastActivityAt,
    utcOffsetMinutes: pendingResponse.utcOffsetMinutes,
    language: pendingResponse.language,
    deviceName,
    dropOffQuestionId: isDropOff ? currentQuestionId : null,
    answers: listValidAnswers(pendingResponse, evaluatedQuestions),
  };
}

/** Returns the PNG files that must exist before `response` is stored. */
export function listSignatureAttachments(
  response: FormResponse,
  { inputs }: PendingResponse,
): SignatureAttachment[] {
  return response.answers.flatMap(({ questionId, attachmentPath }) => {
    const strokes = listStrokes(inputs[questionId]);
    return attachmentPath !== null && strokes.length > 0 ? [{ attachmentPath, strokes }] : [];
  });
}

function listValidAnswers(
  pendingResponse: PendingResponse,
  evaluatedQuestions: EvaluatedQuestion[],
): Answer[] {
  return evaluatedQuestions.flatMap(({ question, result }) => {
    if (result.status !== 'valid') {
      return [];
    }
    const attachmentPath = getAttachmentPath(pendingResponse, question.id);
    return [{ questionId: question.id, value: result.value, attachmentPath }];
  });
}

/** A signature's path derives from the ids, so a retried save overwrites the same file. */
function getAttachmentPath({ id, inputs }: PendingResponse, questionId: string): string | null {
  const input = inputs[questionId];
  if (input?.kind === 'photo') {
    return input.attachmentPath;
  }
  return listStrokes(input).length > 0 ? `attachments/${id}_${questionId}.png` : null;
}

function listStrokes(input: AnswerInput | undefined): Stroke[] {
  return input !== undefined && 'strokes' in input ? input.strokes : [];
}
