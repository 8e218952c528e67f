import { defineOptions, defineSection, defineTemplate, requireAnswer } from '../defineTemplate';
import { companyQuestion, emailQuestion, nameQuestion } from './contactQuestions';

export const visitorSignIn = defineTemplate({
  title: 'Visitor sign-in',
  summary: 'A front desk log with host and signature.',
  description: 'A few quick questions, about a minute.',
  questions: [
    ...defineSection('About you', [nameQuestion, companyQuestion, emailQuestion]),
    ...defineSection('Your visit', [
      {
        id: 'purpose',
        type: 'single_choice',
        label: 'What brings you in today?',
        required: true,
        options: defineOptions('purpose', [
          'A meeting',
          'A job interview',
          'A delivery',
          'A tour or event',
        ]),
        allowOther: true,
      },
      {
        id: 'host',
        type: 'short_text',
        label: 'Who are you here to see?',
        required: true,
        condition: requireAnswer('purpose', 'purpose-1'),
      },
      { id: 'wifi', type: 'yes_no', label: 'Do you need guest Wi-Fi?', required: false },
    ]),
    ...defineSection('Agreement', [
      {
        id: 'signature',
        type: 'signature',
        label: 'Sign the visitor log',
        help: 'By signing, you agree to wear your badge and stay with your host.',
        required: true,
      },
    ]),
  ],
});
