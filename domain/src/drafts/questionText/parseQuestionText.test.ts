import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { listContents, parseLines } from '../../../test/questionText';
import { parseQuestionText } from './parseQuestionText';

describe('layout', () => {
  test.each(['A#. ', 'Frage #: ', 'Vraag #\n', '問# ', '#/ ', '#-) ', '#\uFE0F\u20E3 ', '* #. '])(
    'removes question numbers of the form %j',
    (prefix) => {
      const form = parseLines(`${prefix.replace('#', 1)}Name`, `${prefix.replace('#', 2)}Town`);

      expect(listContents(form)).toEqual([['Name'], ['Town']]);
    },
  );

  test.each(['|__|__|', '（      ）', 'Click or tap here to enter text.'])(
    'removes the blank %j',
    (blank) => {
      expect(listContents(parseLines(`Staff ID\t${blank}`))).toEqual([['Staff ID']]);
    },
  );

  test('does not read the German "Was" as the start of a yes/no question', () => {
    expect(parseLines('Was fehlt Ihnen?').questions[0].type).toBe('short_text');
  });

  test('splits a line that has several blanks', () => {
    const form = parseLines('Name: ______ Born: __/__/____   Sex: ☐ M ☐ F   Weight: ___ kg');

    expect(listContents(form)).toEqual([['Name'], ['Born'], ['Sex', 'M', 'F'], ['Weight (kg)']]);
  });

  test('splits a row of field names that each end with a colon', () => {
    const form = parseLines('Name: ____', 'Home phone: Work phone:');

    expect(listContents(form)).toEqual([['Name'], ['Home phone'], ['Work phone']]);
  });

  test('keeps the period of a label before a dotted blank', () => {
    expect(listContents(parseLines('Name the dog. ........'))).toEqual([['Name the dog.']]);
  });

  test('keeps the Portuguese article at the start of adjacent lines', () => {
    const form = parseLines('O seu nome: ____', 'O seu cargo: ____');

    expect(listContents(form)).toEqual([['O seu nome'], ['O seu cargo']]);
  });

  test('does not join a wrapped question to the full row of boxes above it', () => {
    const form = parseLines(
      'Transport: ☐ Bus ☐ Train ☐ Bicycle ☐ Car ☐ On foot',
      'What would make it easier for you to reach the site',
      'in the morning? ____',
    );

    expect(form.questions[0].options).toEqual(['Bus', 'Train', 'Bicycle', 'Car', 'On foot']);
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

  test('reads numbered lines below a lettered heading as questions', () => {
    const form = parseLines('A. Van', '1) Date', '2) Make', 'B. Load', '1) Origin', '2) Carrier');

    expect(listContents(form)).toEqual([['Date'], ['Make'], ['Origin'], ['Carrier']]);
  });

  test('removes a two-level number before a lower-case label', () => {
    const form = parseLines('1. You', '1.1 Name', '1.2 village', '1.3 Age');

    expect(listContents(form)).toEqual([['Name'], ['village'], ['Age']]);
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

  test.each(['Here is a short survey:', 'Please circle one answer for each statement.'])(
    'reports %j',
    (text) => {
      const form = parseLines('Survey', text, '1. Name', '2. Email');

      expect(form.unparsedLines).toEqual([text]);
    },
  );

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

  test('makes no question of a remark about a field', () => {
    const form = parseQuestionText('Ask for name and email. Email is required.');

    expect(listContents(form)).toEqual([['Name'], ['Email']]);
  });

  test.each([
    ['name, email', [['Name'], ['Email']]],
    ['contact form - name, email', [['Name'], ['Email']]],
    ['Besucherliste mit Name und Firma', [['Name'], ['Firma']]],
    ['Ask for name and who sent it. Add age.', [['Name'], ['Who sent it'], ['Age']]],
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
