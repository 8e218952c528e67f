import {
  isConditionSatisfied,
  listFormLanguages,
  listScaleValues,
  MILLISECONDS_PER_DAY,
  normalizeSearchText,
} from '@form-kiosk/domain';
import type { AnswerValue, FormDefinition, Question, Timestamp } from '@form-kiosk/domain';
import { range } from 'es-toolkit';
import type { ResponseSeed } from './seedForm';

const HISTORY_DAY_COUNT = 16;
const PARTIAL_PROBABILITY = 0.14;
const SKIP_PROBABILITY = 0.25;

const FIRST_NAMES = ['Ada', 'Bruno', 'Cleo', 'Dev', 'Edie', 'Femi', 'Hana', 'José', 'Noor', 'Zoë'];
const LAST_NAMES = ['Example', 'Testa', 'Sampleson', 'Fictive', 'Mockridge', 'Specimen', 'Müller'];
const TEXTS_BY_QUESTION_ID: Record<string, string[]> = {
  company: ['Acme Anvils', 'Widget & Sons', 'Nowhere Ltd', 'Lorem Logistics', 'Ipsum Studio'],
  host: ['Tess Mockford', 'Milo Sampleton', 'Noor Demoli'],
  comment: [
    'More seats by the window.',
    'Nothing, it was lovely.',
    'A shorter wait in the morning.',
    'The music was a little loud.',
  ],
  reason: ['Annual check-up', 'A cough that won’t go away', 'Knee pain after running'],
  allergies: ['Penicillin', 'Peanuts', 'Latex'],
  medication: ['None', 'An inhaler when needed', 'Vitamin D'],
  area: ['Warehouse', 'Loading bay', 'Workshop', 'Kitchen'],
};

type Random = () => number;

/** A Park–Miller generator with a fixed seed, so that the sample data is the same each time. */
function createRandom(): Random {
  let state = 20_270_309;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function pickElement<TElement>(elements: TElement[], fraction: number): TElement | undefined {
  return elements[Math.floor(fraction * elements.length)];
}

export function generateResponses(
  definition: FormDefinition,
  responseCount: number,
  now: Timestamp,
): ResponseSeed[] {
  const random = createRandom();
  return range(responseCount).map(() => ({
    ...generateAnswers(definition.questions, random),
    language: pickElement(listFormLanguages(definition), random() ** 2),
    submittedAt: now - Math.floor(random() * HISTORY_DAY_COUNT * MILLISECONDS_PER_DAY),
  }));
}

function generateAnswers(questions: Question[], random: Random): ResponseSeed {
  const name = `${pickElement(FIRST_NAMES, random())} ${pickElement(LAST_NAMES, random())}`;
  const dropOffIndex =
    random() < PARTIAL_PROBABILITY ? 1 + random() * (questions.length - 2) : Infinity;
  const values: ResponseSeed['values'] = {};

  function isVisible({ condition }: Question): boolean {
    const source = questions.find(({ id }) => id === condition?.questionId);
    return !condition || !source || isConditionSatisfied(condition, source, values[source.id]);
  }

  for (const [index, question] of questions.entries()) {
    if (!isVisible(question)) {
      continue;
    }
    if (index >= Math.round(dropOffIndex)) {
      return { values, status: 'partial', dropOffQuestionId: question.id };
    }
    const value = generateValue(question, name, random);
    if (value !== undefined && (question.required || random() > SKIP_PROBABILITY)) {
      values[question.id] = value;
    }
  }
  return { values };
}

function generateValue(question: Question, name: string, random: Random): AnswerValue | undefined {
  switch (question.type) {
    case 'short_text':
    case 'long_text':
      return question.id === 'name'
        ? name
        : pickElement(TEXTS_BY_QUESTION_ID[question.id] ?? ['Reported to maintenance.'], random());
    case 'email':
      return `${normalizeSearchText(name).replace(' ', '.')}@example.com`;
    case 'phone':
      return `415 555 01${10 + Math.floor(random() * 90)}`;
    case 'number':
      return question.min ?? 1;
    case 'date':
      return `${1950 + Math.floor(random() * 55)}-0${1 + Math.floor(random() * 9)}-14`;
    case 'yes_no':
      return random() < 0.7;
    case 'single_choice':
    case 'multi_choice': {
      const firstIndex = Math.floor(random() ** 2 * question.options.length);
      const count = question.type === 'multi_choice' && random() < 0.5 ? 2 : 1;
      return {
        optionIds: question.options.slice(firstIndex, firstIndex + count).map(({ id }) => id),
      };
    }
    case 'rating':
    case 'nps':
      return pickElement(listScaleValues(question), random() ** 0.28);
    case 'signature':
    case 'consent':
      return true;
    case 'photo':
    case 'statement':
      return undefined;
  }
}
