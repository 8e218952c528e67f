import { expect, vi } from 'vitest';
import { buildDraftInstruction, buildDraftJsonSchema } from '@form-kiosk/domain';
import { countStatuses, test } from '../../test/fixtures';

const PROMPT = 'confidential clinic intake with allergies';
const DRAFT_TEXT = '{"title":"Intake","questions":[{"label":"Allergies","type":"long_text"}]}';
const REQUEST_BODY = { prompt: PROMPT, maxQuestionCount: 5 };

async function requestDraft(api, options = {}) {
  const { token } = await api.signIn();
  return api.sendRequest('POST', '/drafts', { token, body: REQUEST_BODY, ...options });
}

function buildCompletion(message, finishReason = 'stop') {
  const choice = {
    index: 0,
    message: { role: 'assistant', ...message },
    finish_reason: finishReason,
  };
  return { id: 'chatcmpl-1', object: 'chat.completion', model: 'test-model', choices: [choice] };
}

test.for([
  ['llama.cpp', { reasoning_content: 'The user wants a form.' }],
  ['Ollama', { reasoning: 'The user wants a form.' }],
  ['vLLM', { refusal: null, annotations: null, tool_calls: [], reasoning: null }],
])(
  'an account without Pro receives the content of a %s reply',
  async ([, fields], { api, modelServer }) => {
    modelServer.setReply(200, buildCompletion({ content: DRAFT_TEXT, ...fields }));

    expect(await requestDraft(api)).toMatchObject({ status: 200, body: { text: DRAFT_TEXT } });
  },
);

test.for([
  ['llama.cpp loading', 503, { code: 503, message: 'Loading model', type: 'unavailable_error' }],
  [
    'a full Ollama queue',
    503,
    { message: 'server busy, please try again', type: 'api_error', param: null, code: null },
  ],
  [
    'a full vLLM queue',
    503,
    { message: 'The request queue is full', type: 'ServiceUnavailableError', code: 503 },
  ],
  ['a gateway rate limit', 429, { message: 'Too many requests' }],
])('%s gives 429', async ([, statusCode, error], { api, modelServer }) => {
  modelServer.setReply(statusCode, { error });

  expect(await requestDraft(api)).toMatchObject({ status: 429, body: { error: 'model_busy' } });
});

test.for([
  ['llama.cpp', { code: 400, message: 'request is too long', type: 'exceed_context_size_error' }],
  [
    'Ollama',
    { message: 'the input length exceeds the context length', type: 'invalid_request_error' },
  ],
  [
    'vLLM',
    { message: 'maximum context length is 4096 tokens', type: 'BadRequestError', code: 400 },
  ],
])('a context overflow in %s is reported as such', async ([, error], { api, modelServer }) => {
  modelServer.setReply(400, { error });

  expect((await requestDraft(api)).body.error).toBe('model_context_overflow');
});

test.for([
  ['a llama.cpp key error', 401, { error: { code: 401, type: 'authentication_error' } }],
  [
    'an unknown Ollama model',
    404,
    { error: { message: 'model not found', type: 'not_found_error' } },
  ],
  ['an unknown vLLM model', 404, { error: { message: 'no such model', type: 'NotFoundError' } }],
  ['a reply without choices', 200, { choices: [] }],
  ['a reply that is not a completion', 200, 'Ollama is running'],
])('%s gives 502', async ([, statusCode, body], { api, modelServer }) => {
  modelServer.setReply(statusCode, body);

  expect(await requestDraft(api)).toMatchObject({ status: 502, body: { error: 'model_failed' } });
});

test.for([
  [{ content: null, refusal: 'I cannot help.' }, 'stop', 'model_refused'],
  [{ content: '' }, 'content_filter', 'model_refused'],
  [{ content: '{"title":' }, 'length', 'model_context_overflow'],
  [{ content: '{"title":' }, 'abort', 'model_invalid_output'],
  [{ content: '{"title":' }, 'repetition', 'model_invalid_output'],
  [{ content: null }, 'stop', 'model_invalid_output'],
  [{ content: ' \n' }, 'stop', 'model_invalid_output'],
])(
  'message %j with finish_reason %s gives %s',
  async ([message, finishReason, error], { api, modelServer }) => {
    modelServer.setReply(200, buildCompletion(message, finishReason));

    expect(await requestDraft(api)).toMatchObject({ status: 422, body: { error } });
  },
);

