import { expect, test } from 'vitest';
import { buildFormResponse, buildQuestion } from '../../test/builders';
import { findSearchMatch } from './findSearchMatch';
import { ANSWERED_METRIC } from './listCounterKeys';
import { parseSearchTerms } from './parseSearchTerms';
import { buildSummaryOptions, summarizeResponse } from './summarizeResponse';

const questions = [
  buildQuestion({ id: 'rating', type: 'rating' }),
  buildQuestion({ id: 'email', type: 'email' }),
  buildQuestion({ id: 'name' }),
  buildQuestion({ id: 'company' }),
];
const values = { rating: 4, email: 'ada@example.com', name: 'Ada', company: 'Acme' };

test('the title is the first text answer, and the subtitle holds two other answers', () => {
  const summary = summarizeResponse(questions, buildFormResponse({ values }));

  expect(summary).toEqual({ title: 'Ada', subtitle: '4 of 5 stars · Acme' });
});

test.each([
  [{ rating: 4, email: 'ada@example.com' }, 'ada@example.com'],
  [{ rating: 4 }, '4 of 5 stars'],
  [{}, 'No answers'],
])('without a text answer, the title of %j is %s', (otherValues, expectedTitle) => {
  const { title } = summarizeResponse(questions, buildFormResponse({ values: otherValues }));

  expect(title).toBe(expectedTitle);
});

test('the subtitle is the answer that matches the search', () => {
  const summary = summarizeResponse(
    questions,
    buildFormResponse({ values }),
    buildSummaryOptions({ searchText: 'example' }),
  );

  expect(summary.subtitle).toBe('ada@example.com');
});

test('in a list of those who answered a question, the subtitle is that answer', () => {
  const options = buildSummaryOptions({
    counter: { questionId: 'company', metrics: [ANSWERED_METRIC] },
  });

  const summary = summarizeResponse(questions, buildFormResponse({ values }), options);

  expect(summary.subtitle).toBe('Acme');
});

test('the subtitle of a partial response names the question at which it stopped', () => {
  const response = buildFormResponse({ status: 'partial', dropOffQuestionId: 'email' });

  expect(summarizeResponse(questions, response).subtitle).toBe('Stopped at question 2');
});

test.each([
  ['Anna MÜLLER Ltd', 'muller', ['Anna ', 'MÜLLER', ' Ltd']],
  ['Große Straße 1', 'strasse', ['Große ', 'Straße', ' 1']],
  ['Jose\u0301 Silva', 'jose', ['', 'Jose\u0301', ' Silva']],
  ['😀 山田太郎', '田太', ['😀 山', '田太', '郎']],
  ['415 555 0132', '5550132', ['', '415 555 0132', '']],
  ['The staff were kind but the soup was cold', 'soup', ['… kind but the ', 'soup', ' was cold']],
])('the match in %s for %s is located in the original text', (text, query, expectedParts) => {
  const { prefix, match, suffix } = findSearchMatch(text, parseSearchTerms(query));

  expect([prefix, match, suffix]).toEqual(expectedParts);
});
