import { listScaleValues, type ScaleQuestion } from '@form-kiosk/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { useRenderer } from '../../../formRenderer/RendererContext';
import { spacing } from '../../../ui';

interface ScaleLabelsProps extends PropsWithChildren {
  question: ScaleQuestion;
  columnCount: number;
}

/** The end labels of a scale, with `children` between them. */
export function ScaleLabels({ question, columnCount, children }: ScaleLabelsProps): ReactNode {
  const { isTablet } = useRenderer();
  const values = listScaleValues(question);
  const variant = isTablet ? 'help' : 'caption';

  // On several rows the ends are not above the labels, so each label names its value.
  function formatLabel(value: number | undefined, label = ''): string {
    return values.length > columnCount && label.trim() !== '' ? `${value} = ${label}` : label;
  }

  if (!children && !question.minLabel && !question.maxLabel) {
    return null;
  }
  return (
    <View style={styles.row}>
      <KioskText variant={variant} color="textMuted" style={styles.minLabel}>
        {formatLabel(values[0], question.minLabel)}
      </KioskText>
      {children}
      <KioskText variant={variant} color="textMuted" style={styles.maxLabel}>
        {formatLabel(values.at(-1), question.maxLabel)}
      </KioskText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginTop: spacing.sm },
  minLabel: { flex: 1 },
  maxLabel: { flex: 1, textAlign: 'end' },
});
