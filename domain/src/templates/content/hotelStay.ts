import { listFormTexts, type Translation } from '../../languages';
import { defineOptions, defineTemplate, requireAnswer, type FormTemplate } from '../defineTemplate';
import { emailQuestion } from './contactQuestions';
import { defineRating, defineRecommendation } from './feedback';
import { HOTEL_STAY_LANGUAGES, HOTEL_STAY_TEXTS } from './hotelStayTexts';

const { summary, definition } = defineTemplate({
  title: 'Hotel stay',
  summary: 'Check-out feedback in six languages, with one report.',
  description: 'Tell us about your stay.',
  questions: [
    defineRating('stay', 'How was your stay?'),
    defineRating('room', 'How was your room?'),
    {
      id: 'highlights',
      type: 'multi_choice',
      label: 'What did you enjoy most?',
      required: false,
      options: defineOptions('highlights', ['Breakfast', 'Staff', 'Location', 'Comfort']),
    },
    defineRecommendation('How likely are you to recommend us?'),
    { id: 'comment', type: 'long_text', label: 'What could we do better?', required: false },
    { id: 'wants-reply', type: 'yes_no', label: 'Would you like a reply?', required: false },
    { ...emailQuestion, condition: requireAnswer('wants-reply', 'yes') },
  ],
});

function buildTranslation(languageIndex: number): Translation {
  return Object.fromEntries(
    listFormTexts(definition).map(({ key, sourceText }) => [
      key,
      { sourceText, text: HOTEL_STAY_TEXTS[sourceText]?.[languageIndex] ?? '' },
    ]),
  );
}

const translations = Object.fromEntries(
  HOTEL_STAY_LANGUAGES.map((language, index) => [language, buildTranslation(index)]),
);

export const hotelStay: FormTemplate = { summary, definition: { ...definition, translations } };
