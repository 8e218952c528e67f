import { expect, test } from 'vitest';
import { listContents, parseLines } from '../../../test/questionText';

test.each([
  ['letters after tabs', 'Which drink?\n\ta.\tGreen tea\n\tb.\tCoffee'],
  ['Symbol-font bullets', 'Which drink?\n\uF0B7\tGreen tea\n\uF0B7\tCoffee'],
  ['second-level bullets', 'Which drink?\no\tGreen tea\no\tCoffee'],
  ['numbers without an indent', 'Which drink?\n1. Green tea\n2. Coffee'],
  ['an indent alone', 'Which drink?\n    Green tea\n    Coffee'],
  ['no markers', 'Which drink?\nGreen tea\nCoffee'],
  ['one box a line', 'Which drink?\n[ ] Green tea\n[ ] Coffee'],
  ['a row of boxes', 'Which drink?\n( ) Green tea ( ) Coffee'],
  ['boxes after the label', 'Which drink? ☐ Green tea ☐ Coffee'],
  ['boxes after each option', 'Which drink? Green tea ☐ Coffee ☐'],
  ['letters on one line', 'Which drink? (a) Green tea (b) Coffee'],
  ['a row of boxes after each option', 'Which drink?\nGreen tea ☐ Coffee ☐'],
  ['one box after each line', 'Which drink?\nGreen tea ☐\nCoffee ☐'],
  ['a leader before the boxes', 'Which drink? ...... Green tea ☐ Coffee ☐'],
  ['blanks to tick', 'Which drink? ___Green tea ___Coffee'],
  ['circled numbers on one line', 'Which drink?\n①Green tea ②Coffee'],
  ['full-width numbers on one line', 'Which drink?\n１．Green tea ２．Coffee'],
  ['letters before hyphens', 'Which drink?\na- Green tea\nb- Coffee'],
  ['arrows', 'Which drink?\n-> Green tea\n-> Coffee'],
  ['an indent of one space', 'Which drink?\n Green tea\n Coffee'],
  ['codes after leaders', 'Which drink?\nGreen tea ...... 1\nCoffee ......... 2'],
  ['codes in parentheses', 'Which drink?\no\tGreen tea  (1)\no\tCoffee  (2)'],
  ['sentence punctuation', 'Which drink?\na) Green tea;\nb) Coffee.'],
  ['an instruction', 'Which drink?\nPlease tick one box only\nGreen tea\nCoffee'],
  ['a drop-down placeholder', 'Which drink?\n-- Select --\nGreen tea\nCoffee'],
  ['screen reader notes', 'Which drink?\nRequired to answer. Single choice.\nGreen tea\nCoffee'],
  ['typed radio buttons', 'Which drink? O Green tea   O Coffee'],
  ['parentheses', 'Which drink? (Green tea, Coffee)'],
  ['slashes', 'Which drink? Green tea / Coffee'],
  ['a row of slashes', 'Which drink?\nGreen tea / Coffee'],
  ['an options line', 'Which drink?\nOptions: Green tea, Coffee'],
  ['a typed O on each line', 'Which drink?\nO Green tea\nO Coffee'],
  ['an underscore on each line', 'Which drink?\n_ Green tea\n_ Coffee'],
  ['typed radio buttons without gaps', 'Which drink? O Green tea O Coffee'],
  ['letters without punctuation', 'Which drink?\na Green tea\nb Coffee'],
  ['settings', 'Which drink?\nType: Dropdown\nRequired: No\nOptions:\n- Green tea\n- Coffee'],
  ['a bulleted setting', 'Which drink?\n- Type: Multiple choice\n- Green tea\n- Coffee'],
  ['a Markdown task list', '**Which drink?**\n   - [ ] Green tea\n   - [ ] Coffee'],
])('reads options written with %s', (_style, questionText) => {
  const form = parseLines('1. Name', `2. ${questionText}`, '3. Comments');

  expect(listContents(form)).toEqual([
    ['Name'],
    ['Which drink?', 'Green tea', 'Coffee'],
    ['Comments'],
  ]);
});

