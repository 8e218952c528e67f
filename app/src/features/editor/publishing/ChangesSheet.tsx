import { getQuestionNumber } from '@form-kiosk/domain';
import type { DefinitionDiff, FormDefinition, Question, QuestionEdit } from '@form-kiosk/domain';
import { upperFirst } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { QuestionTypeIcon } from '../../../questions/QuestionTypeIcon';
import { createThemedStyles, ListRow, Sheet, spacing, Text } from '../../../ui';
import { formatNumberedLabel, formatQuestionLabel } from '../formatQuestionLabel';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { formatFieldNames } from './formatFieldNames';

interface ChangesSheetProps {
  title: string;
  diff: DefinitionDiff;
  published: FormDefinition;
  definition: FormDefinition;
}

export function ChangesSheet({ title, ...listProps }: ChangesSheetProps): ReactNode {
  const { closeOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  return (
    <Sheet title={title} isVisible={overlay?.kind === 'changes'} onDismiss={closeOverlay}>
      <Text color="onSurfaceVariant">
        Publishing doesn’t change earlier responses. They keep the questions that people saw.
      </Text>
      <ChangeList {...listProps} />
    </Sheet>
  );
}

function ChangeList({ diff, published, definition }: Omit<ChangesSheetProps, 'title'>): ReactNode {
  const { selectQuestion } = useEditorStore();
  const { formFields, added, edited, moved, removed } = diff;

  function renderLink(question: Question, description?: string): ReactNode {
    return (
      <ListRow
        key={question.id}
        title={formatNumberedLabel(definition, question)}
        description={description}
        leading={<QuestionTypeIcon type={question.type} />}
        onPress={() => selectQuestion(question.id)}
      />
    );
  }

  return (
    <>
      <ChangeGroup title="Form" changeCount={formFields.length}>
        <ListRow title={`${upperFirst(formatFieldNames(formFields))} edited`} />
      </ChangeGroup>
      <ChangeGroup title="Added" changeCount={added.length}>
        {added.map((question) => renderLink(question))}
      </ChangeGroup>
      <ChangeGroup title="Edited" changeCount={edited.length}>
        {edited.map((edit) => renderLink(edit.question, formatEdit(edit)))}
      </ChangeGroup>
      <ChangeGroup title="Moved" changeCount={moved.length}>
        {moved.map((question) =>
          renderLink(question, `Was question ${getQuestionNumber(published, question.id)}`),
        )}
      </ChangeGroup>
      <ChangeGroup title="Removed" changeCount={removed.length}>
        {removed.map((question) => (
          <ListRow
            key={question.id}
            title={formatQuestionLabel(question)}
            leading={<QuestionTypeIcon type={question.type} />}
          />
        ))}
      </ChangeGroup>
    </>
  );
}

function ChangeGroup(props: PropsWithChildren<{ title: string; changeCount: number }>): ReactNode {
  const styles = useStyles();
  if (props.changeCount === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={props.title}>
      <View style={styles.heading}>
        <Text variant="titleSmall" headingLevel={3}>
          {props.title}
        </Text>
        <View style={styles.rule} />
      </View>
      {props.children}
    </View>
  );
}

function formatEdit({ previous, fields }: QuestionEdit): string {
  const summary = `Changed: ${formatFieldNames(fields)}`;
  return fields.includes('label') ? `${summary}. Was “${previous.label}”` : summary;
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
}));
