import {
  buildDefinition,
  buildQuestion,
  buildTextInput,
} from '../../../../../domain/test/builders';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../../test/createTestServices';
import { listStoredResponses } from '../../../../test/listStoredResponses';
import { listPendingResponses } from '../../../database/pendingResponses';
import { AnswerSession } from '../../../formRenderer/session/AnswerSession';
import { KioskSession } from './KioskSession';
import { ResponseWriter } from './ResponseWriter';

const IDLE_TIMEOUT_MILLISECONDS = 30_000;
const HOUR_MILLISECONDS = 3_600_000;

const definition = buildDefinition({
  questions: [
    buildQuestion({ id: 'name', required: true }),
    buildQuestion({ id: 'email', type: 'email' }),
  ],
});

const advanceTime = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const isInsert = (statement) => statement.startsWith('insert');

async function startSession(settings = {}) {
  jest.useFakeTimers();
  const services = await createTestServices();
  const { formId, versionId } = await seedForm(services, { definition, settings });
  const answerSession = new AnswerSession({
    definition,
    deviceLocale: 'en-US',
    hasWelcomePage: false,
  });
  const responseWriter = new ResponseWriter(services);
  const session = new KioskSession({
    services,
    version: { id: versionId, formId },
    idleResetSeconds: IDLE_TIMEOUT_MILLISECONDS / 1_000,
    answerSession,
    responseWriter,
  });
  session.start();

  async function typeAnswer(questionId, text) {
    answerSession.setInput(questionId, buildTextInput(text));
    await advanceTime(0);
  }
  return { services, session, answerSession, responseWriter, typeAnswer };
}

describe('autosave', () => {
  test.each([
    ['a pause in typing', () => advanceTime(750)],
    ['Next', ({ answerSession }) => answerSession.goNext()],
    ['going to the background', ({ session }) => session.handleBackground()],
  ])('%s saves the pending response', async (_description, triggerSave) => {
    const kiosk = await startSession();
    await kiosk.typeAnswer('name', 'Ada');

    await triggerSave(kiosk);
    await advanceTime(0);

    expect(await listPendingResponses(kiosk.services.database, 'kiosk')).toMatchObject([
      { inputs: { name: buildTextInput('Ada') } },
    ]);
  });

  test('startedAt is the time of the first activity', async () => {
    const { services, typeAnswer } = await startSession();
    await advanceTime(HOUR_MILLISECONDS);
    const startedAt = services.clock.getTime();

    await typeAnswer('name', 'Ada');
    await advanceTime(750);

    expect(await listPendingResponses(services.database, 'kiosk')).toMatchObject([{ startedAt }]);
  });
});

