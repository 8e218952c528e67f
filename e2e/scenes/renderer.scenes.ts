import { groupBy } from 'es-toolkit';
import { FORM_TEMPLATES } from '../../domain/src';
import { buildDefinition, buildOptions, buildQuestion } from '../../domain/test/builders';
import { FormsPage } from '../pages/FormsPage';
import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { openKiosk } from '../support/openKiosk';

const sectionTitle = 'Your visit';
const LONGEST_LABEL =
  'Thinking about everything from the moment that you booked your appointment to the moment that you left the building, including the car park, the reception desk, the waiting area and the people who looked after you, what is the one thing that we could change to make your next visit a little easier?';
const HOSTS = [
  'Ada',
  'Ben',
  'Chloé',
  'Dev',
  'Elif',
  'Femi',
  'Gus',
  'Hana',
  'Ivo',
  'Jun',
  'Kai',
  'Lena',
  'Mo',
];

/** Each scene is one question page. `interact` runs before the capture, and `correct` after it. */
const QUESTION_SCENES = {
  'short-text': {
    question: { type: 'short_text', label: 'What’s your name?', sectionTitle: 'About you' },
    interact: (respondent) => respondent.answerText('What’s your name?', 'Ada Example'),
  },
  'email-error': {
    question: { type: 'email', label: 'What’s your email address?' },
    async interact(respondent) {
      await respondent.answerText('What’s your email address?', 'ada@example');
      await respondent.goNext();
    },
    correct: (respondent) => respondent.answerText('What’s your email address?', 'ada@example.com'),
  },
  'long-text': { question: { type: 'long_text', label: LONGEST_LABEL, required: false } },
  'single-choice': {
    question: {
      type: 'single_choice',
      label: 'What brings you in today?',
      sectionTitle,
      options: buildOptions(
        'A meeting',
        'A job interview',
        'A delivery',
        'Maintenance or repairs',
        'A tour or event',
      ),
      allowOther: true,
    },
    interact: (respondent) => respondent.selectChoice('A meeting'),
  },
  'multi-choice': {
    themeName: 'rose',
    question: {
      type: 'multi_choice',
      label: 'What did you enjoy?',
      options: buildOptions('Breakfast', 'The pool'),
      allowOther: true,
    },
    interact: (respondent) => respondent.toggleChoice('Other'),
  },
  'filtered-choice': {
    question: {
      type: 'single_choice',
      label: 'Who are you visiting?',
      options: buildOptions(...HOSTS),
    },
    interact: (respondent) => respondent.goNext(),
    correct: (respondent) => respondent.selectChoice('Ada'),
  },
  'yes-no': {
    themeName: 'contrast',
    question: { type: 'yes_no', label: 'Is this your first visit?', required: false },
    interact: (respondent) => respondent.selectChoice('Yes'),
  },
  rating: {
    themeName: 'marigold',
    question: {
      type: 'rating',
      label: 'How was your visit today?',
      sectionTitle,
      minLabel: 'Poor',
      maxLabel: 'Excellent',
    },
    interact: (respondent) => respondent.selectRating(4),
  },
  nps: {
    themeName: 'midnight',
    question: {
      type: 'nps',
      label: 'How likely are you to recommend us to a colleague?',
      sectionTitle,
      minLabel: 'Not at all likely',
      maxLabel: 'Extremely likely',
    },
    interact: (respondent) => respondent.selectRating(9),
  },
  date: {
    themeName: 'harbor',
    question: { type: 'date', label: 'What’s your date of birth?' },
    interact: (respondent) => respondent.enterDigits('140619'),
    correct: (respondent) => respondent.enterDigits('90'),
  },
  consent: {
    themeName: 'harbor',
    question: {
      type: 'consent',
      label: 'Please read, then sign.',
      sectionTitle: 'Consent',
      requiresSignature: true,
      body: 'I agree to be examined and treated by the team at the clinic.\n\nThe clinic may keep my answers in my patient record. They are used for my care and for nothing else.\n\nI can withdraw my consent at any time by telling the front desk.',
    },
    async interact(respondent) {
      await respondent.toggleChoice('I have read this and agree');
      await respondent.drawSignature();
    },
  },
  'signature-error': {
    question: { type: 'signature', label: 'Please sign in.' },
    interact: (respondent) => respondent.goNext(),
    correct: (respondent) => respondent.drawSignature(),
  },
  statement: {
    question: {
      type: 'statement',
      label: 'Before you go in',
      body: 'Please wear your badge at all times.\n\nIf the alarm sounds, follow your host to the car park.',
    },
  },
};

