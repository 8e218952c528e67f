import {
  LANGUAGES,
  listFormLanguages,
  MAX_KIOSK_MESSAGE_LENGTH,
  type FormDefinition,
  type LanguageCode,
} from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { TranslationField } from '../../../translations/TranslationField';
import { Select } from '../../../ui';
import { SetupSection } from './SetupSection';
import type { SettingsEditor } from './useSettingsEditor';

const MESSAGES = [
  { textKey: 'welcomeText', label: 'Welcome message' },
  { textKey: 'thankYouText', label: 'Thank-you message' },
] as const;

interface MessageTranslationsProps {
  editor: SettingsEditor;
  definition: FormDefinition;
}

/** Renders nothing unless the form has another language and the admin wrote a message. */
export function MessageTranslations({ editor, definition }: MessageTranslationsProps): ReactNode {
  const { settings, updateSettings } = editor;
  const { translations } = settings;
  const [, ...languages] = listFormLanguages(definition);
  const messages = MESSAGES.filter(({ textKey }) => settings[textKey].trim() !== '');
  const [selectedLanguage, setSelectedLanguage] = useState<LanguageCode>();
  const language = selectedLanguage ?? languages[0];
  if (language === undefined || messages.length === 0) {
    return null;
  }
  return (
    <SetupSection
      title="Translations"
      description="A message without a translation is shown as you wrote it."
    >
      <Select
        label="Language"
        options={languages.map((value) => ({ value, label: LANGUAGES[value].englishName }))}
        value={language}
        onChange={setSelectedLanguage}
      />
      {messages.map(({ textKey, label }) => (
        <TranslationField
          key={`${language}.${textKey}`}
          label={label}
          language={language}
          sourceText={settings[textKey]}
          entry={translations[language]?.[textKey]}
          maxLength={MAX_KIOSK_MESSAGE_LENGTH}
          onChange={(entry) => {
            const translation = { ...translations[language], [textKey]: entry };
            updateSettings({ translations: { ...translations, [language]: translation } });
          }}
        />
      ))}
    </SetupSection>
  );
}
