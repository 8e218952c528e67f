import {
  ANSWERED_METRIC,
  DROP_OFF_METRIC,
  getTotalCount,
  MILLISECONDS_PER_DAY,
} from '@form-kiosk/domain';
import { range, sumBy } from 'es-toolkit';
import {
  buildDefinition,
  buildOptions,
  buildQuestion,
  TEST_TIME,
} from '../../../domain/test/builders';
import { generateResponses } from '../../dev/sampleData/generateResponses';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createTestServices } from '../../test/createTestServices';
import { deleteResponses } from '../storage/deleteResponses';
import { getAnalytics } from './analytics';
import { countResponsesByDate, getResponsePage, listMatchingResponseIds } from './responseSearch';

const TODAY = '2027-03-09';

const definition = buildDefinition({
  questions: [
    buildQuestion({ id: 'name' }),
    buildQuestion({ id: 'phone', type: 'phone' }),
    buildQuestion({ id: 'birth', type: 'date' }),
    buildQuestion({ id: 'size', type: 'number' }),
    buildQuestion({ id: 'wifi', type: 'yes_no' }),
    buildQuestion({ id: 'score', type: 'nps' }),
    buildQuestion({
      id: 'drinks',
      type: 'multi_choice',
      options: buildOptions('Tea', 'Teapot', 'Coffee'),
      allowOther: true,
    }),
  ],
});

async function seedResponses(responses) {
  const services = await createTestServices();
  return { ...services, ...(await seedForm(services, { definition, responses })) };
}

async function listAllResponses(database, query, cursor) {
  const { responses, nextCursor } = await getResponsePage(database, query, cursor);
  return nextCursor
    ? [...responses, ...(await listAllResponses(database, query, nextCursor))]
    : responses;
}

async function countMatches(database, query) {
  return sumBy(await countResponsesByDate(database, query), ({ count }) => count);
}

async function isMatch(values, searchText) {
  const { database, formId } = await seedResponses([{ values }]);
  return (await listAllResponses(database, { formId, searchText })).length === 1;
}

/** Returns the count of every bar, and the number of responses that its drill-down lists. */
async function listBarCounts(database, formId) {
  const { questions, dropOffSteps } = await getAnalytics(database, { formId }, TODAY);
  const bars = questions.flatMap(({ question, versionIds, answerCount, categories }, index) =>
    [
      ...categories,
      { key: ANSWERED_METRIC, count: answerCount },
      { key: DROP_OFF_METRIC, count: dropOffSteps[index].dropOffCount },
    ].map(({ key, count }) => ({
      count,
      counter: { questionId: question.id, versionIds, metrics: [key] },
    })),
  );
  const lists = await Promise.all(
    bars.map(({ counter }) => listAllResponses(database, { formId, counter })),
  );
  return {
    barCounts: bars.map(({ count }) => count),
    listedCounts: lists.map(({ length }) => length),
  };
}

test.each([
  ['müller', { name: 'MÜLLER' }],
  ['jose', { name: 'José' }],
  ['_', { name: 'ada_l' }],
  ['100%', { name: '100% sure' }],
  ['\\', { name: 'a\\b' }],
  ["o'neil", { name: 'O’Neil' }],
  ['山田', { name: '山田太郎' }],
  ['  tea  ADA ', { name: 'Ada', drinks: { optionIds: ['tea'] } }],
  ['kombucha', { drinks: { optionIds: ['other'], otherText: 'Kombucha' } }],
  ['4155550132', { phone: '415 555 0132' }],
  ['(415) 555-0132', { phone: '4155550132' }],
  ['+1 41.55.55', { phone: '+1 415 555 0132' }],
  ['٤١٥٥٥٥', { phone: '415 555 0132' }],
  ['4155550132', { name: 'Call (415) 555-0132 after 5' }],
  ['1 March 1990', { birth: '1990-03-01' }],
  ['01/03/1990', { birth: '1990-03-01' }],
])('the search %s finds %j', async (searchText, values) => {
  expect(await isMatch(values, searchText)).toBe(true);
});

