import {
  listFormTexts,
  listTextsWithStatus,
  MAX_FORM_TEXT_LENGTHS,
  setTranslationEntry,
} from '@form-kiosk/domain';
import type { FormText, LanguageCode } from '@form-kiosk/domain';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TranslationField } from '../../../translations/TranslationField';
import { Notice, SegmentedControl, spacing, useFocusedInputScroll, useLayout } from '../../../ui';
import { useEditorSelector, useEditorStore } from '../state/EditorStoreContext';
import { formatTextName } from './formatTextName';
import { TranslationProgress } from './TranslationProgress';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All texts' },
  { value: 'unfinished', label: 'Missing or outdated' },
] as const;

export function TranslationList({ language }: { language: LanguageCode }): ReactNode {
  const { isCompact } = useLayout();
  const { state } = useEditorStore();
  const [filter, setFilter] = useState<'all' | 'unfinished'>('all');
  const listRef = useRef<FlatList<FormText>>(null);
  const scrollToFocusedInput = useFocusedInputScroll(() => listRef.current?.getNativeScrollRef());
  // The filter applies when it is selected, so that a row does not disappear while it is typed in.
  const texts = useMemo(
    () =>
      filter === 'all'
        ? listFormTexts(state.definition)
        : listTextsWithStatus(state.definition, language, ['missing', 'outdated']),
    [filter, language, state],
  );

  return (
    <FlatList
      ref={listRef}
      data={texts}
      renderItem={({ item }) => <TranslationRow language={language} text={item} />}
      windowSize={7}
      // On Android, clipping a focused input closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToFocusedInput}
      ListHeaderComponent={
        <View style={isCompact ? styles.stackedHeader : styles.header}>
          <View style={!isCompact && styles.column}>
            <TranslationProgress language={language} />
          </View>
          <SegmentedControl
            label="Texts to show"
            options={FILTER_OPTIONS}
            value={filter}
            style={!isCompact && styles.column}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={<Notice tone="success" title="Nothing left to translate" />}
    />
  );
}

function TranslationRow({ language, text }: { language: LanguageCode; text: FormText }): ReactNode {
  const { isCompact } = useLayout();
  const { state, editDefinition } = useEditorStore();
  const entry = useEditorSelector(
    ({ definition }) => definition.translations[language]?.[text.key],
  );
  return (
    <TranslationField
      label={formatTextName(text, state.definition)}
      language={language}
      sourceText={text.sourceText}
      entry={entry}
      maxLength={MAX_FORM_TEXT_LENGTHS[text.field]}
      isSideBySide={!isCompact}
      onChange={(newEntry) =>
        editDefinition((definition) =>
          setTranslationEntry(definition, language, text.key, newEntry),
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  stackedHeader: { gap: spacing.md },
  column: { flex: 1 },
});
