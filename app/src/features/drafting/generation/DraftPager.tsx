import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AiDraftSession } from '../../../database/aiDraftSessions';
import { IconButton, Text } from '../../../ui';

interface DraftPagerProps {
  history: AiDraftSession[];
  draft: AiDraftSession;
  onSelect(draft: AiDraftSession): void;
}

export function DraftPager({ history, draft, onSelect }: DraftPagerProps): ReactNode {
  if (history.length < 2) {
    return null;
  }
  const index = history.indexOf(draft);
  const previous = history[index - 1] ?? draft;
  const next = history[index + 1] ?? draft;
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous draft"
        isDisabled={previous === draft}
        onPress={() => onSelect(previous)}
      />
      <Text variant="labelMedium" color="onSurfaceVariant">
        {`${index + 1} of ${history.length}`}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next draft"
        isDisabled={next === draft}
        onPress={() => onSelect(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flexDirection: 'row', alignItems: 'center' } });
