import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildOptions, buildQuestion } from '../../../../domain/test/builders';
import { enterText, pressControl } from '../../../test/renderApp';
import {
  listQuestionLabels,
  openQuestion,
  renderEditor,
  selectOption,
  setSwitch,
} from '../../../test/renderEditor';
import { PHONE_SIZE } from '../../../test/simulateDevice';

const purpose = buildQuestion({
  id: 'purpose',
  type: 'single_choice',
  label: 'Purpose',
  options: buildOptions('Meeting', 'Delivery'),
});
const host = buildQuestion({
  id: 'host',
  label: 'Host',
  condition: { questionId: 'purpose', operator: 'equals', value: 'meeting' },
});
const maximumQuestions = range(200).map((index) => buildQuestion({ id: `q${index}` }));

/** Opens the inspector on the only question. `saveAndLoadQuestion` returns what was stored. */
async function renderInspector(question, options) {
  const { saveAndLoadDraft } = await renderEditor(
    { questions: [buildQuestion(question)] },
    options,
  );
  await openQuestion(1);
  return { saveAndLoadQuestion: async () => (await saveAndLoadDraft()).questions[0] };
}

function listOptionLabels() {
  return screen.getAllByLabelText(/^Option \d+$/).map((input) => input.props.value);
}

describe('questions', () => {
  test('an empty editor applies a template and keeps the title', async () => {
    await renderEditor({ questions: [] });

    await pressControl('Use template: Lead capture');

    expect(listQuestionLabels()).toContain('What’s your full name?');
    expect(screen.getByLabelText('Form title')).toHaveDisplayValue('Visitor sign-in');
  });

  test('editing a duplicate leaves the original unchanged', async () => {
    await renderInspector({ label: 'Name' });

    await pressControl('Duplicate question');
    await enterText('Question', 'Company');

    expect(listQuestionLabels()).toEqual(['Name', 'Company']);
  });

  test('Undo restores a deleted question at its index', async () => {
    await renderEditor({ questions: [purpose, host] }, { size: PHONE_SIZE });
    await openQuestion(1);
    await pressControl('Delete question');

    await pressControl('Undo');

    expect(listQuestionLabels()).toEqual(['Purpose', 'Host']);
  });

  test('a section can start at an existing question', async () => {
    const { saveAndLoadDraft } = await renderEditor({ questions: [purpose, host] });

    await pressControl('Add section');
    await enterText('Section title', ' People ');
    await selectOption('Starts at', '2. Host');
    await pressControl('Create section');

    const { questions } = await saveAndLoadDraft();
    expect(questions.map(({ sectionTitle }) => sectionTitle)).toEqual([undefined, 'People']);
  });

  test('a section is renamed from its heading', async () => {
    await renderEditor({ questions: [{ ...purpose, sectionTitle: 'Visit' }] });

    await pressControl('Edit section: Visit');
    await enterText('Section title', 'Your visit');
    await pressControl('Rename');

    expect(screen.getByLabelText('Edit section: Your visit')).toBeOnTheScreen();
  });

  test('a form of 200 questions refuses another', async () => {
    await renderEditor({ questions: maximumQuestions });

    await pressControl('Add question');

    expect(await screen.findByText(/at most 200 questions/)).toBeOnTheScreen();
  });

  test('in a form of 200 questions, a keystroke re-renders only the edited question', async () => {
    await renderEditor({ questions: maximumQuestions }, { status: 'published' });
    await openQuestion(3);
    const rows = screen.getAllByLabelText(/^Question \d+: /);
    // React gives a host element a new props object each time its component renders.
    const previousProps = rows.map((row) => row.props);

    await enterText('Question', 'Questions');

    const renderedRows = rows.filter((row, index) => row.props !== previousProps[index]);
    expect(renderedRows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Question 3: Questions',
    ]);
  });
});

