import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, spacing, Text } from '../../ui';

const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 6;

/** The text of a consent or a statement. A long one starts collapsed. */
export function BodyText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;
  if (text === '') {
    return null;
  }
  return (
    <View>
      <Text
        color="onSurfaceVariant"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isCollapsible && (
        <Button
          variant="text"
          label={isExpanded ? 'Show less' : 'Show full text'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});
