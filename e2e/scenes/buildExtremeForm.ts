import { range } from 'es-toolkit';
import { buildDefinition, buildOptions, buildQuestion } from '../../domain/test/builders';

const RESPONSE_COUNT = 360;
const RESPONSE_INTERVAL_MILLISECONDS = 3 * 86_400_000;

function buildText(length) {
  return 'Please tell us, in as much detail as you can, about the induction that you received. '
    .repeat(30)
    .slice(0, length);
}

const QUESTIONS = [
  { id: 'name', type: 'short_text', label: buildText(300) },
  { id: 'notes', type: 'long_text', label: 'Notes', help: 'Anything that we should know.' },
  { id: 'email', type: 'email', label: 'Email' },
  { id: 'phone', type: 'phone', label: 'Phone' },
  { id: 'birth', type: 'date', label: 'Date of birth' },
  { id: 'size', type: 'number', label: 'Team size' },
  { id: 'first', type: 'yes_no', label: 'First visit?' },
  {
    id: 'branch',
    type: 'single_choice',
    label: 'Branch',
    options: buildOptions(buildText(60), ...range(199).map((index) => `Store ${index}`)),
  },
  {
    id: 'kit',
    type: 'multi_choice',
    label: 'Equipment',
    options: buildOptions('Helmet', 'Boots'),
    allowOther: true,
  },
  { id: 'stars', type: 'rating', label: 'Overall', ratingMax: 10 },
  { id: 'score', type: 'nps', label: 'Would you recommend us?' },
  { id: 'intro', type: 'statement', label: 'Before you sign', body: buildText(84) },
  {
    id: 'rules',
    type: 'consent',
    label: 'Site rules',
    body: buildText(2000),
    requiresSignature: true,
  },
  { id: 'badge', type: 'photo', label: 'Badge photo' },
  { id: 'host', type: 'signature', label: 'Host’s signature' },
].map(buildQuestion);

function buildValues(index) {
  return {
    name: index % 2 === 0 ? buildText(200) : 'ليلى حداد 山田 😀',
    notes: `${buildText(160)}\n\n${buildText(84)}`,
    email: 'alexandra.featherstonehaugh-cholmondeley@subsidiary.example.com',
    phone: '+44 7700 900123',
    birth: '1990-03-01',
    size: 12,
    first: index % 3 === 0,
    branch: { optionIds: [`store-${index ** 2 % 40}`] },
    kit: { optionIds: ['helmet', 'other'], otherText: 'Ear defenders' },
    stars: 10 - (index ** 2 % 7),
    score: 10 - (index ** 3 % 11),
  };
}

/** Returns a `FormSeed` with every question type, 200 options and three years of responses. */
export function buildExtremeForm() {
  const responses = range(RESPONSE_COUNT).map((index) => {
    const age = (index ** 2 / RESPONSE_COUNT) * RESPONSE_INTERVAL_MILLISECONDS + index;
    const submittedAt = Date.now() - Math.round(age);
    const values = buildValues(index);
    if (index % 5 === 2) {
      const { id } = QUESTIONS[1 + (index % 4)];
      return {
        submittedAt,
        status: 'partial',
        dropOffQuestionId: id,
        values: { name: values.name },
      };
    }
    const attachments = index === 0 ? { rules: true, badge: true, host: true } : {};
    return { submittedAt, values: { ...values, ...attachments } };
  });
  return {
    definition: buildDefinition({ title: buildText(120), questions: QUESTIONS }),
    responses,
  };
}
