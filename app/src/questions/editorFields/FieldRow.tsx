import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError, spacing } from '../../ui';

interface FieldRowProps extends PropsWithChildren {
  /** An error in the combination of the fields. */
  error?: string;
}

/** Places fields side by side, in columns of equal width. */
export function FieldRow({ error, children }: FieldRowProps): ReactNode {
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {Children.map(children, (child) => (
          <View style={styles.column}>{child}</View>
        ))}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
