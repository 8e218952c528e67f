import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildOptions } from '../../../../domain/test/builders';
import { enterText, pressControl } from '../../../test/renderApp';
import { renderFormFlow } from '../../../test/renderFormFlow';
import { resolveDataPath } from '../../storage/attachments';

const LAST_PAGE = { id: 'last', type: 'statement', label: 'Done' };
const DRINKS = buildOptions('Tea', 'Coffee', 'Water');

async function enterDigits(digits) {
  for (const digit of digits) {
    await pressControl(digit);
  }
}

/** Draws a horizontal line through the centre of the pad. */
async function drawStroke() {
  await fireEvent(screen.getByLabelText('Your signature'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 150 } },
  });
  const events = [50, 100, 200, 250].map((x) => ({ x, y: 75 }));
  await act(() => fireGestureHandler(getByGestureTestId('signature-gesture'), events));
}

describe('typed answers', () => {
  test.each([
    [{ required: true }, '   ', 'Enter an answer to continue'],
    [{ minLength: 5 }, 'ab', 'Enter at least 5 characters'],
    [{ pattern: '[0-9]+' }, 'ab', 'Check the format of your answer'],
    [{ type: 'long_text', maxLength: 3 }, 'abcd', 'Use 3 characters or fewer'],
    [{ type: 'email' }, 'a@b..com', 'Enter a full address, like name@example.com'],
    [{ type: 'number' }, '0.0.2', 'Enter a number, like 12 or 12.5'],
    [{ type: 'number' }, '12abc', 'Enter a number, like 12 or 12.5'],
    [{ type: 'number' }, '1,234', 'Leave out the thousands separator: write 1250 or 12.5'],
    [{ type: 'number', max: 1000 }, '1001', 'Enter 1000 or less'],
  ])('%j rejects "%s"', async (question, text, expectedMessage) => {
    await renderFormFlow([question]);

    await enterText('Question', text);
    await pressControl('Submit');

    expect(screen.getByRole('alert')).toHaveAccessibleName(expectedMessage);
    expect(screen.getByLabelText('Question')).toHaveProp('value', text);
  });

  test.each([
    ['email', "o'neil+expo@example.co.uk ", "o'neil+expo@example.co.uk"],
    ['number', '٤٢', 42],
  ])('%s accepts "%s"', async (type, text, expectedValue) => {
    const { submitAnswers } = await renderFormFlow([{ type }]);

    await enterText('Question', text);

    expect(await submitAnswers()).toMatchObject([{ value: expectedValue }]);
  });

  test.each([{ minLength: 5 }, { type: 'number' }])(
    'optional %j stores no answer after its text is deleted',
    async (question) => {
      const { submitAnswers } = await renderFormFlow([question]);
      await enterText('Question', 'ab');

      await pressControl('Clear text');

      expect(await submitAnswers()).toEqual([]);
    },
  );

  test('correcting a phone number clears its error', async () => {
    await renderFormFlow([{ type: 'phone' }]);
    await enterText('Question', '123');
    await pressControl('Submit');
    await screen.findByRole('alert');

    await enterText('Question', '(415) 555-0132');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each(['37,5', '37.5'])('"%s" in German is 37.5 after Next, Back and Next', async (text) => {
    const { submitAnswers } = await renderFormFlow([{ type: 'number' }, LAST_PAGE], {
      definition: { language: 'de' },
    });
    await enterText('Question', text);

    await pressControl('Weiter');
    await pressControl('Zurück');
    await pressControl('Weiter');

    expect(await submitAnswers('Senden', 'Vielen Dank!')).toMatchObject([{ value: 37.5 }]);
  });

  test.each([
    ['ios', -10, 'numbers-and-punctuation'],
    ['ios', 0, 'numeric'],
    ['android', -10, 'numeric'],
  ])(
    'on %s a number with minimum %d uses the %s keyboard',
    async (platform, min, expectedKeyboard) => {
      await renderFormFlow([{ type: 'number', min }], { platform });

      expect(screen.getByLabelText('Question')).toHaveProp('keyboardType', expectedKeyboard);
    },
  );

  test('autofill, suggestions and the edit menu are off', async () => {
    await renderFormFlow([{ type: 'email' }]);

    expect(screen.getByLabelText('Question').props).toMatchObject({
      autoComplete: 'off',
      autoCorrect: false,
      contextMenuHidden: true,
      disableKeyboardShortcuts: true,
      importantForAutofill: 'no',
      spellCheck: false,
    });
  });
});

describe('dates in month, day, year order', () => {
  test('9 April 1948 takes eight key presses', async () => {
    const { submitAnswers } = await renderFormFlow([{ type: 'date' }]);

    await enterDigits('04091948');

    expect(await submitAnswers()).toMatchObject([{ value: '1948-04-09' }]);
  });

  test('29 February 2023 is an error', async () => {
    await renderFormFlow([{ type: 'date' }]);

    await enterDigits('02292023');
    await pressControl('Submit');

    expect(screen.getByRole('alert')).toHaveAccessibleName(/^Enter a real date/);
  });
});

describe('selections', () => {
  test.each([
    [{ type: 'rating' }, '3 of 5'],
    [{ type: 'nps' }, '7'],
    [{ type: 'yes_no' }, 'Yes'],
    [{ type: 'single_choice', options: DRINKS }, 'Tea'],
  ])('clearing an optional answer stores nothing: %j', async (question, optionLabel) => {
    const { submitAnswers } = await renderFormFlow([question]);
    await pressControl(optionLabel, 'radio');

    await pressControl('Clear answer');

    expect(await submitAnswers()).toEqual([]);
  });

  test('0 satisfies a required 0 to 10 scale', async () => {
    const { submitAnswers } = await renderFormFlow([{ type: 'nps', required: true }]);

    await pressControl('0', 'radio');

    expect(await submitAnswers()).toMatchObject([{ value: 0 }]);
  });

  test('a second tap unticks an option of a multiple choice', async () => {
    const { submitAnswers } = await renderFormFlow([{ type: 'multi_choice', options: DRINKS }]);

    for (const label of ['Water', 'Coffee', 'Tea', 'Coffee']) {
      await pressControl(label, 'checkbox');
    }

    expect(await submitAnswers()).toMatchObject([{ value: { optionIds: ['tea', 'water'] } }]);
  });

  test('"Other" stores the typed text', async () => {
    const { submitAnswers } = await renderFormFlow([
      { type: 'single_choice', options: DRINKS, allowOther: true },
    ]);

    await pressControl('Other', 'radio');
    await enterText('Your answer', 'Cocoa');

    expect(await submitAnswers()).toMatchObject([
      { value: { optionIds: ['other'], otherText: 'Cocoa' } },
    ]);
  });

  test('more than 12 options can be filtered, ignoring case and accents', async () => {
    await renderFormFlow([
      { type: 'single_choice', options: buildOptions(...'ABCDEFGHIJKL', 'José') },
    ]);

    await enterText('Search options', 'jose');

    expect(screen.getByRole('radio')).toHaveAccessibleName('José');
  });

  test('12 options have no filter', async () => {
    await renderFormFlow([{ type: 'single_choice', options: buildOptions(...'ABCDEFGHIJKL') }]);

    expect(screen.queryByLabelText('Search options')).not.toBeOnTheScreen();
  });

  test('a selection plays a haptic', async () => {
    const { services } = await renderFormFlow([{ type: 'yes_no' }]);
    const playHaptic = jest.spyOn(services.kioskDevice, 'playSelectionHaptic');

    await pressControl('Yes', 'radio');

    expect(playHaptic).toHaveBeenCalled();
  });
});

describe('signatures and consent', () => {
  const CONSENT = {
    type: 'consent',
    body: 'I agree to the terms.',
    required: true,
    requiresSignature: true,
  };

  test('the stored PNG contains a stroke that was drawn on an earlier page', async () => {
    const { services, submitAnswers } = await renderFormFlow([{ type: 'signature' }, LAST_PAGE]);
    await drawStroke();
    await pressControl('Next');

    const [{ attachmentPath }] = await submitAnswers();

    const base64 = await services.files.readFile(
      resolveDataPath(services.files, attachmentPath),
      'base64',
    );
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
    const centerOffset = 4 * ((image.height() / 2) * image.width() + image.width() / 2);
    expect(image.readPixels()[centerOffset]).toBeLessThan(50);
  });

  test('Clear removes the signature', async () => {
    const { submitAnswers } = await renderFormFlow([{ type: 'signature' }]);
    await drawStroke();

    await pressControl('Clear');

    expect(await submitAnswers()).toEqual([]);
  });

  test('a signed consent cannot be passed without agreeing', async () => {
    await renderFormFlow([CONSENT]);

    await drawStroke();
    await pressControl('Submit');

    expect(screen.getByRole('alert')).toHaveAccessibleName('Tick the box to agree');
  });

  test('an agreed consent cannot be passed without its signature', async () => {
    await renderFormFlow([CONSENT]);

    await pressControl('I have read this and agree', 'checkbox');
    await pressControl('Submit');

    expect(screen.getByRole('alert')).toHaveAccessibleName('Sign in the box to continue');
  });
});
