import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { advanceTime, enterText, pressControl } from '../../test/renderApp';
import { renderFormFlow } from '../../test/renderFormFlow';
import { PHONE_SIZE, TABLET_SIZE } from '../../test/simulateDevice';

const NAME = { id: 'name', label: 'Name' };
const COMPANY = { id: 'company', label: 'Company' };
const ALLERGY_QUESTIONS = [
  { id: 'allergies', type: 'yes_no', label: 'Allergies' },
  {
    id: 'details',
    label: 'Details',
    condition: { questionId: 'allergies', operator: 'equals', value: 'yes' },
  },
];
const SPANISH_DEFINITION = {
  translations: { es: { 'name.label': { sourceText: 'Name', text: 'Nombre' } } },
};

const findHeading = (name) => screen.findByRole('heading', { name });

function simulateKeyboard(height) {
  useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0, height }));
}

afterEach(() => simulateKeyboard(0));

test('a form without a welcome message or translations starts at question 1', async () => {
  await renderFormFlow([NAME]);

  expect(await findHeading('Name')).toBeOnTheScreen();
});

test('tapping the tiles of the welcome page starts the form', async () => {
  await renderFormFlow([NAME], { settings: { welcomeText: 'Hello' } });

  await fireEvent.press(screen.getByTestId('welcome-tiles'));

  expect(await findHeading('Name')).toBeOnTheScreen();
});

test('the selected language applies to the question, the buttons and the error', async () => {
  await renderFormFlow([{ ...NAME, required: true }], { definition: SPANISH_DEFINITION });

  await pressControl('Español', 'radio');
  await pressControl('Toca para empezar');
  await pressControl('Enviar');

  expect(await findHeading('Nombre')).toBeOnTheScreen();
  expect(await screen.findByText('Escribe una respuesta para continuar')).toBeOnTheScreen();
});

test('the language resets for the next respondent', async () => {
  await renderFormFlow([NAME], { definition: SPANISH_DEFINITION });
  await pressControl('Español', 'radio');
  await pressControl('Toca para empezar');
  await pressControl('Enviar');

  await pressControl('Siguiente persona');

  expect(await screen.findByRole('radio', { name: 'English' })).toBeChecked();
});

test('the Thank-You page returns to a blank first page after its duration', async () => {
  jest.useFakeTimers();
  const { submitAnswers } = await renderFormFlow([NAME], { settings: { thankYouSeconds: 5 } });
  await enterText('Name', 'Ada');
  await submitAnswers();

  await advanceTime(4_000);
  expect(screen.getByText('second to restart')).toBeOnTheScreen();
  await advanceTime(1_000);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('progress counts only visible questions', async () => {
  await renderFormFlow(ALLERGY_QUESTIONS);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '1 of 1' });

  await pressControl('Yes', 'radio');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '1 of 2' });
});

test('an answer that Back and a change have hidden is not stored', async () => {
  const { submitAnswers } = await renderFormFlow(ALLERGY_QUESTIONS);
  await pressControl('Yes', 'radio');
  await pressControl('Next');
  await enterText('Details', 'penicillin');

  await pressControl('Back');
  await pressControl('No', 'radio');

  expect(await submitAnswers()).toMatchObject([{ questionId: 'allergies', value: false }]);
});

test('a double tap on Next advances one page', async () => {
  jest.useFakeTimers();
  await renderFormFlow([NAME, COMPANY, { id: 'host' }]);

  await pressControl('Next');
  await advanceTime(50);
  await fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Company');
});

test('the return key advances', async () => {
  await renderFormFlow([NAME, COMPANY]);
  await enterText('Name', 'Ada');

  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(await findHeading('Company')).toBeOnTheScreen();
});

test('a failed save keeps the answers for a retry', async () => {
  const { services, submitAnswers } = await renderFormFlow([NAME]);
  await enterText('Name', 'Ada');
  services.connection.shouldFail = (statement) => statement.startsWith('insert');
  await pressControl('Submit');
  await screen.findByText(/couldn’t be saved/);

  services.connection.shouldFail = () => false;

  expect(await submitAnswers('Try again')).toMatchObject([{ value: 'Ada' }]);
});

test('the screen reader announces an error', async () => {
  await renderFormFlow([{ type: 'signature', required: true }]);

  await pressControl('Submit');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Sign in the box to continue',
  );
});

test('the screen reader’s focus moves to each new question', async () => {
  await renderFormFlow([NAME, COMPANY]);

  await pressControl('Next');

  await waitFor(() => {
    const [heading, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([heading.props.children, eventType]).toEqual(['Company', 'focus']);
  });
});

test('the first page does not open the keyboard, and later pages do', async () => {
  await renderFormFlow([NAME, COMPANY]);
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);

  await pressControl('Next');

  expect(screen.getByLabelText('Company')).toHaveProp('autoFocus', true);
});

test.each([PHONE_SIZE, TABLET_SIZE])(
  'at width $width the open keyboard hides the section, not the error',
  async (size) => {
    simulateKeyboard(400);
    await renderFormFlow([{ ...NAME, required: true, sectionTitle: 'About you' }], { size });

    await pressControl('Submit');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.queryByText('About you')).not.toBeOnTheScreen();
  },
);

test('typing without a touch is reported as activity', async () => {
  const onActivity = jest.fn();
  await renderFormFlow([NAME], { onActivity });

  await enterText('Name', 'A');

  expect(onActivity).toHaveBeenCalled();
});
