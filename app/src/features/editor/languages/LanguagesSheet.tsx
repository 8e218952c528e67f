import { addLanguage, languageCodeSchema, LANGUAGES, listFormLanguages } from '@form-kiosk/domain';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CATALOGS } from '../../../formRenderer/i18n/createTranslate';
import { Notice, Select, Sheet, Text } from '../../../ui';
import { DoneButton } from '../DoneButton';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { LanguageRow } from './LanguageRow';

const LANGUAGE_OPTIONS = sortBy(
  languageCodeSchema.options.map((value) => ({ value, label: LANGUAGES[value].englishName })),
  ['label'],
);

export function LanguagesSheet(): ReactNode {
  const { closeOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  return (
    <Sheet
      title="Languages"
      isFullHeight
      isVisible={overlay?.kind === 'languages'}
      onDismiss={closeOverlay}
      footer={<DoneButton onPress={closeOverlay} />}
    >
      <Text color="onSurfaceVariant">
        People choose their language on the welcome page. You get one set of results for all
        languages.
      </Text>
      <LanguageFields />
    </Sheet>
  );
}

function LanguageFields(): ReactNode {
  const { editDefinition } = useEditorStore();
  const { definition } = useEditorSnapshot();
  const languages = listFormLanguages(definition);
  const translatedLanguages = languages.slice(1);
  const namesWithoutCatalog = languages
    .filter((language) => !(language in CATALOGS))
    .map((language) => LANGUAGES[language].englishName);
  const baseOptions = LANGUAGE_OPTIONS.filter(({ value }) => !translatedLanguages.includes(value));

  return (
    <>
      <Select
        label="Form is written in"
        help="Anything you don’t translate appears in this language."
        options={baseOptions}
        value={definition.language}
        onChange={(language) => editDefinition((current) => ({ ...current, language }))}
      />
      {translatedLanguages.length > 0 && (
        <View>
          <Text variant="labelMedium" color="onSurfaceVariant" headingLevel={3}>
            Translations
          </Text>
          {translatedLanguages.map((language) => (
            <LanguageRow key={language} definition={definition} language={language} />
          ))}
        </View>
      )}
      <Select
        label="Add a language"
        options={baseOptions.filter(({ value }) => value !== definition.language)}
        value={undefined}
        onChange={(language) => editDefinition((current) => addLanguage(current, language))}
      />
      {namesWithoutCatalog.length > 0 && (
        <Notice
          title="Buttons stay in English"
          message={`The kiosk’s own buttons and error messages aren’t available in ${namesWithoutCatalog.join(' or ')}.`}
        />
      )}
    </>
  );
}
