import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { parseQuestionText } from './parseQuestionText';

function parseLines(...lines) {
  return parseQuestionText(lines.join('\n'));
}

/** Returns `[label, ...options]` for each question. */
function listContents({ questions }) {
  return questions.map(({ label, options = [] }) => [label, ...options]);
}

describe('options', () => {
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
    ['typed radio buttons', 'Which drink? O Green tea   O Coffee'],
    ['parentheses', 'Which drink? (Green tea, Coffee)'],
    ['slashes', 'Which drink? Green tea / Coffee'],
    ['a row of slashes', 'Which drink?\nGreen tea / Coffee'],
    ['an options line', 'Which drink?\nOptions: Green tea, Coffee'],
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
});

describe('layout', () => {
  test('splits a line that has several blanks', () => {
    const form = parseLines('Name: ______ Born: __/__/____   Sex: ☐ M ☐ F   Weight: ___ kg');

    expect(listContents(form)).toEqual([['Name'], ['Born'], ['Sex', 'M', 'F'], ['Weight (kg)']]);
  });

  test('keeps a sentence that contains a blank together', () => {
    const form = parseLines('I, ________, agree to pay for all services.');

    expect(listContents(form)).toEqual([['I, ___, agree to pay for all services.']]);
  });

  test('reads each line of an unmarked list of fields as a question', () => {
    expect(listContents(parseLines('Name', 'Company', 'Host'))).toEqual([
      ['Name'],
      ['Company'],
      ['Host'],
    ]);
  });

  test('joins a question that wraps across a page break', () => {
    const form = parseLines(
      'Travel survey',
      '1. Which of these would make you more likely to take the',
      'Page 1 of 2',
      'Travel survey',
      'Northern Line to work?',
      '2. Comments',
    );

    expect(listContents(form)).toEqual([
      ['Which of these would make you more likely to take the Northern Line to work?'],
      ['Comments'],
    ]);
  });

  test('removes the hyphen of a word that was split at the end of a line', () => {
    const form = parseLines('1. Where should we send your booking infor-', 'mation?', '2. Name');

    expect(form.questions[0].label).toBe('Where should we send your booking information?');
  });

  test('reads a form that is quoted in an email', () => {
    const form = parseLines(
      'Hi Sam,',
      'Can you put this on the tablet?',
      '> 1. Name',
      '> 2. Size',
      '>    - S',
      '>    - L',
      'Thanks,',
      'Ann',
    );

    expect(listContents(form)).toEqual([['Name'], ['Size', 'S', 'L']]);
  });

  test('reads a nested list that lost its levels', () => {
    const form = parseLines(
      '• Name',
      '• Member?',
      '• Yes',
      '• No',
      '• Which team?',
      '• Red',
      '• Blue',
    );

    expect(listContents(form)).toEqual([
      ['Name'],
      ['Member?', 'Yes', 'No'],
      ['Which team?', 'Red', 'Blue'],
    ]);
  });

  test('reads a copy of a web form', () => {
    const form = parseLines(
      'Team lunch',
      'Name',
      '*',
      'Your answer',
      'Main course',
      'Pasta',
      'Curry',
      'Submit',
    );

    expect(listContents(form)).toEqual([['Name'], ['Main course', 'Pasta', 'Curry']]);
  });

  test('reads the rows of a Markdown table', () => {
    const form = parseLines('| Question | Answer |', '|---|---|', '| Name | |', '| Size | S / L |');

    expect(listContents(form)).toEqual([['Name'], ['Size', 'S', 'L']]);
  });

  test.each([
    ['Chinese', '1、姓名：＿＿＿\n2、性别：□男 □女', [['姓名'], ['性别', '男', '女']]],
    ['Arabic', '١. الاسم\n٢. المدينة\nأ) دبي\nب) عمان', [['الاسم'], ['المدينة', 'دبي', 'عمان']]],
    ['Russian', '1) Имя\n2) Город\nа) Омск\nб) Тула', [['Имя'], ['Город', 'Омск', 'Тула']]],
  ])('keeps the structure of a form in %s', (_language, text, expected) => {
    expect(listContents(parseQuestionText(text))).toEqual(expected);
  });
});

describe('headings', () => {
  test('uses the first line as the title', () => {
    expect(parseLines('Gym sign-up', '1. Name', '2. Email').title).toBe('Gym sign-up');
  });

  test('uses the subject of an email as the title of a form without one', () => {
    const form = parseLines(
      'From: ann@example.com',
      'Subject: Fwd: Open day',
      '1. Name',
      '2. Email',
    );

    expect(form.title).toBe('Open day');
  });

  test.each([
    'Your trip',
    '## Your trip',
    'Section 2: Your trip',
    '--- Your trip ---',
    'Your trip\n=========',
  ])('starts a section at %j', (heading) => {
    const { questions } = parseLines('Survey', '1. Name', heading, '2. Destination');

    expect(questions.map((question) => question.sectionTitle)).toEqual([undefined, 'Your trip']);
  });

  test('reads numbered lines above unnumbered fields as sections', () => {
    const { questions } = parseLines('1. You', 'Name: ____', '2. Your car', 'Plate: ____');

    expect(questions.map((question) => question.sectionTitle)).toEqual(['You', 'Your car']);
  });
});

describe('lines that are not questions', () => {
  test('reports instructions and page numbers', () => {
    const form = parseLines('Survey', 'Please complete both sides.', '1. Name', 'Page 1 of 2');

    expect(form.unparsedLines).toEqual(['Please complete both sides.', 'Page 1 of 2']);
  });

  test('uses a sentence below a question as its help text', () => {
    const { questions } = parseLines('1. Name', 'As it appears on your passport.', '2. Email');

    expect(questions[0].help).toBe('As it appears on your passport.');
  });

  test('keeps a long paragraph as a statement', () => {
    const paragraph = 'Climbing carries a risk of injury. '.repeat(6).trim();

    const { questions } = parseLines('Waiver', paragraph, 'Signature: ____');

    expect(questions[0]).toMatchObject({ type: 'statement', body: paragraph });
  });

  test('reports the questions after the 200th', () => {
    const form = parseLines(...range(1, 203).map((number) => `${number}. Item ${number}?`));

    expect(form.unparsedLines).toEqual(['201. Item 201?', '202. Item 202?']);
  });
});

describe('a sentence that lists fields', () => {
  test('becomes a title and one question for each field', () => {
    const form = parseQuestionText('visitor sign-in with name, company, host and signature');

    expect(form).toEqual({
      title: 'Visitor sign-in',
      questions: [
        { type: 'short_text', label: 'Name', required: false },
        { type: 'short_text', label: 'Company', required: false },
        { type: 'short_text', label: 'Host', required: false },
        { type: 'signature', label: 'Signature', required: false },
      ],
      unparsedLines: [],
    });
  });

  test.each([
    ['name, email', [['Name'], ['Email']]],
    ['RSVP: name, meal (fish, beef or tofu)', [['Name'], ['Meal', 'fish', 'beef', 'tofu']]],
    [
      'Create a form that asks for first and last name and budget.',
      [['First and last name'], ['Budget']],
    ],
    ['A form for our gym. Ask for their name and age.', [['Name'], ['Age']]],
    ['访客登记：姓名、公司', [['姓名'], ['公司']]],
  ])('reads "%s"', (text, expected) => {
    expect(listContents(parseQuestionText(text))).toEqual(expected);
  });
});
