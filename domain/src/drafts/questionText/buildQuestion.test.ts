import { expect, test } from 'vitest';
import { parseQuestionText } from './parseQuestionText';

function parseQuestion(text) {
  return parseQuestionText(`1. Name\n2. ${text}`).questions[1];
}

test.each([
  ['Company', 'short_text'],
  ['Room number', 'short_text'],
  ['Any other comments?', 'long_text'],
  ['Your story\n________\n________', 'long_text'],
  ['E-mail address', 'email'],
  ['Contact [email]', 'email'],
  ['Mobile number', 'phone'],
  ['How many guests?', 'number'],
  ['Date of birth', 'date'],
  ['Arrival __/__/____', 'date'],
  ['May we email you?', 'yes_no'],
  ['Smoker ☐ Yes ☐ No', 'yes_no'],
  ['Smoker: Yes ___ No ___', 'yes_no'],
  ['Age ☐ Under 18 ☐ 18-64 ☐ 65+', 'single_choice'],
  ['Toppings ☐ Ham ☐ Egg', 'multi_choice'],
  ['Toppings (select all that apply)\n- Ham\n- Egg', 'multi_choice'],
  ['How would you rate the food?', 'rating'],
  ['How likely are you to recommend us?', 'nps'],
  ['Guardian’s signature', 'signature'],
  ['Food\nType: Linear scale', 'rating'],
  ['Photo of the damage', 'photo'],
])('%j has the type %s', (text, expectedType) => {
  expect(parseQuestion(text).type).toBe(expectedType);
});

test.each([
  'Town *',
  '*Town',
  'Town*: ____',
  'Town (required)',
  'Town (text, required)',
  'Town\n*',
  'Town\nRequired: Yes',
])('%j is required', (text) => {
  expect(parseQuestion(text)).toEqual({ type: 'short_text', label: 'Town', required: true });
});

test.each(['Town', 'Town (optional)', 'Town (not required)'])('%j is optional', (text) => {
  expect(parseQuestion(text).required).toBe(false);
});

test.each(['Food (1-7)', 'Food 1 2 3 4 5 6 7', 'Food ☆☆☆☆☆☆☆'])(
  '%j is a 7-point rating',
  (text) => {
    expect(parseQuestion(text)).toMatchObject({ type: 'rating', label: 'Food', ratingMax: 7 });
  },
);

test('the words at the ends of a printed scale become its labels', () => {
  const question = parseQuestion('Food\nPoor 1 2 3 4 5 Great');

  expect(question).toMatchObject({ minLabel: 'Poor', maxLabel: 'Great' });
});

test('an agreement that exceeds the label limit is a consent with its whole text', () => {
  const agreement = `I agree to ${'the terms and '.repeat(30)}the fees.`;

  expect(parseQuestion(agreement)).toMatchObject({ type: 'consent', body: agreement });
});

test('each box of a checklist is a yes/no question', () => {
  const { questions } = parseQuestionText('Closing checklist\n☐ Lock the door\n☐ Empty the bins');

  expect(questions.map((question) => question.type)).toEqual(['yes_no', 'yes_no']);
});
