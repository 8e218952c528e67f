import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { DraftResult } from './DraftEngine';

const BUSY_STATUS_CODES = [429, 502, 503, 504];
/** llama.cpp reports a "context size"; Ollama and vLLM report a "context length". */
const CONTEXT_OVERFLOW_PATTERN = /context[ _](size|length)/i;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

export function parseCompletionResponse(statusCode: number, body: string): DraftResult {
  if (statusCode === 200) {
    return parseCompletion(body);
  }
  const reason = `The model server returned an error: statusCode=${statusCode}`;
  if (BUSY_STATUS_CODES.includes(statusCode)) {
    return { status: 'failed', code: 'model_busy', reason };
  }
  if (CONTEXT_OVERFLOW_PATTERN.test(body)) {
    return { status: 'failed', code: 'model_context_overflow', reason };
  }
  return { status: 'failed', code: 'model_failed', reason };
}

function parseCompletion(body: string): DraftResult {
  const [, completion] = attempt(() => completionSchema.parse(JSON.parse(body)));
  const choice = completion?.choices[0];
  if (choice === undefined) {
    return { status: 'failed', code: 'model_failed', reason: 'The reply is not a chat completion' };
  }
  const { message, finish_reason: finishReason } = choice;
  const reason = `The model returned no draft: finish_reason=${finishReason}`;
  if (message.refusal || finishReason === 'content_filter') {
    return { status: 'failed', code: 'model_refused', reason };
  }
  // The app retries an overflow with fewer questions, which is the remedy for truncated output.
  if (finishReason === 'length') {
    return { status: 'failed', code: 'model_context_overflow', reason };
  }
  if (finishReason !== 'stop' || !message.content?.trim()) {
    return { status: 'failed', code: 'model_invalid_output', reason };
  }
  return { status: 'generated', text: message.content };
}
