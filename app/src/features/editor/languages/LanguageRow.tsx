import { LANGUAGES, listTextsWithStatus, removeLanguage } from '@form-kiosk/domain';
import type { FormDefinition, LanguageCode, TranslationStatus } from '@form-kiosk/domain';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  ConfirmDialog,
  createThemedStyles,
  formatCount,
  Icon,
  IconButton,
  ListRow,
  spacing,
  Text,
} from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';

interface LanguageRowProps {
  definition: FormDefinition;
  language: LanguageCode;
}

export function LanguageRow({ definition, language }: LanguageRowProps): ReactNode {
  const styles = useStyles();
  const { editDefinition, openOverlay } = useEditorStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const { englishName } = LANGUAGES[language];
  const countTexts = (...statuses: TranslationStatus[]): number =>
    listTextsWithStatus(definition, language, statuses).length;
  const missingCount = countTexts('missing');
  const outdatedCount = countTexts('outdated');
  const typedCount = countTexts('translated', 'outdated');
  const openTasks = compact([
    missingCount > 0 && `${missingCount} missing`,
    outdatedCount > 0 && `${outdatedCount} outdated`,
  ]);
  const isComplete = openTasks.length === 0;
  const deleteTranslation = (): void =>
    editDefinition((current) => removeLanguage(current, language));

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={englishName}
          description={isComplete ? 'Complete' : openTasks.join(' · ')}
          leading={
            <Icon
              name={isComplete ? 'check-circle' : 'circle-half-full'}
              color={isComplete ? 'primary' : 'tertiary'}
            />
          }
          trailing={
            <Text variant="labelLarge" color="primary">
              {isComplete ? 'Edit' : 'Translate'}
            </Text>
          }
          onPress={() => openOverlay({ kind: 'translation', language })}
        />
      </View>
      <View style={styles.removeButton}>
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${englishName}`}
          onPress={typedCount === 0 ? deleteTranslation : () => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        title={`Remove ${englishName}?`}
        message={`Its ${formatCount(typedCount, 'translated text')} will be deleted. Earlier responses keep their wording.`}
        confirmLabel="Remove language"
        isDestructive
        isVisible={isConfirming}
        onConfirm={deleteTranslation}
        onDismiss={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  link: { flex: 1 },
  removeButton: { marginRight: -spacing.sm },
}));