describe('fields', () => {
  test('a label past its limit is kept, with an error', async () => {
    await renderInspector({});

    await enterText('Question', 'a'.repeat(302));

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('a'.repeat(302));
    expect(screen.getByText('Remove 2 characters. The limit is 300.')).toBeOnTheScreen();
  });

  test.each([
    ['number', 'Minimum', '-18,5', { min: -18.5 }],
    ['nps', 'High label', 'Very likely', { maxLabel: 'Very likely' }],
    ['consent', 'Consent text', 'One.\nTwo.', { body: 'One.\nTwo.' }],
  ])('a %s question stores its %s', async (type, label, text, expected) => {
    const { saveAndLoadQuestion } = await renderInspector({ type });

    await enterText(label, text);

    expect(await saveAndLoadQuestion()).toMatchObject(expected);
  });

  test.each([
    ['ios', 'numbers-and-punctuation'],
    ['android', 'numeric'],
  ])('on %s the keyboard for a minimum has a minus sign', async (platform, keyboardType) => {
    await renderInspector({ type: 'number' }, { platform });

    expect(screen.getByLabelText('Minimum')).toHaveProp('keyboardType', keyboardType);
  });

  test.each([
    ['02138', 'Accepted'],
    ['2138', 'Not accepted'],
  ])('trying %s against a preset shows "%s"', async (text, expected) => {
    await renderInspector({});
    await selectOption('Answer format', 'US ZIP code');

    await enterText('Try an answer', text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('changing the type and back restores the options', async () => {
    await renderInspector(purpose);

    await selectOption('Type', 'Short text');
    await selectOption('Type', 'Multiple choice');

    expect(listOptionLabels()).toEqual(['Meeting', 'Delivery']);
  });
});

describe('options', () => {
  test('pasting several lines creates one option per line', async () => {
    await renderInspector(purpose);

    await enterText('Option 1', 'Tour\nInterview');

    expect(screen.getByLabelText('Option 1')).toHaveProp('multiline', true);
    expect(listOptionLabels()).toEqual(['Tour', 'Interview', 'Delivery']);
  });

  test('Return inserts an option below', async () => {
    await renderInspector(purpose);

    await fireEvent(screen.getByLabelText('Option 1'), 'submitEditing');

    expect(listOptionLabels()).toEqual(['Meeting', '', 'Delivery']);
  });

  test('the focused option moves without a drag', async () => {
    await renderInspector(purpose);
    await fireEvent(screen.getByLabelText('Option 2'), 'focus');

    await pressControl('Move option 2');
    await pressControl('Move up', 'menuitem');

    expect(listOptionLabels()).toEqual(['Delivery', 'Meeting']);
  });

  test('Undo restores a deleted option', async () => {
    await renderInspector(purpose);
    await pressControl('Delete option 1');

    await pressControl('Undo');

    expect(listOptionLabels()).toEqual(['Meeting', 'Delivery']);
  });
});

describe('Show only if', () => {
  test('a condition is stored with the id of its option', async () => {
    const { saveAndLoadDraft } = await renderEditor({ questions: [purpose, buildQuestion()] });
    await openQuestion(2);

    await setSwitch('Show only if', true);
    await selectOption('Comparison', 'is not');
    await selectOption('Answer', 'Delivery');

    const { condition } = (await saveAndLoadDraft()).questions[1];
    expect(condition).toEqual({ questionId: 'purpose', operator: 'not_equals', value: 'delivery' });
  });

  test.each(['Delete question', 'Delete option 1', 'Move down'])(
    '"%s" on the source reports the invalid condition',
    async (action) => {
      await renderEditor({ questions: [purpose, host] });
      await openQuestion(1);

      await pressControl(action);

      expect(screen.getByText(/“Show only if” on question \d needs fixing/)).toBeOnTheScreen();
      expect(screen.getByText('Fix rule')).toBeOnTheScreen();
    },
  );
});

describe('languages', () => {
  const translations = { es: { 'name.label': { text: 'Nombre', sourceText: 'First name' } } };

  test('a translation is stored with its source text', async () => {
    const { saveAndLoadDraft } = await renderEditor();
    await pressControl('Languages');
    await selectOption('Add a language', 'German');
    await pressControl('German, 2 missing');

    await enterText('Question 1 in German', 'Ihr Name');

    expect((await saveAndLoadDraft()).translations).toEqual({
      de: { 'name.label': { text: 'Ihr Name', sourceText: 'Name' } },
    });
  });

  test('"Still correct" makes an outdated translation current', async () => {
    await renderEditor({ translations });
    await pressControl('Languages');
    await pressControl('Spanish, 1 missing · 1 outdated');

    await pressControl('Still correct: Question 1');

    expect(screen.getByText('1 of 2 texts translated')).toBeOnTheScreen();
  });

  test('a language with translations is removed after a confirmation', async () => {
    const { saveAndLoadDraft } = await renderEditor({ translations });
    await pressControl('Languages');

    await pressControl('Remove Spanish');
    await pressControl('Remove language');

    expect((await saveAndLoadDraft()).translations).toEqual({});
  });
});
