import { findQuestion, listPublishProblems, type PublishProblem } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, formatCount, Icon, ListRow, Sheet, Text } from '../../../ui';
import { formatNumberedLabel } from '../formatQuestionLabel';
import { useQuestionActions } from '../outline/useQuestionActions';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';

export function ProblemsSheet(): ReactNode {
  const { closeOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  return (
    <Sheet
      title="Not ready to publish"
      isVisible={overlay?.kind === 'problems'}
      onDismiss={closeOverlay}
    >
      <ProblemList />
    </Sheet>
  );
}

function ProblemList(): ReactNode {
  const styles = useStyles();
  const { selectQuestion, openOverlay } = useEditorStore();
  const { definition } = useEditorSnapshot();
  const { openQuestionTypes } = useQuestionActions();
  const problems = listPublishProblems(definition);

  function openProblem({ language, questionId, formField }: PublishProblem): void {
    if (language !== undefined) {
      openOverlay({ kind: 'translation', language });
    } else if (questionId !== undefined) {
      selectQuestion(questionId);
    } else if (formField !== undefined) {
      openOverlay({ kind: 'details' });
    } else {
      openQuestionTypes();
    }
  }

  return (
    <>
      <Text color="onSurfaceVariant">
        {formatCount(problems.length, 'thing')} to fix first. You can still save the form as it is.
      </Text>
      <View>
        {problems.map((problem, index) => {
          const question = findQuestion(definition, problem.questionId);
          return (
            <View key={index} style={styles.row}>
              <ListRow
                title={problem.message}
                description={question && formatNumberedLabel(definition, question)}
                leading={<Icon name="alert-circle" color="error" />}
                onPress={() => openProblem(problem)}
              />
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