describe('idle timeout', () => {
  test.each([
    [19_999, 0],
    [20_000, 10],
    [29_000, 1],
  ])('after %i ms, remainingWarningSeconds is %i', async (milliseconds, expected) => {
    const { session, typeAnswer } = await startSession();
    await typeAnswer('name', 'Ada');

    await advanceTime(milliseconds);

    expect(session.state.remainingWarningSeconds).toBe(expected);
  });

  test('a blank form shows no warning after a touch', async () => {
    const { session } = await startSession();
    session.recordActivity();

    await advanceTime(25_000);

    expect(session.state.remainingWarningSeconds).toBe(0);
  });

  test('a keystroke every 10 seconds prevents the reset', async () => {
    const { answerSession, typeAnswer } = await startSession();

    for (const text of ['G', 'Gr', 'Gra', 'Grac', 'Grace']) {
      await typeAnswer('name', text);
      await advanceTime(10_000);
    }

    expect(answerSession.state.respondentIndex).toBe(0);
  });

  test('the reset stores valid answers as a partial response, without invalid input', async () => {
    const { services, answerSession, typeAnswer } = await startSession();
    await typeAnswer('name', 'Ada');
    answerSession.goNext();
    await typeAnswer('email', 'ada@');

    await advanceTime(IDLE_TIMEOUT_MILLISECONDS);

    expect(await listStoredResponses(services)).toEqual([
      { status: 'partial', values: { name: 'Ada' } },
    ]);
  });

  test('the reset stores nothing for an answer of only spaces', async () => {
    const { services, typeAnswer } = await startSession();
    await typeAnswer('name', '   ');

    await advanceTime(IDLE_TIMEOUT_MILLISECONDS);

    expect(await listStoredResponses(services)).toEqual([]);
    expect(await listPendingResponses(services.database, 'kiosk')).toEqual([]);
  });

  test('without shouldKeepPartialAnswers, the partial response has no answers', async () => {
    const { services, typeAnswer } = await startSession({ shouldKeepPartialAnswers: false });
    await typeAnswer('name', 'Ada');

    await advanceTime(IDLE_TIMEOUT_MILLISECONDS);

    expect(await listStoredResponses(services)).toEqual([{ status: 'partial', values: {} }]);
  });

  test('time during which the device slept counts as idle time', async () => {
    const { services, session, answerSession, typeAnswer } = await startSession();
    await typeAnswer('name', 'Ada');

    services.clock.setTime(services.clock.getTime() + HOUR_MILLISECONDS);
    session.handleForeground();

    expect(answerSession.state.inputs).toEqual({});
  });

  test('setting the clock back does not delay the reset', async () => {
    const { services, answerSession, typeAnswer } = await startSession();
    await typeAnswer('name', 'Ada');

    services.clock.setTime(services.clock.getTime() - HOUR_MILLISECONDS);
    await advanceTime(IDLE_TIMEOUT_MILLISECONDS);

    expect(answerSession.state.inputs).toEqual({});
  });
});

describe('submission', () => {
  const COMPLETE_RESPONSE = { status: 'complete', values: { name: 'Ada' } };

  test('two submissions 50 ms apart store one complete response', async () => {
    const { services, session, answerSession, typeAnswer } = await startSession();
    await typeAnswer('name', 'Ada');
    answerSession.goNext();

    void answerSession.submit(() => session.submitAnswers());
    await advanceTime(50);
    void answerSession.submit(() => session.submitAnswers());
    await advanceTime(IDLE_TIMEOUT_MILLISECONDS);
    await session.resetForm();

    expect(await listStoredResponses(services)).toEqual([COMPLETE_RESPONSE]);
  });

  test('a submission in flight at the idle deadline stores one complete response', async () => {
    const { services, session, typeAnswer } = await startSession();
    await typeAnswer('name', 'Ada');

    void session.submitAnswers();
    jest.advanceTimersByTime(IDLE_TIMEOUT_MILLISECONDS);
    await advanceTime(0);

    expect(await listStoredResponses(services)).toEqual([COMPLETE_RESPONSE]);
  });

  test('a failed submission is retried from memory as a complete response', async () => {
    const { services, session, typeAnswer } = await startSession();
    services.connection.shouldFail = isInsert;
    await typeAnswer('name', 'Ada');
    await expect(session.submitAnswers()).rejects.toThrow();
    await advanceTime(2 * IDLE_TIMEOUT_MILLISECONDS);

    services.connection.shouldFail = () => false;
    await advanceTime(5_000);

    expect(await listStoredResponses(services)).toEqual([COMPLETE_RESPONSE]);
  });

  test('answers edited after a failed submission become a partial response', async () => {
    const { services, session, typeAnswer } = await startSession();
    services.connection.shouldFail = isInsert;
    await typeAnswer('name', 'Ada');
    await expect(session.submitAnswers()).rejects.toThrow();
    services.connection.shouldFail = () => false;

    await typeAnswer('email', 'ada@');
    await advanceTime(IDLE_TIMEOUT_MILLISECONDS);

    expect(await listStoredResponses(services)).toEqual([
      { status: 'partial', values: { name: 'Ada' } },
    ]);
  });
});
