import { trimEnd } from 'es-toolkit';
import { buildDraftInstruction, buildDraftJsonSchema, type DraftRequest } from '@form-kiosk/domain';
import type { Config } from '../config';
import type { DraftEngine } from './DraftEngine';
import { parseCompletionResponse } from './parseCompletionResponse';

/** Fits 40 questions with options, and leaves room for the prompt in a 4,096-token context. */
const MAX_OUTPUT_TOKEN_COUNT = 2_500;
/** Above zero, so that Regenerate gives a different draft. */
const TEMPERATURE = 0.7;

/** Calls the OpenAI-compatible chat completions API of llama.cpp, Ollama or vLLM. */
export function createModelDraftEngine(config: Config): DraftEngine {
  const { MODEL_BASE_URL: baseUrl, MODEL_API_KEY: apiKey } = config;
  return {
    async generateDraft(request, signal) {
      if (baseUrl === undefined) {
        return {
          status: 'failed',
          code: 'model_not_configured',
          reason: 'MODEL_BASE_URL is not set',
        };
      }
      try {
        const response = await fetch(`${trimEnd(baseUrl, '/')}/chat/completions`, {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            ...(apiKey && { authorization: `Bearer ${apiKey}` }),
          },
          body: JSON.stringify(buildCompletionRequest(request, config)),
          // The prompt goes to the configured address and nowhere else.
          redirect: 'manual',
          signal,
        });
        return parseCompletionResponse(response.status, await response.text());
      } catch {
        const reason = signal.aborted
          ? 'The model request timed out or was cancelled'
          : 'The connection to MODEL_BASE_URL failed';
        return { status: 'failed', code: 'model_busy', reason };
      }
    },
  };
}

function buildCompletionRequest(
  { prompt, maxQuestionCount }: DraftRequest,
  config: Config,
): object {
  return {
    max_tokens: MAX_OUTPUT_TOKEN_COUNT,
    temperature: TEMPERATURE,
    ...config.MODEL_PARAMETERS,
    model: config.MODEL_NAME,
    stream: false,
    messages: [
      { role: 'system', content: buildDraftInstruction(maxQuestionCount) },
      { role: 'user', content: prompt },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'form_draft', schema: buildDraftJsonSchema(maxQuestionCount) },
    },
  };
}
