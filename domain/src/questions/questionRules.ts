import { z } from 'zod';
import { idSchema, type GenerateId } from '../id';
import type { AnswerInput, AnswerResult, AnswerValue } from './answer';
import { conditionSchema, type OperandKind } from './condition';

/** Question schemas accept incomplete drafts. `listPublishProblems` enforces the limits. */
export const questionBaseSchema = z.object({
  id: idSchema,
  label: z.string(),
  help: z.string().optional(),
  required: z.boolean(),
  sectionTitle: z.string().optional(),
  condition: conditionSchema.optional(),
});
export type QuestionBase = z.infer<typeof questionBaseSchema>;

/** One countable value of a question: an option, yes or no, or a point of a scale. */
export interface Category {
  key: string;
  label: string;
}

/** Everything that differs between question types. */
export interface QuestionRules<TQuestion> {
  operandKind: OperandKind;
  /** Whether the formatted value is part of the response's search text. */
  isSearchable: boolean;
  createQuestion(base: QuestionBase, generateId: GenerateId): TQuestion;
  /** Ignores `required`, which `parseAnswer` applies to every type. */
  parseInput(question: TQuestion, input: AnswerInput, locale: string): AnswerResult;
  /** Defaults to `String(value)`. */
  formatValue?(value: AnswerValue, question: TQuestion): string;
  listCategories?(question: TQuestion): Category[];
  listCategoryKeys?(value: AnswerValue): string[];
  /** Returns a message for the admin for each setting that blocks Publish. */
  listProblems?(question: TQuestion): string[];
}