test.each([
  ['_', { name: 'Ada' }],
  ['%', { name: 'Ada' }],
  ['ada bruno', { name: 'Ada' }],
  ['37.5', { size: 375 }],
  ['-18', { size: 18 }],
])('the search %s does not find %j', async (searchText, values) => {
  expect(await isMatch(values, searchText)).toBe(false);
});

test('pages hold each response once, newest first, also when times are equal', async () => {
  const seeds = range(100).map((index) => ({
    id: `response-${1000 + index}`,
    submittedAt: TEST_TIME + Math.floor(index / 30) * MILLISECONDS_PER_DAY,
    values: {},
  }));
  const { database, formId } = await seedResponses(seeds);

  const responses = await listAllResponses(database, { formId });

  expect(responses.map(({ id }) => id)).toEqual(seeds.map(({ id }) => id).reverse());
});

test('a date range uses the local date at capture', async () => {
  const submittedAt = Date.parse('2027-03-10T15:30:00Z');
  const { database, formId } = await seedResponses([
    { id: 'tokyo', submittedAt, utcOffsetMinutes: 540, values: {} },
    { id: 'london', submittedAt, utcOffsetMinutes: 0, values: {} },
  ]);

  const query = { formId, startDate: '2027-03-11', endDate: '2027-03-11' };

  expect(await listMatchingResponseIds(database, query)).toEqual(['tokyo']);
});

test('the list, its count and analytics agree on a filter that matches 553 responses', async () => {
  const buildSeeds = (count, dayOffset) =>
    range(count).map(() => ({
      submittedAt: TEST_TIME + dayOffset * MILLISECONDS_PER_DAY,
      values: {},
    }));
  const services = await seedResponses(
    [buildSeeds(7, -2), buildSeeds(500, -1), buildSeeds(53, 0), buildSeeds(9, 1)].flat(),
  );
  const { database, formId, versionId } = services;
  await seedForm(services, { formId, definition, responses: buildSeeds(11, 0) });
  await seedForm(services, { definition, responses: buildSeeds(13, 0) });
  const filter = { formId, versionId, startDate: '2027-03-08', endDate: TODAY };

  const counts = [
    (await listAllResponses(database, filter)).length,
    await countMatches(database, filter),
    getTotalCount((await getAnalytics(database, filter, TODAY)).totals),
  ];

  expect(counts).toEqual([553, 553, 553]);
});

test.each([
  { status: 'partial' },
  { searchText: 'ada' },
  { status: 'complete', searchText: 'tea' },
])('the count for %j equals the length of its list', async (criteria) => {
  const { database, formId } = await seedResponses(generateResponses(definition, 60, TEST_TIME));
  const query = { formId, ...criteria };

  expect(await listAllResponses(database, query)).toHaveLength(await countMatches(database, query));
});

test('every bar lists as many responses as it counts', async () => {
  const { database, formId } = await seedResponses(generateResponses(definition, 120, TEST_TIME));

  const { barCounts, listedCounts } = await listBarCounts(database, formId);

  expect(listedCounts).toEqual(barCounts);
});

test('after the matches of a search are deleted, every bar still lists its count', async () => {
  const services = await seedResponses(generateResponses(definition, 120, TEST_TIME));
  const { database, formId } = services;

  await deleteResponses(
    services,
    await listMatchingResponseIds(database, { formId, searchText: 'tea' }),
  );

  const { barCounts, listedCounts } = await listBarCounts(database, formId);
  expect(listedCounts).toEqual(barCounts);
});

test('analytics count the responses of all languages together', async () => {
  const seeds = ['en', 'de', 'ar'].map((language) => ({ language, values: { wifi: true } }));
  const { database, formId } = await seedResponses(seeds);

  const { questions } = await getAnalytics(database, { formId }, TODAY);

  const { categories } = questions.find(({ question }) => question.id === 'wifi');
  expect(categories.map(({ count }) => count)).toEqual([3, 0]);
});
