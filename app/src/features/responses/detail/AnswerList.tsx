import { listResponseEntries, type FormDefinition, type FormResponse } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, spacing } from '../../../ui';
import { AnswerRow } from './AnswerRow';

interface AnswerListProps {
  response: FormResponse;
  definition: FormDefinition;
}

export function AnswerList({ response, definition }: AnswerListProps): ReactNode {
  if (response.status === 'partial' && response.answers.length === 0) {
    return (
      <Notice
        title="The answers weren’t kept"
        message="“Keep unfinished answers” was off. The response still counts towards the completion rate."
        style={styles.notice}
      />
    );
  }
  return (
    <View role="list">
      {listResponseEntries(definition, response).map((entry, index) => (
        <AnswerRow
          key={entry.question.id}
          entry={entry}
          isDropOff={entry.question.id === response.dropOffQuestionId}
          hasDivider={index > 0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: spacing.md } });
