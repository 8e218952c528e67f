import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildDefinition, buildOptions, buildQuestion } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { pressControl, renderApp } from '../../../test/renderApp';
import { renderWithSubscription } from '../../../test/renderWithSubscription';
import { TABLET_SIZE } from '../../../test/simulateDevice';

const definition = buildDefinition({
  questions: [
    buildQuestion({ id: 'name', label: 'Name' }),
    buildQuestion({ id: 'visit', type: 'rating', label: 'Your visit' }),
  ],
});

const RESPONSES = [
  { values: { name: 'Ada', visit: 5 } },
  { values: { name: 'Bruno', visit: 2 } },
  { values: { name: 'Cleo' }, status: 'partial', dropOffQuestionId: 'visit' },
];

async function renderAnalytics({ seed = { definition, responses: RESPONSES }, ...options } = {}) {
  const services = await createTestServices();
  await seedForm(services, seed);
  const app = await renderApp({ services, ...options });
  await pressControl(/^Visitor sign-in, /);
  await pressControl('Analytics', 'tab');
  return app;
}

test('without Pro, Analytics is locked', async () => {
  await renderWithSubscription('free');
  await pressControl(/^Lobby, /);

  await pressControl('Analytics', 'tab');

  expect(await screen.findByText('Analytics is part of Pro')).toBeOnTheScreen();
});

test('a form without responses shows the empty state', async () => {
  await renderAnalytics({ seed: { definition } });

  expect(await screen.findByText('No responses yet')).toBeOnTheScreen();
});

test.each(['Total responses: 3', 'Completion rate: 66.7%'])('a tablet shows %s', async (label) => {
  await renderAnalytics({ size: TABLET_SIZE });

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('the completion rate is a dash when the filter matches nothing', async () => {
  await renderAnalytics();

  await pressControl('Dates: Any date');
  await pressControl('Yesterday', 'menuitem');

  expect(await screen.findByLabelText('Completion rate: —')).toBeOnTheScreen();
});

test('the filter carries over to Responses', async () => {
  await renderAnalytics();
  await pressControl('Dates: Any date');
  await pressControl('Last 7 days', 'menuitem');

  await pressControl('Responses', 'tab');

  expect(await screen.findByText('3 matches')).toBeOnTheScreen();
});

test('each chart has a spoken summary', async () => {
  await renderAnalytics();

  const summaries = await screen.findAllByRole('note');

  expect(summaries.map((summary) => summary.props['aria-label'])).toEqual([
    'Busiest on Tuesday 9 March. That day had 3 responses. The chart covers 3 Mar – 9 Mar 2027.',
    'Rating · 2 answers. The average is 3.5 out of 5.',
    'How many people answered each. 1 question, out of 3 responses.',
    'Question 2 loses the most people. 2 of 3 people submitted the form.',
  ]);
});

test.each([
  ['2 stars: 1, 50.0%', /^Bruno/],
  ['Your visit: 1 stopped, 2 continued', /^Cleo/],
])('the bar %s opens its response', async (barLabel, expectedText) => {
  await renderAnalytics();

  await pressControl(barLabel);

  expect(await screen.findByTestId('response-row')).toHaveTextContent(expectedText);
});

test('after a deletion behind a bar, Android Back shows the new totals', async () => {
  const { pressAndroidBack } = await renderAnalytics({ size: TABLET_SIZE, platform: 'android' });
  await pressControl('2 stars: 1, 50.0%');
  await pressControl('Delete this response');
  await pressControl('Delete response');
  await screen.findByText('No responses left');

  await pressAndroidBack();

  expect(await screen.findByLabelText('Total responses: 2')).toBeOnTheScreen();
});

test('of 200 options, the 8 most chosen are shown first', async () => {
  const options = buildOptions(...range(200).map((index) => `Store ${index}`));
  const seed = {
    definition: buildDefinition({ questions: [buildQuestion({ type: 'single_choice', options })] }),
    responses: [{ values: { question: { optionIds: ['store-150'] } } }],
  };

  await renderAnalytics({ seed });

  const bars = await screen.findAllByLabelText(/^Store \d+: /);
  expect([bars.length, bars[0].props.accessibilityLabel]).toEqual([8, 'Store 150: 1, 100.0%']);
});
