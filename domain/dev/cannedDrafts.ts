import type { GeneratedForm, GeneratedQuestion, QuestionType } from '../src';

interface CannedDraft extends GeneratedForm {
  /** Matches the prompts that this draft answers. */
  topic: RegExp;
}

type Fields = Partial<GeneratedQuestion>;

function buildOptional(type: QuestionType, label: string, fields?: Fields): GeneratedQuestion {
  return { label, type, required: false, ...fields };
}

function buildRequired(type: QuestionType, label: string, fields?: Fields): GeneratedQuestion {
  return buildOptional(type, label, { ...fields, required: true });
}

function buildSection(sectionTitle: string, questions: GeneratedQuestion[]): GeneratedQuestion[] {
  return questions.map((question) => ({ ...question, sectionTitle }));
}

const NAME = buildRequired('short_text', 'What’s your full name?', { minLength: 2, maxLength: 80 });
const COMPANY = buildOptional('short_text', 'Which company are you with?', { maxLength: 120 });
const EMAIL = buildRequired('email', 'What’s your email address?');
const PHONE = buildOptional('phone', 'What’s your mobile number?');
const RECOMMENDATION = buildOptional('nps', 'How likely are you to recommend us to a friend?');
const IMPROVEMENT = buildOptional('long_text', 'What could we do better?', { maxLength: 1_000 });

export const GENERAL_FEEDBACK_DRAFT: GeneratedForm = {
  title: 'Customer feedback',
  questions: [
    buildRequired('rating', 'How was your visit today?', { ratingMax: 5 }),
    buildOptional('multi_choice', 'What did you like most?', {
      options: ['Friendly staff', 'Quick service', 'Quality', 'Value for money', 'Other'],
    }),
    RECOMMENDATION,
    IMPROVEMENT,
    buildOptional('email', 'Leave your email if you’d like a reply'),
  ],
};

/** The first draft whose topic matches is used. */
export const CANNED_DRAFTS: CannedDraft[] = [
  {
    topic: /\b(clinic|patient|intake|dental|medical|consent)/i,
    title: 'Patient intake',
    questions: [
      ...buildSection('About you', [
        NAME,
        buildRequired('date', 'What’s your date of birth?'),
        PHONE,
        { ...EMAIL, required: false },
      ]),
      ...buildSection('Your health', [
        buildRequired('long_text', 'What brings you in today?'),
        buildOptional('yes_no', 'Do you have any allergies?'),
        buildOptional('long_text', 'Which medicines do you take?'),
        buildOptional('phone', 'What number should we call in an emergency?'),
      ]),
      ...buildSection('Consent', [
        buildRequired('consent', 'Consent to treatment', {
          body: 'I agree to be examined and treated, and I understand that I can withdraw my consent at any time.',
        }),
        buildRequired('signature', 'Sign to confirm your answers'),
      ]),
    ],
  },
  {
    topic: /\b(visitor|front desk|reception)/i,
    title: 'Visitor sign-in',
    questions: [
      NAME,
      COMPANY,
      EMAIL,
      PHONE,
      buildRequired('single_choice', 'What brings you in today?', {
        options: [
          'A meeting',
          'A job interview',
          'A delivery',
          'Maintenance',
          'A tour or event',
          'Other',
        ],
      }),
      buildRequired('short_text', 'Who are you here to see?', { maxLength: 80 }),
      buildOptional('yes_no', 'Do you need guest Wi-Fi?'),
      buildRequired('signature', 'Sign the visitor agreement'),
    ],
  },
  {
    topic: /\b(leads?|trade show|booth|expo|sales)\b/i,
    title: 'Stay in touch',
    questions: [
      NAME,
      COMPANY,
      EMAIL,
      PHONE,
      buildOptional('single_choice', 'When are you looking to buy?', {
        options: ['This month', 'This quarter', 'This year', 'Just looking'],
      }),
      buildRequired('yes_no', 'May we contact you about our products?'),
    ],
  },
  {
    topic: /\b(hotel|guest|stay|hospitality)/i,
    title: 'How was your stay?',
    questions: [
      buildRequired('rating', 'How was your stay overall?', { ratingMax: 5 }),
      buildOptional('rating', 'How clean was your room?', { ratingMax: 5 }),
      buildOptional('number', 'How many nights did you stay?', { min: 1, max: 365 }),
      buildOptional('short_text', 'What was your room number?', { pattern: '[0-9]{1,4}' }),
      RECOMMENDATION,
      IMPROVEMENT,
    ],
  },
  {
    topic: /\b(checklist|inspection|audit|safety)/i,
    title: 'Daily inspection',
    questions: [
      NAME,
      buildRequired('date', 'What’s the date of this inspection?'),
      buildRequired('yes_no', 'Are all fire exits clear?'),
      buildRequired('yes_no', 'Is the first aid kit stocked?'),
      buildOptional('number', 'What’s the fridge temperature in °C?', { min: -30, max: 30 }),
      buildOptional('photo', 'Take a photo of anything that needs fixing'),
      buildRequired('signature', 'Sign off this inspection'),
    ],
  },
  {
    topic: /\b(school|training|course|class|student|workshop)/i,
    title: 'Course evaluation',
    questions: [
      buildRequired('short_text', 'Which course did you attend?'),
      buildRequired('rating', 'How useful was the course?', { ratingMax: 5 }),
      buildOptional('rating', 'How clear was the instructor?', { ratingMax: 5 }),
      buildOptional('single_choice', 'How was the pace?', {
        options: ['Too slow', 'About right', 'Too fast'],
      }),
      IMPROVEMENT,
    ],
  },
  {
    topic: /\b(event|registration|conference|check-in|attendee)/i,
    title: 'Event registration',
    questions: [
      NAME,
      EMAIL,
      COMPANY,
      buildRequired('single_choice', 'Which ticket do you have?', {
        options: ['General admission', 'Speaker', 'Sponsor', 'Press'],
      }),
      buildOptional('multi_choice', 'Do you have any dietary needs?', {
        options: ['Vegetarian', 'Vegan', 'Gluten-free', 'Other'],
      }),
      buildOptional('number', 'How many guests are with you?', { min: 0, max: 10 }),
    ],
  },
];
