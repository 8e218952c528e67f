import { listFormTexts, listTextsWithStatus, type LanguageCode } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, ProgressBar, spacing, Text } from '../../../ui';
import { useEditorSnapshot } from '../state/EditorStoreContext';

export function TranslationProgress({ language }: { language: LanguageCode }): ReactNode {
  const { definition } = useEditorSnapshot();
  const textCount = listFormTexts(definition).length;
  const translatedCount = listTextsWithStatus(definition, language, ['translated']).length;
  return (
    <View style={styles.progress}>
      <Text color="onSurfaceVariant">
        {translatedCount} of {formatCount(textCount, 'text')} translated
      </Text>
      <ProgressBar
        label="Translation progress"
        fraction={translatedCount / Math.max(textCount, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
