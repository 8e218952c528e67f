import {
  buildOutline,
  findQuestion,
  type FormDefinition,
  type OutlineItem,
} from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import { ReorderableList } from '../../../questions/editorFields/ReorderableList';
import { spacing, useLayout } from '../../../ui';
import { DetailLinks } from '../details/DetailLinks';
import { InlineDetails } from '../details/InlineDetails';
import { useEditorSelector, useEditorStore } from '../state/EditorStoreContext';
import { useIsPhoneLayout } from '../useIsPhoneLayout';
import { EmptyOutline } from './EmptyOutline';
import { QuestionRow } from './QuestionRow';
import { SectionHeading } from './SectionHeading';
import { useQuestionActions } from './useQuestionActions';
import { useSelectionScroll } from './useSelectionScroll';

/** The outline holds only ids and each row selects its own question, so typing re-renders one row. */
export function QuestionList(): ReactNode {
  const outline = useEditorSelector(({ definition }) => buildOutline(definition));
  const { state } = useEditorStore();
  const { gutter } = useLayout();
  const isPhoneLayout = useIsPhoneLayout();
  const { dropQuestion } = useQuestionActions();
  const scrollProps = useSelectionScroll(outline);

  return (
    <ReorderableList
      {...scrollProps}
      data={outline}
      keyExtractor={(item) => getItemKey(item, state.definition)}
      renderItem={renderItem}
      handleColumnWidth={gutter + spacing.xxl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={isPhoneLayout && outline.length > 0 ? DetailLinks : InlineDetails}
      ListEmptyComponent={EmptyOutline}
      onMove={(item, outlineIndex) => {
        if (item.kind === 'question') {
          dropQuestion(item.questionId, outlineIndex);
        }
      }}
    />
  );
}

/**
 * On a device, a dropped row keeps its drag offset until its layout changes. A section's only
 * question can join the next section without moving, so the section in its key remounts the row.
 */
function getItemKey(item: OutlineItem, definition: FormDefinition): string {
  return item.kind === 'question'
    ? `${item.questionId}.${findQuestion(definition, item.questionId)?.sectionTitle}`
    : `heading.${item.firstQuestionId}`;
}

function renderItem({ item, drag, isActive }: RenderItemParams<OutlineItem>): ReactNode {
  return item.kind === 'question' ? (
    <QuestionRow questionId={item.questionId} isDragging={isActive} onDragStart={drag} />
  ) : (
    <SectionHeading title={item.title} firstQuestionId={item.firstQuestionId} />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
