import { z } from 'zod';

// prettier-ignore
export const languageCodeSchema = z.enum([
  'en', 'es', 'fr', 'de', 'pt', 'zh', 'ar', 'bn', 'cs', 'da', 'nl', 'fi', 'el', 'he', 'hi', 'id',
  'it', 'ja', 'ko', 'lo', 'nb', 'fa', 'pl', 'ro', 'ru', 'sw', 'sv', 'th', 'tr', 'uk', 'ur', 'vi',
]);
export type LanguageCode = z.infer<typeof languageCodeSchema>;

export interface Language {
  englishName: string;
  nativeName: string;
  direction: 'ltr' | 'rtl';
}

/** The languages in which a form can be written. */
export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { englishName: 'English', nativeName: 'English', direction: 'ltr' },
  es: { englishName: 'Spanish', nativeName: 'Español', direction: 'ltr' },
  fr: { englishName: 'French', nativeName: 'Français', direction: 'ltr' },
  de: { englishName: 'German', nativeName: 'Deutsch', direction: 'ltr' },
  pt: { englishName: 'Portuguese', nativeName: 'Português', direction: 'ltr' },
  zh: { englishName: 'Chinese', nativeName: '中文', direction: 'ltr' },
  ar: { englishName: 'Arabic', nativeName: 'العربية', direction: 'rtl' },
  bn: { englishName: 'Bengali', nativeName: 'বাংলা', direction: 'ltr' },
  cs: { englishName: 'Czech', nativeName: 'Čeština', direction: 'ltr' },
  da: { englishName: 'Danish', nativeName: 'Dansk', direction: 'ltr' },
  nl: { englishName: 'Dutch', nativeName: 'Nederlands', direction: 'ltr' },
  fi: { englishName: 'Finnish', nativeName: 'Suomi', direction: 'ltr' },
  el: { englishName: 'Greek', nativeName: 'Ελληνικά', direction: 'ltr' },
  he: { englishName: 'Hebrew', nativeName: 'עברית', direction: 'rtl' },
  hi: { englishName: 'Hindi', nativeName: 'हिन्दी', direction: 'ltr' },
  id: { englishName: 'Indonesian', nativeName: 'Bahasa Indonesia', direction: 'ltr' },
  it: { englishName: 'Italian', nativeName: 'Italiano', direction: 'ltr' },
  ja: { englishName: 'Japanese', nativeName: '日本語', direction: 'ltr' },
  ko: { englishName: 'Korean', nativeName: '한국어', direction: 'ltr' },
  lo: { englishName: 'Lao', nativeName: 'ລາວ', direction: 'ltr' },
  nb: { englishName: 'Norwegian', nativeName: 'Norsk', direction: 'ltr' },
  fa: { englishName: 'Persian', nativeName: 'فارسی', direction: 'rtl' },
  pl: { englishName: 'Polish', nativeName: 'Polski', direction: 'ltr' },
  ro: { englishName: 'Romanian', nativeName: 'Română', direction: 'ltr' },
  ru: { englishName: 'Russian', nativeName: 'Русский', direction: 'ltr' },
  sw: { englishName: 'Swahili', nativeName: 'Kiswahili', direction: 'ltr' },
  sv: { englishName: 'Swedish', nativeName: 'Svenska', direction: 'ltr' },
  th: { englishName: 'Thai', nativeName: 'ไทย', direction: 'ltr' },
  tr: { englishName: 'Turkish', nativeName: 'Türkçe', direction: 'ltr' },
  uk: { englishName: 'Ukrainian', nativeName: 'Українська', direction: 'ltr' },
  ur: { englishName: 'Urdu', nativeName: 'اردو', direction: 'rtl' },
  vi: { englishName: 'Vietnamese', nativeName: 'Tiếng Việt', direction: 'ltr' },
};

/** Returns the tag that formats dates and numbers. The device's region applies to its language. */
export function resolveLocale(language: LanguageCode, deviceLocale: string): string {
  return deviceLocale.split('-')[0] === language ? deviceLocale : language;
}
