import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, spacing, useLayout } from '../../../ui';

/** A card in the wide layout. In the narrow one, the draft uses the full width of the page. */
export function DraftPanel({ children }: PropsWithChildren): ReactNode {
  const { isExpanded } = useLayout();
  return isExpanded ? <Card style={styles.card}>{children}</Card> : <View>{children}</View>;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 28, paddingTop: spacing.md },
});
