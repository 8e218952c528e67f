import { listScaleValues, type ScaleQuestion } from '@form-kiosk/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { useRenderer } from '../../../formRenderer/RendererContext';
import { spacing } from '../../../ui';

/** A longer label needs more than a third of the row. */
const MAX_SHORT_LABEL_LENGTH = 9;

interface ScaleLabelsProps extends PropsWithChildren {
  question: ScaleQuestion;
  columnCount: number;
}

/** The end labels of a scale. `children` appears between short labels, and below long ones. */
export function ScaleLabels({ question, columnCount, children }: ScaleLabelsProps): ReactNode {
  const { isTablet } = useRenderer();
  const { minLabel = '', maxLabel = '' } = question;
  if (!children && minLabel + maxLabel === '') {
    return null;
  }
  const values = listScaleValues(question);
  const hasShortLabels = Math.max(minLabel.length, maxLabel.length) <= MAX_SHORT_LABEL_LENGTH;
  const labelStyle = hasShortLabels ? styles.shortLabel : styles.longLabel;
  const variant = isTablet ? 'help' : 'caption';

  // On several rows the ends are not above the labels, so each label names its value.
  function formatLabel(value: number | undefined, label: string): string {
    return values.length > columnCount && label.trim() !== '' ? `${value} = ${label}` : label;
  }

  return (
    <View style={styles.labels}>
      <View style={styles.row}>
        <KioskText variant={variant} color="textMuted" style={labelStyle}>
          {formatLabel(values[0], minLabel)}
        </KioskText>
        {hasShortLabels && children}
        <KioskText variant={variant} color="textMuted" style={[labelStyle, styles.maxLabel]}>
          {formatLabel(values.at(-1), maxLabel)}
        </KioskText>
      </View>
      {!hasShortLabels && children}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  shortLabel: { flex: 1 },
  longLabel: { flexGrow: 1, flexShrink: 1 },
  maxLabel: { textAlign: 'end' },
});
