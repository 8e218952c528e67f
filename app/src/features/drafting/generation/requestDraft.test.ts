import { FakeDraftEngine } from '../../../../dev/fakes/FakeDraftEngine';
import { requestDraft } from './requestDraft';

const INVALID_REPLY = { status: 'generated', text: 'Sure! Here is your form.' };

async function requestWithReplies(...replies) {
  const engine = new FakeDraftEngine();
  engine.queuedReplies.push(...replies);
  const request = { prompt: 'A visitor log', maxQuestionCount: 40 };
  const result = await requestDraft(engine, request, new AbortController().signal);
  return { result, requests: engine.requests };
}

test('invalid output is retried', async () => {
  const { result } = await requestWithReplies(INVALID_REPLY);

  expect(result.form.title).toBe('Visitor sign-in');
});

test('invalid output fails after one retry', async () => {
  const { result } = await requestWithReplies(INVALID_REPLY, INVALID_REPLY);

  expect(result).toEqual({ status: 'failed', code: 'invalid_output' });
});

test('a context overflow is retried with half the questions', async () => {
  const { requests } = await requestWithReplies({ status: 'failed', code: 'context_overflow' });

  expect(requests.map((request) => request.maxQuestionCount)).toEqual([40, 20]);
});

test.each(['refused', 'busy', 'unauthorized'])('the failure %s is not retried', async (code) => {
  const { result } = await requestWithReplies({ status: 'failed', code });

  expect(result).toEqual({ status: 'failed', code });
});
