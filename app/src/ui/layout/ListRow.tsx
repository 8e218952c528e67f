import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { spacing } from '../theme/tokens';

interface ListRowProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, description, leading, trailing, isDestructive, onPress } = props;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="labelLarge" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = description === undefined ? title : `${title}, ${description}`;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
