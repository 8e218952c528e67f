import { expect, test } from 'vitest';
import {
  buildDefinition,
  buildFormResponse,
  buildOptions,
  buildQuestion,
} from '../../../test/builders';
import { buildResponseHtml } from './buildResponseHtml';

const MARKUP = '"><script>alert(1)</script>';

function renderDocument({ question, definition, response, ...overrides } = {}) {
  return buildResponseHtml({
    definition: buildDefinition({ questions: [buildQuestion(question)], ...definition }),
    response: buildFormResponse(response),
    versionName: '1',
    settings: { businessName: '', logoPath: null },
    imageUris: new Map(),
    translateControl: (key) => `control:${key}`,
    translateSourceControl: (key) => `control:${key}`,
    ...overrides,
  });
}

test('every text from the admin or the respondent is escaped', () => {
  const texts = { label: MARKUP, help: MARKUP, sectionTitle: MARKUP };
  const questions = [
    buildQuestion({ id: 'short', ...texts }),
    buildQuestion({ id: 'long', type: 'long_text' }),
    buildQuestion({
      id: 'choice',
      type: 'multi_choice',
      allowOther: true,
      options: [{ id: 'a', label: MARKUP }],
    }),
    buildQuestion({ id: 'rating', type: 'rating', minLabel: MARKUP, maxLabel: MARKUP }),
    buildQuestion({ id: 'consent', type: 'consent', body: MARKUP, ...texts }),
  ];
  const choice = { optionIds: ['a', 'other'], otherText: MARKUP };
  const values = { short: MARKUP, long: MARKUP.repeat(20), choice, rating: 1, consent: true };

  const html = renderDocument({
    definition: { title: MARKUP, description: MARKUP, questions },
    response: { deviceName: MARKUP, values },
    versionName: MARKUP,
    settings: { businessName: MARKUP, logoPath: null },
  });

  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;script&gt;');
});

test('a consent text of 20,000 characters is complete', () => {
  const body = 'abcdefghi.'.repeat(2_000);

  const html = renderDocument({
    question: { type: 'consent', body },
    response: { values: { question: true } },
  });

  expect(html).toContain(body);
});

test('a skipped consent reads "Not agreed"', () => {
  const html = renderDocument({ question: { type: 'consent', body: 'Terms' } });

  expect(html).toContain('Not agreed');
  expect(html).not.toContain('control:agree');
});

test('the text of a consent after the drop-off is omitted', () => {
  const questions = [
    buildQuestion(),
    buildQuestion({ id: 'consent', type: 'consent', body: 'Terms' }),
  ];
  const response = {
    status: 'partial',
    dropOffQuestionId: 'question',
    values: { question: 'Ada' },
  };

  const html = renderDocument({ definition: { questions }, response });

  expect(html).toContain('Not reached');
  expect(html).not.toContain('Terms');
});

test('a question that a condition hid is omitted', () => {
  const condition = { questionId: 'question', operator: 'equals', value: 'yes' };
  const questions = [
    buildQuestion({ type: 'yes_no' }),
    buildQuestion({ id: 'details', label: 'Which allergies?', condition }),
  ];

  const html = renderDocument({
    definition: { questions },
    response: { values: { question: false } },
  });

  expect(html).not.toContain('Which allergies?');
});

test('a translated option is followed by its source text', () => {
  const html = renderDocument({
    question: { type: 'single_choice', options: buildOptions('Tea') },
    definition: { translations: { zh: { 'tea.option': { text: '茶', sourceText: 'Tea' } } } },
    response: { language: 'zh', values: { question: { optionIds: ['tea'] } } },
  });

  expect(html).toMatch(/茶.*Tea/);
});

test('an Arabic response names its language and reads from right to left', () => {
  const html = renderDocument({ response: { language: 'ar' } });

  expect(html).toContain('Arabic · العربية');
  expect(html).toContain('<main lang="ar" dir="rtl">');
});

test('the time uses the offset at capture', () => {
  const response = { submittedAt: Date.parse('2027-03-10T15:30:00Z'), utcOffsetMinutes: 540 };

  expect(renderDocument({ response })).toContain('11 March 2027, 00:30:00 (UTC+09:00)');
});

test('the logo is embedded', () => {
  const html = renderDocument({
    settings: { businessName: '', logoPath: 'attachments/logo.png' },
    imageUris: new Map([['attachments/logo.png', 'data:image/png;base64,AAAA']]),
  });

  expect(html).toContain('alt="logo" src="data:image/png;base64,AAAA"');
});
