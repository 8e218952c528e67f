import { z } from 'zod';
import { languageCodeSchema } from './languages';

/** The texts of one language, by text key. */
const translationSchema = z.record(
  z.string(),
  z.object({
    text: z.string(),
    /** The source text at the time of translation. If it differs now, `text` is outdated. */
    sourceText: z.string(),
  }),
);
export type Translation = z.infer<typeof translationSchema>;

export const translationsSchema = z.partialRecord(languageCodeSchema, translationSchema);

/** Falls back to `sourceText` if the translation is missing. An empty source stays empty. */
export function translateText(
  translation: Translation | undefined,
  textKey: string,
  sourceText: string,
): string {
  if (sourceText.trim() === '') {
    return sourceText;
  }
  return translation?.[textKey]?.text.trim() || sourceText;
}