test.each([
  'Race / ethnicity',
  'Address (street, city, zip)',
  'Links (e.g. blog, portfolio)',
  'Signature (parent/guardian)',
  'Upload your ticket (scan or screenshot)',
  'Describe the bag (size, colour, brand)',
])('finds no options in "%s"', (label) => {
  expect(listContents(parseLines('1. Name', `2. ${label}`))).toEqual([['Name'], [label]]);
});

test('tells option 3 from question 3 without an indent', () => {
  const form = parseLines('1. Name', '2. Colour', '1. Red', '2. Green', '3. Blue', '3. Town');

  expect(listContents(form)).toEqual([['Name'], ['Colour', 'Red', 'Green', 'Blue'], ['Town']]);
});

test('keeps a list in parentheses inside its option', () => {
  const form = parseLines('How do you travel?', '- Transit (bus, train)', '- Car');

  expect(form.questions[0].options).toEqual(['Transit (bus, train)', 'Car']);
});

test('keeps a list in the label of a question that has options below it', () => {
  const form = parseLines('Do you commute (car, bus)?', '- Daily', '- Never');

  expect(listContents(form)).toEqual([['Do you commute (car, bus)?', 'Daily', 'Never']]);
});

test('reads field names as options of a question on how to make contact', () => {
  const form = parseLines('Contact me by', '- Email', '- Phone');

  expect(listContents(form)).toEqual([['Contact me by', 'Email', 'Phone']]);
});

test('gives each row of a grid the column headings', () => {
  const form = parseLines('\tPoor\tGood', 'Food\t☐\t☐', 'Service\t☐\t☐');

  expect(listContents(form)).toEqual([
    ['Food', 'Poor', 'Good'],
    ['Service', 'Poor', 'Good'],
  ]);
});

test('reads a follow-up below the options as a question', () => {
  const form = parseLines('1. Do you drive?', '  a) Yes', '  b) No', '  Which car? ____');

  expect(listContents(form)).toEqual([['Do you drive?', 'Yes', 'No'], ['Which car?']]);
});

test.each([
  ['性别\nA.男 B.女', ['性别', '男', '女']],
  ['年龄\nA、18岁以下 B、18岁以上', ['年龄', '18岁以下', '18岁以上']],
  ['Food? Good - Fair - Poor', ['Food?', 'Good', 'Fair', 'Poor']],
  ['Signed ______ (Parent/Guardian)', ['Signed (Parent/Guardian)']],
])('reads %j as %j', (text, expected) => {
  expect(listContents(parseLines('1. Name', `2. ${text}`))).toEqual([['Name'], expected]);
});

test('reads unmarked options in a form that marks its other options', () => {
  const form = parseLines('1. Member? ☐ Yes ☐ No', '2. Which team?', 'Red', 'Blue');

  expect(form.questions[1].options).toEqual(['Red', 'Blue']);
});

test('keeps the label of a yes/no row below a question', () => {
  const form = parseLines('Name: ____', 'Have you had any of these?', 'Asthma Yes ☐ No ☐');

  expect(listContents(form)).toContainEqual(['Asthma', 'Yes', 'No']);
});

test.each(['If yes, which?', 'Which?'])('reads %j after the last option as a question', (label) => {
  const form = parseLines(`Pets? ☐ Yes ☐ No ${label} ____`);

  expect(listContents(form)).toEqual([['Pets?', 'Yes', 'No'], [label]]);
});

test.each([
  ['Sex: Male Female', ['Sex', 'Male', 'Female']],
  ['Insured? Yes No N/A', ['Insured?', 'Yes', 'No', 'N/A']],
  ['Food?\nVery Good Fair Poor', ['Food?', 'Very Good', 'Fair', 'Poor']],
])('reads the familiar options of %j without separators', (text, expected) => {
  expect(listContents(parseLines('1. Name', `2. ${text}`))).toEqual([['Name'], expected]);
});