function captureKioskScene(page, name) {
  return captureScene(page, `renderer-${name}`, { hasDarkMode: false });
}

const scenesByTheme = groupBy(
  Object.entries(QUESTION_SCENES),
  ([, scene]) => scene.themeName ?? 'pine',
);

for (const [themeName, scenes] of Object.entries(scenesByTheme)) {
  test(`question pages in ${themeName}`, async ({ page }) => {
    const questions = [
      buildQuestion({ id: 'first' }),
      ...scenes.map(([id, { question }]) => buildQuestion({ id, required: true, ...question })),
      buildQuestion({ id: 'last' }),
    ];
    const settings = { themeName, businessName: 'Fernwick Labs', idleResetSeconds: 600 };
    const respondent = await openKiosk(page, {
      definition: buildDefinition({ questions }),
      settings,
    });
    for (const [name, { interact, correct }] of scenes) {
      await respondent.goNext();
      await interact?.(respondent);
      await captureKioskScene(page, name);
      await correct?.(respondent);
    }
  });
}

test('photo question', async ({ page }) => {
  const questions = [
    buildQuestion({ type: 'photo', label: 'A photo for your badge', required: true }),
  ];
  const seed = { definition: buildDefinition({ questions }) };
  const respondent = await openKiosk(page, seed);
  await captureKioskScene(page, 'photo-empty');
  await respondent.tapControl('Open camera');
  await captureKioskScene(page, 'photo-camera');
  await respondent.tapControl('Take photo');
  await respondent.getControl('Your photo', 'img').waitFor();
  await captureKioskScene(page, 'photo-taken');

  await openKiosk(page, seed, { camera: 'failing' });
  await respondent.tapControl('Open camera');
  await respondent.tapControl('Take photo');
  await captureKioskScene(page, 'photo-failed');
});

test('welcome page', async ({ page }) => {
  const respondent = await openKiosk(page, {
    definition: FORM_TEMPLATES.hotelStay.definition,
    settings: { businessName: 'Fernwick Hotel', welcomeText: 'Hello there. How was your stay?' },
  });
  await captureKioskScene(page, 'welcome');
  await respondent.selectLanguage('العربية');
  await captureKioskScene(page, 'welcome-arabic');
});

test('Thank-You page', async ({ page }) => {
  const respondent = await openKiosk(page, {
    definition: buildDefinition(),
    settings: { thankYouSeconds: 30, thankYouText: 'Take a seat. We’ll be right with you.' },
  });
  await respondent.submit();

  async function restartCountdown() {
    await respondent.startNextPerson();
    await respondent.submit();
    await respondent.getThankYou().waitFor();
  }
  await captureScene(page, 'renderer-thank-you', {
    hasDarkMode: false,
    onResize: restartCountdown,
  });
});

for (const [name, questions] of Object.entries({
  unfinished: [
    buildQuestion({ type: 'single_choice', label: '' }),
    buildQuestion({ id: 'second' }),
  ],
  empty: [],
})) {
  test(`Preview: ${name}`, async ({ page }) => {
    const forms = new FormsPage(page);
    const definition = buildDefinition({ questions });
    await openApp(page, { forms: [{ definition, status: 'draft' }] });
    await forms.openForm(definition.title);
    await forms.tapControl('Preview');
    await captureScene(page, `preview-${name}`);
  });
}
