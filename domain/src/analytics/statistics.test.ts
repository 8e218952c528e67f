import { expect, test } from 'vitest';
import { buildFormResponse, buildOptions, buildQuestion } from '../../test/builders';
import { listCounterKeys } from '../responses';
import { requireAnswer } from '../templates/defineTemplate';
import { buildDropOffSteps } from './buildDropOffSteps';
import { listQuestionStatistics } from './listQuestionStatistics';
import {
  formatAverageRating,
  formatNetPromoterScore,
  formatPercentage,
  listNpsGroups,
} from './scores';

/** Each seed is one version: its `questions`, and the overrides of each of its `responses`. */
function buildHistory(...seeds) {
  const versions = seeds.map(({ questions }, index) => ({
    id: `v${index + 1}`,
    definition: { questions },
  }));
  const counts = seeds.flatMap(({ questions, responses = [] }, index) =>
    responses
      .flatMap((response) => listCounterKeys(questions, buildFormResponse(response)))
      .map((key) => ({ ...key, versionId: versions[index].id, count: 1 })),
  );
  return [versions, counts];
}

/** Each seed is one version of a single question. An undefined answer is a skipped one. */
function listStatistics(...seeds) {
  const versionSeeds = seeds.map(({ answers = [], ...question }) => ({
    questions: [buildQuestion(question)],
    responses: answers.map((value) => ({ values: value === undefined ? {} : { question: value } })),
  }));
  return listQuestionStatistics(...buildHistory(...versionSeeds));
}

const selectOptions = (...optionIds) => ({ optionIds });
const stopAt = (dropOffQuestionId) => ({ status: 'partial', dropOffQuestionId });

test('a corrected option label keeps one row with the latest label', () => {
  const good = selectOptions('good');

  const [statistics] = listStatistics(
    {
      type: 'single_choice',
      options: [{ id: 'good', label: 'Exelent' }],
      answers: [good, good, good],
    },
    { type: 'single_choice', options: [{ id: 'good', label: 'Excellent' }], answers: [good, good] },
  );

  expect(statistics.categories).toEqual([{ key: 'good', label: 'Excellent', count: 5 }]);
});

test('a removed option is listed last, and only if it was selected', () => {
  const [statistics] = listStatistics(
    { type: 'single_choice', options: buildOptions('A', 'B', 'C'), answers: [selectOptions('a')] },
    { type: 'single_choice', options: buildOptions('C') },
  );

  expect(statistics.categories.map(({ label }) => label)).toEqual(['C', 'A']);
});

test('skipped ratings do not lower the average', () => {
  const [statistics] = listStatistics({ type: 'rating', answers: [4, undefined, undefined] });

  expect([formatAverageRating(statistics), statistics.answerCount]).toEqual(['4.0', 1]);
});

test('an average that ends in a half rounds up', () => {
  const answers = [...Array(13).fill(4), ...Array(7).fill(5)];

  const [statistics] = listStatistics({ type: 'rating', answers });

  expect(formatAverageRating(statistics)).toBe('4.4');
});

test('multiple choice percentages are of the responses that answered', () => {
  const both = selectOptions('a', 'b');

  const [{ categories, answerCount }] = listStatistics({
    type: 'multi_choice',
    options: buildOptions('A', 'B'),
    answers: [both, both, both, undefined],
  });

  expect(categories.map(({ count }) => formatPercentage(count, answerCount))).toEqual([
    '100.0%',
    '100.0%',
  ]);
});

test.each([
  [4, 5, '80.0%'],
  [2, 3, '66.7%'],
  [0, 3, '0.0%'],
  [0, 0, '—'],
])('%i of %i is %s', (count, totalCount, expectedText) => {
  expect(formatPercentage(count, totalCount)).toBe(expectedText);
});

test.each([
  [[10, 9, 9, 7, 0], '+40'],
  [[6, 8, 8], '−33'],
  [[0, 10], '0'],
  [[], '—'],
])('the Net Promoter Score of %j is %s', (answers, expectedScore) => {
  const [statistics] = listStatistics({ type: 'nps', answers });

  expect(formatNetPromoterScore(statistics)).toBe(expectedScore);
});

test('NPS groups split between 6 and 7, and between 8 and 9', () => {
  const [statistics] = listStatistics({ type: 'nps', answers: [6, 7, 8, 9, 9, 9] });

  expect(listNpsGroups(statistics).map(({ name, count }) => [name, count])).toEqual([
    ['Promoters', 3],
    ['Passives', 2],
    ['Detractors', 1],
  ]);
});

test('after a rating becomes text, the average uses only the rating', () => {
  const [, rating] = listStatistics(
    { type: 'rating', answers: [4] },
    { type: 'short_text', answers: ['1'] },
  );

  expect([formatAverageRating(rating), rating.answerCount]).toEqual(['4.0', 1]);
});

test('each scale of a rating has its own average', () => {
  const statistics = listStatistics(
    { type: 'rating', ratingMax: 5, answers: [5] },
    { type: 'rating', ratingMax: 10, answers: [8] },
  );

  expect(statistics.map(formatAverageRating)).toEqual(['8.0', '5.0']);
});

test('a removed question without answers is omitted', () => {
  const statistics = listStatistics({ id: 'removed' }, { id: 'current' });

  expect(statistics.map(({ question }) => question.id)).toEqual(['current']);
});

test('each drop-off step counts the respondents who remain after it', () => {
  const questions = ['first', 'second', 'third'].map((id) => buildQuestion({ id }));
  const responses = [stopAt('first'), stopAt('third'), stopAt('third')];

  const steps = buildDropOffSteps(...buildHistory({ questions, responses }), 10);

  expect(steps.map(({ remainingCount }) => remainingCount)).toEqual([9, 9, 7]);
});

test('a removed question keeps its drop-offs, without a number', () => {
  const history = buildHistory(
    { questions: [buildQuestion({ id: 'removed' })], responses: [stopAt('removed')] },
    { questions: [buildQuestion({ id: 'current' })] },
  );

  expect(buildDropOffSteps(...history, 1)).toMatchObject([
    { questionNumber: 1, dropOffCount: 0 },
    { questionNumber: undefined, dropOffCount: 1 },
  ]);
});

test('a question that a condition hides is not a drop-off', () => {
  const questions = [
    buildQuestion({ id: 'allergies', type: 'yes_no' }),
    buildQuestion({ id: 'details', condition: requireAnswer('allergies', 'yes') }),
    buildQuestion({ id: 'notes' }),
  ];
  const responses = [{ ...stopAt('notes'), values: { allergies: false } }];

  const steps = buildDropOffSteps(...buildHistory({ questions, responses }), 1);

  expect(steps.map(({ dropOffCount }) => dropOffCount)).toEqual([0, 0, 1]);
});
