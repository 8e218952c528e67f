import { render, screen } from '@testing-library/react-native';
import {
  buildDefinition,
  buildFormResponse,
  buildOptions,
  buildQuestion,
} from '../../../../../domain/test/builders';
import { ThemeProvider } from '../../../ui';
import { AnswerList } from './AnswerList';

function renderAnswerList(question, response) {
  const definition = buildDefinition({ questions: [buildQuestion(question)] });
  return render(
    <ThemeProvider appearance="light">
      <AnswerList definition={definition} response={buildFormResponse(response)} />
    </ThemeProvider>,
  );
}

test.each([
  [{ type: 'number' }, 0, /Question0/],
  [{ type: 'yes_no' }, false, /QuestionNo(?! answer)/],
  [{ type: 'date' }, '1990-03-01', /Question1 March 1990/],
  [{ type: 'rating' }, 4, /Question4 of 5/],
  [{ type: 'nps' }, 0, /Question0 out of 10/],
  [{ type: 'consent', body: 'I accept the rules.' }, true, /I accept the rules\..*Agreed/],
  [{ type: 'consent', body: 'I accept the rules.' }, undefined, /I accept the rules\.Not agreed/],
  [{ type: 'statement', body: 'Mind the step.' }, undefined, /QuestionMind the step\./],
  [
    { type: 'multi_choice', options: buildOptions('Tea'), allowOther: true },
    { optionIds: ['tea', 'other'], otherText: 'Mate' },
    /Question.*Tea.*Other: Mate/,
  ],
])('it shows %j answered with %j', async (question, value, expectedText) => {
  await renderAnswerList(question, { values: value === undefined ? {} : { question: value } });

  expect(screen.root).toHaveTextContent(expectedText);
});

test('a partial response without answers says that they were not kept', async () => {
  await renderAnswerList({}, { status: 'partial' });

  expect(screen.getByText('The answers weren’t kept')).toBeOnTheScreen();
});
