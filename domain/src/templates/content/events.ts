import { defineOptions, defineSection, defineTemplate, requireAnswer } from '../defineTemplate';
import { companyQuestion, emailQuestion, nameQuestion, phoneQuestion } from './contactQuestions';

export const eventCheckIn = defineTemplate({
  title: 'Event check-in',
  summary: 'Keep the line at the door moving.',
  description: 'Check in and collect your badge.',
  questions: [
    nameQuestion,
    emailQuestion,
    {
      id: 'ticket',
      type: 'single_choice',
      label: 'Which ticket do you have?',
      required: true,
      options: defineOptions('ticket', ['General admission', 'Speaker', 'Sponsor', 'Press']),
    },
    { id: 'has-guests', type: 'yes_no', label: 'Did you bring any guests?', required: true },
    {
      id: 'guest-count',
      type: 'number',
      label: 'How many guests are with you?',
      required: true,
      min: 1,
      max: 10,
      condition: requireAnswer('has-guests', 'yes'),
    },
  ],
});

export const eventRegistration = defineTemplate({
  title: 'Event registration',
  summary: 'Sign-ups with sessions, meals and access needs.',
  description: 'Save your seat in about a minute.',
  questions: [
    ...defineSection('About you', [nameQuestion, emailQuestion, phoneQuestion]),
    ...defineSection('Your day', [
      {
        id: 'sessions',
        type: 'multi_choice',
        label: 'Which parts will you join?',
        required: true,
        options: defineOptions('sessions', [
          'Morning talks',
          'Lunch',
          'Afternoon workshops',
          'Evening reception',
        ]),
      },
      {
        id: 'diet',
        type: 'multi_choice',
        label: 'Do you have any dietary needs?',
        required: false,
        options: defineOptions('diet', ['Vegetarian', 'Vegan', 'Gluten-free', 'Halal', 'Kosher']),
        allowOther: true,
        condition: { questionId: 'sessions', operator: 'includes', value: 'sessions-2' },
      },
      {
        id: 'access',
        type: 'long_text',
        label: 'Can we do anything to make the day easier for you?',
        help: 'For example, step-free access or a seat near the front.',
        required: false,
      },
    ]),
  ],
});

export const leadCapture = defineTemplate({
  title: 'Lead capture',
  summary: 'Contact details and interests at your stand.',
  description: 'Leave your details and we’ll be in touch.',
  questions: [
    nameQuestion,
    emailQuestion,
    companyQuestion,
    {
      id: 'interests',
      type: 'multi_choice',
      label: 'What would you like from us?',
      required: true,
      options: defineOptions('interests', ['A demo', 'Prices', 'A free trial', 'A partnership']),
      allowOther: true,
    },
    {
      id: 'timing',
      type: 'single_choice',
      label: 'When are you looking to start?',
      required: false,
      options: defineOptions('timing', ['This month', 'This quarter', 'This year', 'Just looking']),
    },
    {
      id: 'contact-consent',
      type: 'consent',
      label: 'May we contact you?',
      body: 'We’ll use your details to follow up on what you asked for today. You can ask us to stop or to delete your details at any time.',
      required: true,
    },
  ],
});
