import { MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import fc from 'fast-check';
import {
  buildDefinition,
  buildFormResponse,
  buildOptions,
  buildQuestion,
  TEST_TIME,
} from '../../../domain/test/builders';
import { seedForm } from '../../dev/sampleData/seedForm';
import { createTestServices } from '../../test/createTestServices';
import { deleteResponses } from '../storage/deleteResponses';
import { saveResponse } from './saveResponse';

const definition = buildDefinition({
  questions: [
    buildQuestion({ id: 'name' }),
    buildQuestion({ id: 'rating', type: 'rating' }),
    buildQuestion({ id: 'choice', type: 'multi_choice', options: buildOptions('A', 'B') }),
  ],
});

const QUESTION_RECOUNT = `
  select version_id, local_date, question_id, metric, count(*) from responses join (
    select response_id, question_id, ':answered' as metric from answers
    union all select response_id, question_id, value from answers where question_id = 'rating'
    union all select response_id, question_id, selection.value
      from answers, json_each(answers.value, '$.optionIds') as selection
    union all select id, drop_off_question_id, ':drop_off' from responses where status = 'partial'
  ) on response_id = id group by 1, 2, 3, 4`;

const idArbitrary = fc.nat(8).map((index) => `response-${index}`);
const responseArbitrary = fc
  .record({
    id: idArbitrary,
    status: fc.constantFrom('complete', 'partial'),
    submittedAt: fc.integer({ min: TEST_TIME, max: TEST_TIME + MILLISECONDS_PER_DAY }),
    utcOffsetMinutes: fc.constantFrom(-480, 0, 540),
    values: fc.record(
      {
        name: fc.constant('Ada'),
        rating: fc.integer({ min: 1, max: 5 }),
        choice: fc.record(
          { optionIds: fc.subarray(['a', 'b'], { minLength: 1 }) },
          { noNullPrototype: true },
        ),
      },
      { requiredKeys: [] },
    ),
  })
  .map((fields) => ({
    ...fields,
    dropOffQuestionId: fields.status === 'partial' ? 'choice' : null,
  }));
const stepArbitrary = fc.record({
  response: responseArbitrary,
  deletedIds: fc.array(idArbitrary, { maxLength: 2 }),
});

test('after any saves and deletions, the counters equal a recount', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
    async (steps) => {
      const services = await createTestServices();
      const ids = await seedForm(services, { definition });
      const selectRows = (query) =>
        services.connection.sqliteDatabase.selectArrays(`${query} order by 1, 2, 3, 4`);

      for (const { response, deletedIds } of steps) {
        await saveResponse(services.database, buildFormResponse({ ...ids, ...response }));
        await deleteResponses(services, deletedIds);
      }

      expect(
        selectRows(
          'select version_id, local_date, question_id, metric, count from question_counts',
        ),
      ).toEqual(selectRows(QUESTION_RECOUNT));
      expect(
        selectRows('select version_id, local_date, status, count from response_counts'),
      ).toEqual(
        selectRows(
          'select version_id, local_date, status, count(*) from responses group by 1, 2, 3',
        ),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
