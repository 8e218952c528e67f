import { QUESTION_TYPES } from '../questions';

/** The subset of JSON Schema that llama.cpp, Ollama, vLLM and guided generation all support. */
export type DraftJsonSchema =
  | { type: 'string'; enum?: string[] }
  | { type: 'boolean' | 'integer' | 'number' }
  | { type: 'array'; items: DraftJsonSchema; maxItems?: number }
  | {
      type: 'object';
      properties: Record<string, DraftJsonSchema>;
      required: string[];
      additionalProperties: false;
    };

/** Models write properties in this order, so they choose `type` after they have written `label`. */
const QUESTION_JSON_SCHEMA: DraftJsonSchema = {
  type: 'object',
  properties: {
    label: { type: 'string' },
    type: { type: 'string', enum: QUESTION_TYPES },
    required: { type: 'boolean' },
    options: { type: 'array', items: { type: 'string' } },
    ratingMax: { type: 'integer' },
    min: { type: 'number' },
    max: { type: 'number' },
    minLength: { type: 'integer' },
    maxLength: { type: 'integer' },
    pattern: { type: 'string' },
    body: { type: 'string' },
    help: { type: 'string' },
    sectionTitle: { type: 'string' },
  },
  required: ['label', 'type', 'required'],
  additionalProperties: false,
};

/** `questions` may be empty, which is how a model declines. */
export function buildDraftJsonSchema(maxQuestionCount: number): DraftJsonSchema {
  return {
    type: 'object',
    properties: {
      title: { type: 'string' },
      questions: { type: 'array', items: QUESTION_JSON_SCHEMA, maxItems: maxQuestionCount },
    },
    required: ['title', 'questions'],
    additionalProperties: false,
  };
}
