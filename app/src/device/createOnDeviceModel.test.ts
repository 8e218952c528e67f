import { buildDraftInstruction } from '@form-kiosk/domain';
import { createOnDeviceModel } from './createOnDeviceModel';

const DRAFT_REQUEST = { prompt: 'Visitor sign-in', maxQuestionCount: 4 };

function buildNativeError(code) {
  return Object.assign(new Error(`Model request failed: code=${code}`), { code });
}

/** Each native request stays pending until the test settles or cancels it. */
function createModelWithPendingRequests() {
  const requests = [];
  const model = createOnDeviceModel({
    generateText: (requestId, instruction, prompt, schemaJson) =>
      new Promise((resolve, reject) => {
        requests.push({ requestId, instruction, prompt, schemaJson, resolve, reject });
      }),
    cancelGeneration(requestId) {
      const request = requests.find((candidate) => candidate.requestId === requestId);
      request.reject(buildNativeError('cancelled'));
    },
  });
  return { model, requests };
}

function startDraft(model) {
  const controller = new AbortController();
  return { controller, result: model.generateDraft(DRAFT_REQUEST, controller.signal) };
}

test('generateDraft passes the shared instruction separately from the prompt', () => {
  const { model, requests } = createModelWithPendingRequests();

  startDraft(model);

  expect(requests).toMatchObject([
    { instruction: buildDraftInstruction(4), prompt: 'Visitor sign-in' },
  ]);
});

test('generateDraft limits the questions in the schema to maxQuestionCount', () => {
  const { model, requests } = createModelWithPendingRequests();

  startDraft(model);

  const { properties } = JSON.parse(requests[0].schemaJson);
  expect(properties.find(({ name }) => name === 'questions').value.maxItemCount).toBe(4);
});

test.each([
  ['refused', 'refused'],
  ['context_overflow', 'context_overflow'],
  ['EUNSPECIFIED', 'unknown'],
  [undefined, 'unknown'],
])('generateDraft maps the native error code %s to %s', async (nativeCode, expectedCode) => {
  const { model, requests } = createModelWithPendingRequests();
  const { result } = startDraft(model);

  requests[0].reject(buildNativeError(nativeCode));

  expect(await result).toEqual({ status: 'failed', code: expectedCode });
});

test('aborting the signal cancels the native request', async () => {
  const { model } = createModelWithPendingRequests();
  const { controller, result } = startDraft(model);

  controller.abort();

  expect(await result).toEqual({ status: 'failed', code: 'cancelled' });
});

test('aborting an earlier request does not cancel a later one', async () => {
  const { model, requests } = createModelWithPendingRequests();
  const earlierDraft = startDraft(model);
  const laterDraft = startDraft(model);

  earlierDraft.controller.abort();
  requests[1].resolve('{"questions":[]}');

  expect(await laterDraft.result).toEqual({ status: 'generated', text: '{"questions":[]}' });
});

test('generateDraft starts no native request if the signal is already aborted', async () => {
  const { model, requests } = createModelWithPendingRequests();
  const controller = new AbortController();
  controller.abort();

  await model.generateDraft(DRAFT_REQUEST, controller.signal);

  expect(requests).toEqual([]);
});

test('downloadModel reports progress only until the download ends', async () => {
  const listeners = new Set();
  const emitProgress = (fraction) => listeners.forEach((listener) => listener(fraction));
  const model = createOnDeviceModel({
    onDownloadProgress(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    async downloadModel() {
      emitProgress(0.5);
      return 'completed';
    },
  });
  const fractions = [];

  await model.downloadModel((fraction) => fractions.push(fraction));
  emitProgress(0.9);

  expect(fractions).toEqual([0.5]);
});
