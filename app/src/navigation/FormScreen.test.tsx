import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOptions, buildQuestion } from '../../../domain/test/builders';
import { enterText, pressControl, renderApp } from '../../test/renderApp';
import {
  listQuestionLabels,
  openQuestion,
  renderEditor,
  selectOption,
  setSwitch,
} from '../../test/renderEditor';
import { PHONE_SIZE } from '../../test/simulateDevice';
import { listFormVersions } from '../database/formVersions';
import { getPreferences } from '../database/preferences';
import { listUnsavedEdits } from '../database/unsavedEdits';

/** Renames the question "Name" to "Full name", without saving. */
async function renderEditedForm(options) {
  const editor = await renderEditor({}, options);
  await openQuestion(1);
  await enterText('Question', 'Full');
  await enterText('Question', 'Full name');
  return editor;
}

async function restartApp({ services, changeAppState, unmount }) {
  await changeAppState('background');
  await unmount();
  await renderApp({ services });
}

function waitForEditorExit() {
  return waitFor(() => expect(screen.queryByText('Add question')).not.toBeOnTheScreen());
}

describe('Save', () => {
  test('ten edits, one of them invalid, are all stored', async () => {
    const { saveAndLoadDraft } = await renderEditor();
    await enterText('Form title', 'Lobby');
    await enterText('Description', 'Welcome');
    await openQuestion(1);
    await enterText('Question', 'Badge');
    await enterText('Help text', 'On the back');
    await setSwitch('Required', true);
    await enterText('Minimum length', '2');
    await enterText('Maximum length', '8');
    await selectOption('Answer format', 'Custom pattern');
    await enterText('Pattern', '[a-z');
    await pressControl('Add question');
    await pressControl('Email');
    await enterText('Question', 'Work email');

    expect(await saveAndLoadDraft()).toMatchObject({
      title: 'Lobby',
      description: 'Welcome',
      questions: [
        {
          label: 'Badge',
          help: 'On the back',
          required: true,
          minLength: 2,
          maxLength: 8,
          pattern: '[a-z',
        },
        { type: 'email', label: 'Work email' },
      ],
    });
  });

  test('a trailing space is not stored', async () => {
    const { saveAndLoadDraft } = await renderEditor();

    await enterText('Form title', 'Lobby ');

    expect((await saveAndLoadDraft()).title).toBe('Lobby');
  });

  test.each(['Save', 'Publish'])('a failed %s keeps the edits for a retry', async (action) => {
    const { services, loadDraft } = await renderEditedForm();
    services.connection.shouldFail = (statement) => statement.startsWith('insert');
    await pressControl(action);
    await screen.findByText(/Your edits are still here/);
    services.connection.shouldFail = () => false;

    await pressControl('Try again');

    await screen.findByText('Saved');
    expect((await loadDraft()).questions[0].label).toBe('Full name');
  });

  test('another segment of a new form appears after Save', async () => {
    await renderApp();
    await pressControl('Start blank');
    await pressControl('Responses', 'tab');

    await pressControl('Save form');

    expect(await screen.findByText('No responses yet')).toBeOnTheScreen();
  });
});

