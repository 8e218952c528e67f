// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import type { LanguageCode } from '@form-kiosk/domain';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { ar } from './catalogs/ar';
import { de } from './catalogs/de';
import { en, type MessageKey } from './catalogs/en';
import { es } from './catalogs/es';
import { fr } from './catalogs/fr';
import { pt } from './catalogs/pt';
import { zh } from './catalogs/zh';

export const CATALOGS = { en, es, fr, de, pt, zh, ar };

/** The value named `count` selects the plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

/** A language without a catalog uses English. */
export function createTranslate(language: LanguageCode): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: mapValues(CATALOGS, (translation) => ({ translation })),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (key, values = {}) => i18n.t(key, values);
}
