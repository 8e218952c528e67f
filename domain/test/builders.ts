import { createBlankDefinition, createQuestion } from '../src';

export const TEST_TIME = Date.parse('2027-03-09T10:00:00Z');

/** Returns a `GenerateId` that yields `<prefix>-1`, `<prefix>-2` and so on. */
export function createIdSequence(prefix = 'id') {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

export function buildQuestion({ type = 'short_text', id = 'question', ...overrides } = {}) {
  return { ...createQuestion(type, createIdSequence(id)), id, label: 'Question', ...overrides };
}

/** Each option's id is its label in lower case, with hyphens for other characters. */
export function buildOptions(...labels) {
  return labels.map((label) => ({ id: label.toLowerCase().replace(/[^a-z0-9]/g, '-'), label }));
}

export function buildDefinition(overrides = {}) {
  return {
    ...createBlankDefinition(),
    title: 'Visitor sign-in',
    questions: [buildQuestion({ id: 'name', label: 'Name' })],
    ...overrides,
  };
}

export function buildTextInput(text) {
  return { kind: 'text', text };
}

export function buildPendingResponse(overrides = {}) {
  return {
    id: 'response',
    formId: 'form',
    versionId: 'version',
    source: 'kiosk',
    language: 'en',
    locale: 'en-US',
    startedAt: TEST_TIME - 60_000,
    lastActivityAt: TEST_TIME,
    utcOffsetMinutes: 0,
    currentQuestionId: null,
    inputs: {},
    ...overrides,
  };
}

/** `values` maps question ids to answer values. */
export function buildFormResponse({ values = {}, ...overrides } = {}) {
  return {
    id: 'response',
    formId: 'form',
    versionId: 'version',
    status: 'complete',
    startedAt: TEST_TIME - 60_000,
    submittedAt: TEST_TIME,
    utcOffsetMinutes: 0,
    language: 'en',
    deviceName: 'Front desk',
    dropOffQuestionId: null,
    answers: Object.entries(values).map(([questionId, value]) => ({
      questionId,
      value,
      attachmentPath: null,
    })),
    ...overrides,
  };
}
