import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { languageCodeSchema } from '../languages/languages';
import { translationsSchema } from '../languages/translations';
import { questionSchema } from '../questions';

export const DEFAULT_FORM_TITLE = 'Untitled form';

/** Everything that a version freezes. A form's working copy has the same shape. */
export const formDefinitionSchema = z.object({
  title: z.string(),
  description: z.string(),
  /** The language of the texts in this object. */
  language: languageCodeSchema,
  questions: z.array(questionSchema),
  translations: translationsSchema,
});
export type FormDefinition = z.infer<typeof formDefinitionSchema>;

export function createBlankDefinition(): FormDefinition {
  return { title: '', description: '', language: 'en', questions: [], translations: {} };
}

export function getDisplayTitle(definition: FormDefinition): string {
  return definition.title.trim() || DEFAULT_FORM_TITLE;
}

/** Compares definitions or parts of them. `''`, `false` and an absent field are equivalent. */
export function hasSameContent<TContent extends object>(left: TContent, right: TContent): boolean {
  return isEqual(omitEmptyFields(left), omitEmptyFields(right));
}

function omitEmptyFields(content: object): unknown {
  const json = JSON.stringify(content, (_key, value: unknown) =>
    value === '' || value === false ? undefined : value,
  );
  return JSON.parse(json);
}
