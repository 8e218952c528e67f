import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, spacing } from '../../../ui';

export const COLLAPSED_ROW_COUNT = 8;

interface ExpandButtonProps {
  rowCount: number;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function ExpandButton({ rowCount, isExpanded, onChange }: ExpandButtonProps): ReactNode {
  return (
    <Button
      variant="text"
      label={isExpanded ? 'Show fewer' : `Show all ${rowCount}`}
      onPress={() => onChange(!isExpanded)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginLeft: -spacing.sm } });
