import { buildResponse } from '@form-kiosk/domain';
import fc from 'fast-check';
import {
  buildDefinition,
  buildPendingResponse,
  buildQuestion,
  buildTextInput,
} from '../../../../domain/test/builders';
import { AnswerSession } from './AnswerSession';

function createSession(questions = [buildQuestion({ id: 'name' })]) {
  const definition = buildDefinition({ questions });
  return new AnswerSession({ definition, deviceLocale: 'en-US', hasWelcomePage: false });
}

test('a submit during a pending submit stores nothing', async () => {
  const session = createSession();
  const storedNames = [];

  await Promise.all([
    session.submit(async () => storedNames.push('first')),
    session.submit(async () => storedNames.push('second')),
  ]);

  expect(storedNames).toEqual(['first']);
});

test('a submit that resolves after a reset does not thank the next respondent', async () => {
  const session = createSession();

  await session.submit(async () => session.reset());

  expect(session.state.page).toBe('question');
});

test('inputs cannot change during a pending submit', async () => {
  const session = createSession();

  await session.submit(async () => session.setInput('name', buildTextInput('Ada')));

  expect(session.state.inputs).toEqual({});
});

test('a cleared input leaves no key', () => {
  const session = createSession();
  session.setInput('name', buildTextInput('Ada'));

  session.setInput('name', undefined);

  expect(Object.keys(session.state.inputs)).toEqual([]);
});

describe('for any sequence of answers, Back and Next', () => {
  const PROPERTY_OPTIONS = { seed: 20270309, numRuns: 250 };
  const VALID_TEXTS = ['1', '2'];

  const questionsArbitrary = fc
    .array(
      fc.record({
        required: fc.boolean(),
        sourceIndex: fc.option(fc.nat(), { freq: 3 }),
        operator: fc.constantFrom('equals', 'not_equals', 'answered', 'not_answered'),
      }),
      { minLength: 2, maxLength: 8 },
    )
    .map((records) =>
      records.map(({ required, sourceIndex, operator }, index) => {
        const hasCondition = index > 0 && sourceIndex !== null;
        const condition = hasCondition
          ? { questionId: `q${sourceIndex % index}`, operator, value: 1 }
          : undefined;
        return buildQuestion({ id: `q${index}`, type: 'number', required, condition });
      }),
    );
  const actionsArbitrary = fc.array(
    fc.constantFrom('next', 'next', 'back', '', 'invalid', ...VALID_TEXTS),
    { minLength: 20, maxLength: 60 },
  );

  /** An independent model of visibility. `texts` maps question ids to the last typed text. */
  function isVisible({ condition }, questions, texts) {
    if (condition === undefined) {
      return true;
    }
    const source = questions.find(({ id }) => id === condition.questionId);
    const text = texts[source.id];
    const isAnswered = VALID_TEXTS.includes(text);
    const results = {
      equals: text === '1',
      not_equals: text === '2',
      answered: isAnswered,
      not_answered: !isAnswered,
    };
    return results[condition.operator] && isVisible(source, questions, texts);
  }

  /** After each action, yields the response that a submit or an idle reset would store. */
  function* runActions(questions, actions) {
    const session = createSession(questions);
    const texts = {};
    for (const action of actions) {
      let status = 'partial';
      if (action === 'next') {
        status = session.goNext() === 'complete' ? 'complete' : 'partial';
      } else if (action === 'back') {
        session.goBack();
      } else {
        texts[session.state.currentQuestionId] = action;
        session.setInput(session.state.currentQuestionId, buildTextInput(action));
      }
      const pendingResponse = buildPendingResponse(session.getPendingFields());
      const { answers } = buildResponse({
        pendingResponse,
        questions,
        status,
        deviceName: 'Tablet',
      });
      const visibleQuestions = questions.filter((question) =>
        isVisible(question, questions, texts),
      );
      const currentIndex = visibleQuestions.findIndex(
        ({ id }) => id === pendingResponse.currentQuestionId,
      );
      yield {
        texts,
        visibleQuestions,
        passedQuestions:
          status === 'complete' ? visibleQuestions : visibleQuestions.slice(0, currentIndex),
        storedIds: answers.map(({ questionId }) => questionId),
      };
    }
  }

  test('exactly the valid answers to visible questions are stored', () => {
    const property = fc.property(questionsArbitrary, actionsArbitrary, (questions, actions) => {
      for (const { texts, visibleQuestions, storedIds } of runActions(questions, actions)) {
        const expectedIds = visibleQuestions
          .map(({ id }) => id)
          .filter((id) => VALID_TEXTS.includes(texts[id]));
        expect(storedIds).toEqual(expectedIds);
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('no visible required question is passed without an answer', () => {
    const property = fc.property(questionsArbitrary, actionsArbitrary, (questions, actions) => {
      for (const { passedQuestions, storedIds } of runActions(questions, actions)) {
        expect(
          passedQuestions.filter(({ id, required }) => required && !storedIds.includes(id)),
        ).toEqual([]);
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
