import type { Question } from '../../questions';

export const nameQuestion: Question = {
  id: 'name',
  type: 'short_text',
  label: 'What’s your full name?',
  required: true,
};
export const emailQuestion: Question = {
  id: 'email',
  type: 'email',
  label: 'What’s your email address?',
  required: true,
};
export const phoneQuestion: Question = {
  id: 'phone',
  type: 'phone',
  label: 'What’s your phone number?',
  required: false,
};
export const companyQuestion: Question = {
  id: 'company',
  type: 'short_text',
  label: 'Which company are you with?',
  required: false,
};
export const birthDateQuestion: Question = {
  id: 'birth-date',
  type: 'date',
  label: 'What’s your date of birth?',
  required: true,
};