test.each(['Bus/tram', 'Car, as a passenger'])(
  'keeps the first indented option %j whole',
  (option) => {
    const form = parseLines('1. How do you travel?', `    ${option}`, '    Bicycle');

    expect(form.questions[0].options).toEqual([option, 'Bicycle']);
  },
);

test('reads lower-case options after a typed o', () => {
  const form = parseLines('1. Drink', 'o tea', 'o coffee');

  expect(listContents(form)).toEqual([['Drink', 'tea', 'coffee']]);
});

test('keeps options that each have a long list in parentheses', () => {
  const options = ['Fruit (Apple, Pear, Plum, Fig)', 'Nuts (Pecan, Almond, Cashew, Hazel)'];

  const form = parseLines('Which snack?', ...options.map((option) => `- ${option}`));

  expect(form.questions[0].options).toEqual(options);
});

test('keeps "Other, specify" whole in a list with commas', () => {
  const form = parseLines('1. Drink (Tea, Coffee, Other, specify)');

  expect(form.questions[0].options).toEqual(['Tea', 'Coffee', 'Other, specify']);
});

test('keeps a list with commas in the label if the form marks its options', () => {
  const form = parseLines('1. Vehicle (make, model)', '2. Fuel', 'a) Petrol', 'b) Diesel');

  expect(listContents(form)).toEqual([['Vehicle (make, model)'], ['Fuel', 'Petrol', 'Diesel']]);
});

test('keeps a list with commas in the label if a blank follows it', () => {
  const form = parseLines('Vehicle (Make, Model): ____');

  expect(listContents(form)).toEqual([['Vehicle (Make, Model)']]);
});

test('reads an unmarked phrase after Yes and No as an option in a form without headings', () => {
  const form = parseLines('1. Do you drive?', 'Yes', 'No', 'Only at work', '2. Town');

  expect(form.questions[0].options).toEqual(['Yes', 'No', 'Only at work']);
});

test('reads an unmarked phrase after Yes and No as a heading in a form with headings', () => {
  const form = parseLines(
    'Survey',
    'Travel',
    '1. Do you drive?',
    'Yes',
    'No',
    'Final thoughts',
    '2. Comments',
  );

  expect(form.questions[1].sectionTitle).toBe('Final thoughts');
});

test('reads unmarked weekdays as options', () => {
  const form = parseLines('Name', 'Shift', 'Monday', 'Friday', 'Employer');

  expect(listContents(form)).toEqual([['Name'], ['Shift', 'Monday', 'Friday'], ['Employer']]);
});

test('does not join long indented options in wrapped text', () => {
  const options = ['The ticket machine did not accept my bank card', 'Nobody was at the desk'];

  const form = parseLines(
    '1. What went wrong when you last tried to buy a',
    '   ticket?',
    ...options.map((option) => `   ${option}`),
  );

  expect(form.questions[0].options).toEqual(options);
});

test('reads boxes that each have a blank as options', () => {
  const form = parseLines('Name ____', 'Reported to', '☐ Manager ____', '☐ Police ____');

  expect(listContents(form)).toEqual([['Name'], ['Reported to', 'Manager', 'Police']]);
});

test('splits two yes/no questions that share a line', () => {
  const form = parseLines('Any pets? ☐ Yes ☐ No Any children? ☐ Yes ☐ No');

  expect(form.questions.map((question) => question.label)).toEqual(['Any pets?', 'Any children?']);
});

test('reads field names as options if their style marks other options', () => {
  const form = parseLines('Remote?', '- Yes', '- No', 'Accounts', '- Email', '- Phone');

  expect(listContents(form)).toContainEqual(['Accounts', 'Email', 'Phone']);
});
