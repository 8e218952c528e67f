import { isEqual } from 'es-toolkit';
import { hasSameContent, type FormDefinition } from '../forms';

/** Equivalent to `hasSameContent`, but skips shared objects, so it can run on each keystroke. */
export function hasSameDefinition(left: FormDefinition, right: FormDefinition): boolean {
  const { questions: leftQuestions, ...leftFields } = left;
  const { questions: rightQuestions, ...rightFields } = right;
  return (
    leftQuestions.length === rightQuestions.length &&
    leftQuestions.every((question, index) => {
      const rightQuestion = rightQuestions[index];
      return question === rightQuestion || hasSameContent<object>(question, rightQuestion ?? {});
    }) &&
    isEqual(leftFields, rightFields)
  );
}
