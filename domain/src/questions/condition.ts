import { z } from 'zod';
import { idSchema } from '../id';

/** "Show only if": one rule on the answer to the earlier question `questionId`. */
export const conditionSchema = z.object({
  questionId: idSchema,
  operator: z.enum([
    'answered',
    'not_answered',
    'equals',
    'not_equals',
    'includes',
    'excludes',
    'contains',
    'less_than',
    'greater_than',
  ]),
  /** A category key (choices, yes/no), a number (numbers, scales), a `LocalDate` or text. */
  value: z.union([z.string(), z.number()]).optional(),
});

export type Condition = z.infer<typeof conditionSchema>;
export type ConditionOperator = Condition['operator'];

/** The kind of `Condition.value` that a question type's answers are compared with. */
export type OperandKind = 'none' | 'text' | 'number' | 'date' | 'category' | 'category_list';