test('the model receives the instruction, the schema and the prompt alone', async ({
  api,
  modelServer,
}) => {
  modelServer.setReply(200, buildCompletion({ content: DRAFT_TEXT }));

  await requestDraft(api);

  expect(modelServer.requests[0].body).toEqual({
    model: 'test-model',
    max_tokens: 2500,
    temperature: 0.7,
    stream: false,
    messages: [
      { role: 'system', content: buildDraftInstruction(5) },
      { role: 'user', content: PROMPT },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'form_draft', schema: buildDraftJsonSchema(5) },
    },
  });
});

test('the model request follows the MODEL_ settings', async ({ startInstance, modelServer }) => {
  modelServer.setReply(200, buildCompletion({ content: DRAFT_TEXT }));
  const api = await startInstance({
    MODEL_BASE_URL: `${modelServer.baseUrl}/`,
    MODEL_API_KEY: 'model-key',
    MODEL_PARAMETERS: '{"reasoning_effort":"none"}',
  });

  await requestDraft(api);

  expect(modelServer.requests[0]).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer model-key' },
    body: { reasoning_effort: 'none' },
  });
});

test('a redirect from the model server is not followed', async ({ api, modelServer }) => {
  modelServer.setReply(307, {}, { location: '/elsewhere' });

  await requestDraft(api);

  expect(modelServer.requests.map(({ url }) => url)).toEqual(['/v1/chat/completions']);
});

test('a model server that is down gives 429', async ({ api, modelServer }) => {
  modelServer.close();

  expect(await requestDraft(api)).toMatchObject({ status: 429, body: { error: 'model_busy' } });
});

test('a model that has not replied after 20 seconds gives 429', async ({ api, modelServer }) => {
  vi.useRealTimers();
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
    shouldClearNativeTimers: true,
  });
  const response = requestDraft(api);
  await modelServer.waitForRequest();

  vi.advanceTimersByTime(20_000);

  expect(await response).toMatchObject({ status: 429, body: { error: 'model_busy' } });
});

test('cancelling the request closes the connection to the model', async ({ api, modelServer }) => {
  const controller = new AbortController();
  const response = requestDraft(api, { signal: controller.signal });
  const [modelRequest] = await modelServer.waitForRequest();

  controller.abort();

  await expect(response).rejects.toThrow('aborted');
  await expect.poll(() => modelRequest.socket.destroyed, { timeout: 10_000 }).toBe(true);
});

test('a server without a model says so', async ({ startInstance }) => {
  const api = await startInstance({ MODEL_BASE_URL: '' });

  expect(await requestDraft(api)).toMatchObject({
    status: 501,
    body: { error: 'model_not_configured' },
  });
});

test('drafting requires sign-in', async ({ api }) => {
  expect(await api.sendRequest('POST', '/drafts', { body: REQUEST_BODY })).toMatchObject({
    status: 401,
  });
});

test.for([9, 2001])('a prompt of %d characters gives 400', async (length, { api }) => {
  const body = { ...REQUEST_BODY, prompt: 'x'.repeat(length) };

  expect(await requestDraft(api, { body })).toMatchObject({ status: 400 });
});

test('an account gets 30 drafts an hour across its devices', async ({ api, modelServer }) => {
  modelServer.setReply(200, buildCompletion({ content: DRAFT_TEXT }));
  const sessions = [await api.signIn(), await api.signIn()];

  const statusCounts = await countStatuses(31, (index) =>
    api.sendRequest('POST', '/drafts', { token: sessions[index % 2].token, body: REQUEST_BODY }),
  );

  expect(statusCounts).toEqual({ 200: 30, 429: 1 });
});

test('a model error that quotes the prompt is logged without it', async ({
  api,
  modelServer,
  logLines,
}) => {
  modelServer.setReply(400, { error: { message: `Invalid input: ${PROMPT}` } });

  await requestDraft(api);

  expect(logLines.join()).toContain('statusCode=400');
  expect(logLines.join()).not.toContain('confidential');
});