describe('Publish', () => {
  test('is disabled while nothing differs from the published version', async () => {
    await renderEditor({}, { status: 'published' });

    expect(screen.getByRole('button', { name: 'Published' })).toBeDisabled();
  });

  test('adds a version and leaves the previous one unchanged', async () => {
    const { services, formId } = await renderEditedForm({ status: 'published' });

    await pressControl('Publish v2');

    await screen.findByText('Published v2');
    const versions = await listFormVersions(services.database, formId);
    expect(versions.map(({ definition }) => definition.questions[0].label)).toEqual([
      'Name',
      'Full name',
    ]);
  });

  test.each([
    [/Add at least one question/, []],
    [/“A” appears more than once/, [{ type: 'single_choice', options: buildOptions('A', 'A ') }]],
    [/minimum is greater than the maximum/, [{ type: 'number', min: 10, max: 5 }]],
  ])('is blocked with the reason %s', async (reason, questions) => {
    await renderEditor({ questions: questions.map((fields) => buildQuestion(fields)) });

    await pressControl('Publish');

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  test('names the question with an invalid pattern, and links to it', async () => {
    const questions = [
      buildQuestion(),
      buildQuestion({ id: 'badge', label: 'Badge', pattern: '[a-z' }),
    ];
    await renderEditor({ questions }, { size: PHONE_SIZE });
    await pressControl('Publish');

    await pressControl('The pattern isn’t valid., 2. Badge');

    expect(await screen.findByLabelText('Pattern')).toHaveDisplayValue('[a-z');
  });

  test('Review lists what was added, edited, moved and removed', async () => {
    const questions = ['Name', 'Company', 'Host', 'Car'].map((label) =>
      buildQuestion({ id: label, label }),
    );
    await renderEditor({ questions }, { status: 'published' });
    await openQuestion(4);
    await pressControl('Delete question');
    await openQuestion(3);
    await pressControl('Move up');
    await pressControl('Move up');
    await openQuestion(3);
    await enterText('Question', 'Employer');
    await pressControl('Duplicate question');

    await pressControl('Review');

    expect(await screen.findByLabelText('Added')).toHaveTextContent(/4\. Employer/);
    expect(screen.getByLabelText('Edited')).toHaveTextContent(/3\. Employer.*Was “Company”/);
    expect(screen.getByLabelText('Moved')).toHaveTextContent(/1\. HostWas question 3/);
    expect(screen.getByLabelText('Removed')).toHaveTextContent(/Car/);
  });
});

describe('unsaved edits', () => {
  test('survive a switch to another segment', async () => {
    await renderEditedForm();

    await pressControl('Responses', 'tab');
    await pressControl('Questions', 'tab');

    expect(listQuestionLabels()).toEqual(['Full name']);
  });

  test('Back does not ask after the edits were reverted', async () => {
    await renderEditedForm();
    await enterText('Question', 'Name');

    await pressControl('Back');

    expect(screen.queryByText('Add question')).not.toBeOnTheScreen();
  });

  test.each([
    ['Save', 'Full name'],
    ['Discard', 'Name'],
  ])('Back, then %s, leaves the draft with the label "%s"', async (action, expectedLabel) => {
    const { services, loadDraft } = await renderEditedForm();
    await pressControl('Back');
    await screen.findByText('Save your edits?');

    await pressControl(action);

    await waitForEditorExit();
    expect((await loadDraft()).questions[0].label).toBe(expectedLabel);
    expect(await listUnsavedEdits(services.database)).toEqual([]);
  });

  test('Android Back asks, and "Keep editing" keeps the edits', async () => {
    const { pressAndroidBack } = await renderEditedForm({ platform: 'android' });

    await pressAndroidBack();
    await pressControl('Keep editing');

    expect(listQuestionLabels()).toEqual(['Full name']);
  });

  test('the iOS edge swipe is cancelled natively and asks', async () => {
    await renderEditedForm({ platform: 'ios' });
    const [nativeScreen] = screen.root.queryAll((element) => element.props.preventNativeDismiss);

    await fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

    expect(await screen.findByText('Save your edits?')).toBeOnTheScreen();
  });

  test('Launch kiosk asks before it unmounts the editor', async () => {
    const { services } = await renderEditedForm({ status: 'published' });
    await pressControl('Kiosk', 'tab');

    await pressControl('Launch kiosk');

    await screen.findByText('Save your edits?');
    expect((await getPreferences(services.database)).activeKioskFormId).toBeNull();
  });
});

describe('after the app is killed in the background', () => {
  test('the Forms list offers the edits', async () => {
    await restartApp(await renderEditedForm());

    await pressControl('Restore');

    expect(await screen.findByLabelText('Question 1: Full name')).toBeOnTheScreen();
  });

  test('opening the form offers the edits', async () => {
    await restartApp(await renderEditedForm());
    await pressControl('Visitor sign-in, Draft');
    await screen.findByText('Restore your edits?');

    await pressControl('Restore');

    expect(listQuestionLabels()).toEqual(['Full name']);
  });

  test('discarding the edits removes the offer', async () => {
    await restartApp(await renderEditedForm());

    await pressControl('Discard');
    await pressControl('Discard edits');

    await waitFor(() => expect(screen.queryByText(/^Unsaved edits/)).not.toBeOnTheScreen());
  });
});
