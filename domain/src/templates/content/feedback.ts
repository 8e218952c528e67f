import type { Question } from '../../questions';
import { defineOptions, defineTemplate } from '../defineTemplate';

export function defineRating(id: string, label: string): Question {
  return {
    id,
    type: 'rating',
    label,
    required: true,
    ratingMax: 5,
    minLabel: 'Poor',
    maxLabel: 'Excellent',
  };
}

export function defineRecommendation(label: string): Question {
  return {
    id: 'recommend',
    type: 'nps',
    label,
    required: true,
    minLabel: 'Not likely',
    maxLabel: 'Very likely',
  };
}

export const cafeFeedback = defineTemplate({
  title: 'Café feedback',
  summary: 'A quick rating at the counter or the exit.',
  description: 'Four questions, thirty seconds.',
  questions: [
    defineRating('visit', 'How was your visit today?'),
    {
      id: 'highlights',
      type: 'multi_choice',
      label: 'What did you enjoy?',
      required: false,
      options: defineOptions('highlights', [
        'The coffee',
        'The food',
        'The service',
        'The atmosphere',
      ]),
    },
    defineRecommendation('How likely are you to recommend us to a friend?'),
    { id: 'comment', type: 'long_text', label: 'What could we do better?', required: false },
  ],
});

export const courseSurvey = defineTemplate({
  title: 'Course survey',
  summary: 'End-of-class feedback for schools and trainers.',
  description: 'Your answers are anonymous.',
  questions: [
    { id: 'course', type: 'short_text', label: 'Which course did you take?', required: true },
    defineRating('content', 'How was the content?'),
    defineRating('teaching', 'How was the teaching?'),
    {
      id: 'pace',
      type: 'single_choice',
      label: 'How was the pace?',
      required: true,
      options: defineOptions('pace', ['Too slow', 'About right', 'Too fast']),
    },
    { id: 'is-useful', type: 'yes_no', label: 'Will you use what you learned?', required: true },
    defineRecommendation('How likely are you to recommend this course?'),
    {
      id: 'comment',
      type: 'long_text',
      label: 'What one thing would you change?',
      required: false,
    },
  ],
});

export const employeePulse = defineTemplate({
  title: 'Team check-in',
  summary: 'An anonymous weekly survey for the staff room.',
  description: 'We don’t ask for your name.',
  questions: [
    defineRating('week', 'How was your week?'),
    {
      id: 'workload',
      type: 'single_choice',
      label: 'How is your workload?',
      required: true,
      options: defineOptions('workload', ['Too light', 'About right', 'Too heavy']),
    },
    defineRecommendation('How likely are you to recommend working here?'),
    {
      id: 'comment',
      type: 'long_text',
      label: 'What would make the biggest difference?',
      required: false,
      condition: { questionId: 'recommend', operator: 'less_than', value: 9 },
    },
  ],
});
