import type { Translation } from '../languages';

export type TranslationEntry = Translation[string];
export type TranslationStatus = 'translated' | 'missing' | 'outdated';

export function getTranslationStatus(
  entry: TranslationEntry | undefined,
  sourceText: string,
): TranslationStatus {
  if (entry === undefined || entry.text.trim() === '') {
    return 'missing';
  }
  return entry.sourceText.trim() === sourceText.trim() ? 'translated' : 'outdated';
}
